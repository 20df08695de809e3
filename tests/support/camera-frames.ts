import type { Frame } from 'react-native-vision-camera'

type Platform = 'ios' | 'android'
type Color = [red: number, green: number, blue: number]

interface FrameOptions {
  width?: number
  height?: number
  paddingByteCount?: number
  timestamp?: number
  getColor?: (column: number, row: number) => Color
}

/** Returns a frame as VisionCamera delivers it on platform. Padding bytes are 255, so reading one changes the mean. */
export function createFrame(platform: Platform, options: FrameOptions = {}) {
  const { width = 64, height = 48, paddingByteCount = 0, timestamp = 0, getColor = (): Color => [200, 40, 10] } = options
  const bytesPerRow = width * 4 + paddingByteCount
  const pixels = new Uint8Array(bytesPerRow * height).fill(255)
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const color = getColor(column, row)
      pixels.set(platform === 'ios' ? [...color].reverse() : color, row * bytesPerRow + column * 4)
    }
  }

  const pixelSource = { bytesPerRow, getPixelBuffer: () => pixels.buffer }
  const platformFields = platform === 'ios'
    ? { pixelFormat: 'rgb-bgra-8-bit', getPlanes: () => [], ...pixelSource }
    : { pixelFormat: 'rgb-rgba-8-bit', getPlanes: () => [pixelSource] }
  return { width, height, timestamp, dispose: jest.fn(), ...platformFields } as unknown as Frame
}
