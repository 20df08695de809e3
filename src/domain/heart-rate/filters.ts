import type { ColorSample, PulseChannel } from './color-sample'
import type { Signal } from './signal'
import { clamp } from '@/domain/numbers/arithmetic'
import { calculateDifferences, calculateQuantile, calculateRunningTotals } from '@/domain/numbers/statistics'
import { createButterworth, runBiquad } from './butterworth'
import { resampleChannel, SAMPLE_RATE_HZ } from './signal'

const STEP_QUANTILE = 0.9
const MAX_STEP_RATIO = 2.5
const TREND_WINDOW_S = 1
const LOW_CUTOFF_HZ = 0.7
const HIGH_CUTOFF_HZ = 3.5
/** Two beats at 40 bpm, so that a beat and its dicrotic wave are scaled alike. */
const AMPLITUDE_WINDOW_S = 3
/** In channel levels. A smaller amplitude is rounding error. */
const MIN_AMPLITUDE = 0.005

const HIGH_PASS = createButterworth('highPass', LOW_CUTOFF_HZ)
const LOW_PASS = createButterworth('lowPass', HIGH_CUTOFF_HZ)

/** The window is centered on each value, and shorter at both ends of signal. */
function calculateMovingAverage(signal: Signal, windowS: number): Signal {
  const radius = Math.round(windowS * SAMPLE_RATE_HZ / 2)
  const runningTotals = calculateRunningTotals(signal)
  return signal.map((_, index) => {
    const startIndex = Math.max(0, index - radius)
    const endIndex = Math.min(signal.length, index + radius + 1)
    return (runningTotals[endIndex]! - runningTotals[startIndex]!) / (endIndex - startIndex)
  })
}

/** Limits each change between neighboring values, because an exposure jump is far larger than a beat. The result starts at 0. */
export function clipSteps(signal: Signal): Signal {
  const steps = calculateDifferences(signal)
  const maxStep = MAX_STEP_RATIO * calculateQuantile(steps.map(Math.abs), STEP_QUANTILE)
  return calculateRunningTotals(steps.map(step => clamp(step, -maxStep, maxStep)))
}

/** Subtracts the moving average, which holds the slow drift from breathing and finger pressure. */
export function removeTrend(signal: Signal): Signal {
  const trend = calculateMovingAverage(signal, TREND_WINDOW_S)
  return signal.map((value, index) => value - trend[index]!)
}

/** Keeps the frequencies of a pulse. The backward run cancels the delay of the forward run, so peaks keep their times. */
export function applyBandPass(signal: Signal): Signal {
  const runFilters = (input: Signal): Signal => runBiquad(LOW_PASS, runBiquad(HIGH_PASS, input))
  return runFilters(runFilters(signal).reverse()).reverse()
}

/** Scales signal to a root mean square of about 1 everywhere, so that one movement does not outweigh many beats. A flat part becomes 0. */
export function normalizeAmplitude(signal: Signal): Signal {
  const meanSquares = calculateMovingAverage(signal.map(value => value * value), AMPLITUDE_WINDOW_S)
  return signal.map((value, index) => {
    const amplitude = Math.sqrt(meanSquares[index]!)
    return amplitude >= MIN_AMPLITUDE ? value / amplitude : 0
  })
}

/** Returns a signal that is centered on 0 and peaks at each beat. run is one result of splitAtGaps. */
export function extractPulseSignal(run: readonly ColorSample[], channel: PulseChannel): Signal {
  // Each beat fills the fingertip with blood, which darkens the frame.
  const bloodVolume = resampleChannel(run, channel).map(brightness => -brightness)
  return normalizeAmplitude(applyBandPass(removeTrend(clipSteps(bloodVolume))))
}
