import type { Frame } from 'react-native-vision-camera'
import type { ColorSample, MeanColor } from '@/domain/heart-rate/color-sample'

// These functions run on the camera's thread. A worklet is not hoisted, so each is declared before its caller.

const BYTES_PER_PIXEL = 4
/** The center region is sampled at GRID_SIZE × GRID_SIZE pixels, whatever the resolution. */
const GRID_SIZE = 48

interface PixelLayout {
  width: number
  height: number
  /** At least width * BYTES_PER_PIXEL; the rest of a row is padding. */
  bytesPerRow: number
  pixelFormat: Frame['pixelFormat']
}

/** Averages a grid over the middle half of the width and of the height. */
function calculateCenterColor(pixels: Uint8Array, { width, height, bytesPerRow, pixelFormat }: PixelLayout): MeanColor {
  'worklet'
  if (pixelFormat !== 'rgb-rgba-8-bit' && pixelFormat !== 'rgb-bgra-8-bit')
    throw new Error(`pixelFormat must be rgb-rgba-8-bit or rgb-bgra-8-bit, received ${pixelFormat}`)
  const minByteCount = (height - 1) * bytesPerRow + width * BYTES_PER_PIXEL
  if (pixels.length < minByteCount)
    throw new RangeError(`pixels must hold at least ${minByteCount} bytes, received ${pixels.length}`)

  const redOffset = pixelFormat === 'rgb-rgba-8-bit' ? 0 : 2
  const blueOffset = 2 - redOffset
  const gridFractions = Array.from({ length: GRID_SIZE }, (_, gridIndex) => 0.25 + 0.5 * gridIndex / GRID_SIZE)
  const columnOffsets = gridFractions.map(fraction => Math.floor(fraction * width) * BYTES_PER_PIXEL)
  let redSum = 0
  let greenSum = 0
  let blueSum = 0
  for (const fraction of gridFractions) {
    const rowOffset = Math.floor(fraction * height) * bytesPerRow
    for (const columnOffset of columnOffsets) {
      const pixelOffset = rowOffset + columnOffset
      redSum += pixels[pixelOffset + redOffset]!
      greenSum += pixels[pixelOffset + 1]!
      blueSum += pixels[pixelOffset + blueOffset]!
    }
  }
  const pixelCount = GRID_SIZE * GRID_SIZE
  return { red: redSum / pixelCount, green: greenSum / pixelCount, blue: blueSum / pixelCount }
}

/** Reduces frame to its center color and its time in milliseconds. The caller disposes frame. */
export function readFrame(frame: Frame, isAndroid: boolean): ColorSample {
  'worklet'
  // On Android the frame's own buffer can be a HardwareBuffer, which needs API level 26. An iOS BGRA frame has no planes.
  const pixelSource = isAndroid ? frame.getPlanes()[0] : frame
  if (!pixelSource)
    throw new Error('frame must have one plane, received none')

  const layout = { width: frame.width, height: frame.height, bytesPerRow: pixelSource.bytesPerRow, pixelFormat: frame.pixelFormat }
  const { red, green, blue } = calculateCenterColor(new Uint8Array(pixelSource.getPixelBuffer()), layout)
  // Android reports nanoseconds and iOS seconds.
  const timestampMs = isAndroid ? frame.timestamp / 1e6 : frame.timestamp * 1000
  return { timestampMs, red, green, blue }
}
