export interface Peak {
  index: number
  /** The fractional index of the maximum, which lies between two values. */
  preciseIndex: number
  height: number
}

/** Returns every local maximum of values, located on the parabola through it and its two neighbors. */
export function findPeaks(values: readonly number[]): Peak[] {
  const peaks: Peak[] = []
  for (let index = 1; index < values.length - 1; index += 1) {
    const previous = values[index - 1]!
    const current = values[index]!
    const next = values[index + 1]!
    if (current > previous && current >= next) {
      const offset = (previous - next) / (2 * (previous - 2 * current + next))
      peaks.push({ index, preciseIndex: index + offset, height: current - (previous - next) * offset / 4 })
    }
  }
  return peaks
}

/** Returns the lowest value between peakIndex and the nearest higher value, or the end of values, in direction. */
function findValley(values: readonly number[], peakIndex: number, direction: -1 | 1): number {
  const peakValue = values[peakIndex]!
  let valley = peakValue
  for (let index = peakIndex; (values[index] ?? Infinity) <= peakValue; index += direction)
    valley = Math.min(valley, values[index]!)
  return valley
}

/** Returns how far peak rises above the higher of the valleys on its two sides. */
export function calculateProminence(values: readonly number[], peak: Peak): number {
  return peak.height - Math.max(findValley(values, peak.index, -1), findValley(values, peak.index, 1))
}
