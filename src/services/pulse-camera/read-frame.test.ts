import { createFrame } from '../../../tests/support/camera-frames'
import { readFrame } from './read-frame'

describe.each(['ios', 'android'] as const)('readFrame on %s', (platform) => {
  const isAndroid = platform === 'android'

  it.each([0, 6, 64])('returns red, green and blue with %i bytes of row padding', (paddingByteCount) => {
    expect(readFrame(createFrame(platform, { paddingByteCount }), isAndroid)).toMatchObject({ red: 200, green: 40, blue: 10 })
  })

  it('ignores pixels outside the middle half', () => {
    const frame = createFrame(platform, {
      paddingByteCount: 32,
      getColor: (column, row) => column >= 16 && column < 48 && row >= 12 && row < 36 ? [180, 30, 5] : [0, 255, 255],
    })

    expect(readFrame(frame, isAndroid)).toMatchObject({ red: 180, green: 30, blue: 5 })
  })

  it('averages the center', () => {
    const frame = createFrame(platform, { getColor: column => [column < 32 ? 200 : 201, 0, 0] })

    expect(readFrame(frame, isAndroid).red).toBe(200.5)
  })

  it('converts the timestamp to milliseconds', () => {
    expect(readFrame(createFrame(platform, { timestamp: isAndroid ? 2_500_000_000 : 2.5 }), isAndroid).timestampMs).toBe(2500)
  })

  it('throws for another pixel format', () => {
    expect(() => readFrame({ ...createFrame(platform), pixelFormat: 'unknown' }, isAndroid)).toThrow('received unknown')
  })

  it('throws for a buffer that is shorter than its frame', () => {
    expect(() => readFrame({ ...createFrame(platform), height: 49 }, isAndroid)).toThrow('at least 12544 bytes, received 12288')
  })
})
