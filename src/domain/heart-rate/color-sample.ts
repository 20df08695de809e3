/** Mean channel values of a frame's center region, each in [0, 255]. */
export interface MeanColor {
  red: number
  green: number
  blue: number
}

export interface ColorSample extends MeanColor {
  /** The capture time on a monotonic clock with an arbitrary origin. */
  timestampMs: number
}

export type PulseChannel = 'red' | 'green'
