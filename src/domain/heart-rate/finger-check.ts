import type { MeanColor } from './color-sample'

const MIN_FINGER_RED = 150

/** The torch shines through a fingertip, so a covered lens sees bright red. */
export function isFingerPresent({ red, green, blue }: MeanColor): boolean {
  return red >= MIN_FINGER_RED && red > green && red > blue
}
