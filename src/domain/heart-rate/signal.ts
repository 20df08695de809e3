import type { ColorSample, PulseChannel } from './color-sample'

export const SAMPLE_RATE_HZ = 30

/** A longer gap between frames can hide a whole beat, so the signal is not interpolated across it. */
export const MAX_FRAME_GAP_MS = 500

/** Values at SAMPLE_RATE_HZ, without gaps. */
export type Signal = number[]

/** Splits samples into gapless runs. A timestamp that decreases also starts a new run. */
export function splitAtGaps(samples: readonly ColorSample[]): ColorSample[][] {
  const runs: ColorSample[][] = []
  let previousTimestampMs = -Infinity
  for (const sample of samples) {
    const gapMs = sample.timestampMs - previousTimestampMs
    if (gapMs < 0 || gapMs > MAX_FRAME_GAP_MS)
      runs.push([])
    runs.at(-1)?.push(sample)
    previousTimestampMs = sample.timestampMs
  }
  return runs
}

/** Interpolates channel at even times, because cameras drop and delay frames. run is one result of splitAtGaps. */
export function resampleChannel(run: readonly ColorSample[], channel: PulseChannel): Signal {
  const signal: Signal = []
  const startMs = run[0]?.timestampMs ?? 0
  let timestampMs = startMs
  for (let index = 1; index < run.length; index += 1) {
    const before = run[index - 1]!
    const after = run[index]!
    while (timestampMs < after.timestampMs) {
      const fraction = (timestampMs - before.timestampMs) / (after.timestampMs - before.timestampMs)
      signal.push(before[channel] + (after[channel] - before[channel]) * fraction)
      timestampMs = startMs + signal.length * 1000 / SAMPLE_RATE_HZ
    }
  }
  return signal
}

/** Returns the final durationS seconds of signal in segments. The gaps between segments do not count as time. */
export function takeFinalSeconds(segments: readonly Signal[], durationS: number): Signal[] {
  const finalSegments: Signal[] = []
  let remainingCount = durationS * SAMPLE_RATE_HZ
  for (const segment of [...segments].reverse()) {
    if (remainingCount > 0)
      finalSegments.unshift(segment.slice(-remainingCount))
    remainingCount -= segment.length
  }
  return finalSegments
}
