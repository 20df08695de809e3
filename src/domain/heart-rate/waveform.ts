import type { ColorSample } from './color-sample'
import type { Signal } from './signal'
import { extractPulseSignal } from './filters'
import { findPeriod, findRepetitions, MAX_PERIOD_S } from './periodicity'
import { SAMPLE_RATE_HZ, splitAtGaps } from './signal'

export const WAVEFORM_LENGTH = 5 * SAMPLE_RATE_HZ

/** The filters distort both ends of their input, so this many values are cut from each. */
const EDGE_LENGTH = 10
const CLIPPED_RED = 250
/** Stricter than the estimator's threshold, because noise repeats by chance more often in 5 s than in 15 s. */
const MIN_STEADY_CORRELATION = 0.7

/** Returns up to WAVEFORM_LENGTH values of the pulse signal at the end of samples, since their last gap. */
export function createWaveform(samples: readonly ColorSample[]): Signal {
  const run = splitAtGaps(samples.slice(-(WAVEFORM_LENGTH + 2 * EDGE_LENGTH + 1))).at(-1) ?? []
  const isRedClipped = run.every(sample => sample.red >= CLIPPED_RED)
  return extractPulseSignal(run, isRedClipped ? 'green' : 'red').slice(EDGE_LENGTH, -EDGE_LENGTH).slice(-WAVEFORM_LENGTH)
}

/** Live feedback only: it has no effect on the result. */
export function hasSteadyPulse(waveform: Signal): boolean {
  // A shorter waveform holds too few beats to tell a repetition from chance.
  if (waveform.length < 0.75 * WAVEFORM_LENGTH)
    return false
  return (findPeriod(findRepetitions([waveform], MAX_PERIOD_S))?.correlation ?? 0) >= MIN_STEADY_CORRELATION
}
