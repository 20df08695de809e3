import type { ColorSample, PulseChannel } from './color-sample'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import { BPM_RANGE } from '@/domain/entries/entry-schemas'
import { calculateMean, calculateQuantile, calculateStandardDeviation, calculateSum } from '@/domain/numbers/statistics'
import { findBeatIntervalsS } from './beats'
import { extractPulseSignal } from './filters'
import { findPeriod, findRepetitions, isIntervalConfirmed, MAX_PERIOD_S } from './periodicity'
import { splitAtGaps, takeFinalSeconds } from './signal'

const ANALYSIS_DURATION_S = 15
const MIN_COVERAGE_RATIO = 0.6
const MAX_GOOD_VARIATION = 0.15
const MAX_FAIR_VARIATION = 0.25

export type HeartRate = Pick<HeartRateReading, 'bpm' | 'quality'>
type HeartRateEstimate = ({ status: 'measured' } & HeartRate) | { status: 'rejected' }

const REJECTED: HeartRateEstimate = { status: 'rejected' }

/** Grades intervalsS by their coefficient of variation. Returns null when they are too irregular. */
export function gradeIntervals(intervalsS: readonly number[]): HeartRate['quality'] | null {
  const variation = calculateStandardDeviation(intervalsS) / calculateMean(intervalsS)
  if (variation < MAX_GOOD_VARIATION)
    return 'good'
  return variation < MAX_FAIR_VARIATION ? 'fair' : null
}

/** A mistimed peak lengthens one interval and shortens the next by the same amount, so their mean is right. */
function averageNeighbors(intervalsS: readonly number[]): number[] {
  return intervalsS.slice(1).map((intervalS, index) => (intervalS + intervalsS[index]!) / 2)
}

function estimateFromChannel(runs: readonly ColorSample[][], channel: PulseChannel): HeartRateEstimate {
  const segments = takeFinalSeconds(runs.map(run => extractPulseSignal(run, channel)), ANALYSIS_DURATION_S)
  const repetitions = findRepetitions(segments, 2 * MAX_PERIOD_S)
  const period = findPeriod(repetitions)
  if (period === null)
    return REJECTED

  const intervalsBySegment = segments.map(segment => findBeatIntervalsS(segment, period.lagS))
  const intervalsS = intervalsBySegment.flat()
  if (calculateSum(intervalsS) < MIN_COVERAGE_RATIO * ANALYSIS_DURATION_S)
    return REJECTED

  const medianIntervalS = calculateQuantile(intervalsBySegment.flatMap(averageNeighbors), 0.5)
  if (!isIntervalConfirmed(repetitions, medianIntervalS))
    return REJECTED

  const bpm = Math.round(60 / medianIntervalS)
  const quality = gradeIntervals(intervalsS)
  if (quality === null || bpm < BPM_RANGE.min || bpm > BPM_RANGE.max)
    return REJECTED
  return { status: 'measured', bpm, quality }
}

/** Estimates the pulse over the final 15 s of samples, which are in time order and have passed isFingerPresent. */
export function estimateHeartRate(samples: readonly ColorSample[]): HeartRateEstimate {
  const runs = splitAtGaps(samples)
  const redEstimate = estimateFromChannel(runs, 'red')
  // A bright torch can clip red at 255 while green still carries the pulse.
  return redEstimate.status === 'measured' ? redEstimate : estimateFromChannel(runs, 'green')
}
