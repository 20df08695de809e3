import type { Signal } from './signal'
import { BPM_RANGE } from '@/domain/entries/entry-schemas'
import { MIN_BEAT_DISTANCE_S } from './beats'
import { findPeaks } from './peaks'
import { SAMPLE_RATE_HZ } from './signal'

const MIN_CORRELATION = 0.5
/** Correlations that differ by less than this are about equally good. */
const CORRELATION_MARGIN = 0.15
/** Beyond this period the filters weaken a beat so much that its dicrotic wave can look like another beat. */
const SLOW_PERIOD_S = 1
/** Replaces CORRELATION_MARGIN where the alternative is a slow pulse. */
const SLOW_PULSE_MARGIN = 0.03
const LAG_TOLERANCE = 0.1
export const MAX_PERIOD_S = 60 / BPM_RANGE.min * (1 + LAG_TOLERANCE)

/** A local maximum of the autocorrelation: shifted by lagS, the signal resembles itself by correlation, which is 1 for an exact repeat. */
interface Repetition {
  lagS: number
  correlation: number
}

/** Returns the mean product of all pairs of values that are lag indexes apart within one segment. */
function calculateAutocovariance(segments: readonly Signal[], lag: number): number {
  let productSum = 0
  let pairCount = 0
  for (const segment of segments) {
    for (let index = lag; index < segment.length; index += 1)
      productSum += segment[index]! * segment[index - lag]!
    pairCount += Math.max(0, segment.length - lag)
  }
  return productSum / Math.max(1, pairCount)
}

/** Returns the repetitions of segments up to maxLagS, shortest lag first. A flat signal has none. */
export function findRepetitions(segments: readonly Signal[], maxLagS: number): Repetition[] {
  const variance = calculateAutocovariance(segments, 0)
  if (variance === 0)
    return []
  const lagCount = Math.ceil(maxLagS * SAMPLE_RATE_HZ) + 1
  const autocorrelation = Array.from({ length: lagCount }, (_, lag) => calculateAutocovariance(segments, lag) / variance)
  return findPeaks(autocorrelation).map(peak => ({ lagS: peak.preciseIndex / SAMPLE_RATE_HZ, correlation: peak.height }))
}

function getBestCorrelation(repetitions: readonly Repetition[]): number {
  return Math.max(0, ...repetitions.map(repetition => repetition.correlation))
}

/**
 * Every multiple of the period repeats too, so the period is the shortest lag that is about as good as the best.
 * Returns null without a repetition, and for a pulse too fast for MIN_BEAT_DISTANCE_S, which would otherwise pass for a fraction of its rate.
 */
export function findPeriod(repetitions: readonly Repetition[]): Repetition | null {
  if (repetitions.some(repetition => repetition.lagS < MIN_BEAT_DISTANCE_S && repetition.correlation > 0))
    return null
  const candidates = repetitions.filter(repetition => repetition.lagS <= MAX_PERIOD_S)
  const minCorrelation = getBestCorrelation(candidates) - CORRELATION_MARGIN
  return candidates.find(candidate => candidate.correlation >= minCorrelation) ?? null
}

/** True when the signal clearly repeats every intervalS seconds, and no other rate explains it as well. repetitions must reach 2 * intervalS. */
export function isIntervalConfirmed(repetitions: readonly Repetition[], intervalS: number): boolean {
  const getCorrelationNear = (lagS: number): number =>
    getBestCorrelation(repetitions.filter(repetition => Math.abs(repetition.lagS - lagS) <= LAG_TOLERANCE * lagS))

  const correlation = getCorrelationNear(intervalS)
  const mayHaveMissedBeats = Math.max(getCorrelationNear(intervalS / 2), getCorrelationNear(intervalS / 3)) > correlation - CORRELATION_MARGIN
  // A steady pulse repeats equally well at twice its period, so only a better fit there is suspicious.
  const isDoubleSlowPulse = 2 * intervalS > SLOW_PERIOD_S && 2 * intervalS <= MAX_PERIOD_S
  const mayHaveCountedTwice = getCorrelationNear(2 * intervalS) > correlation + (isDoubleSlowPulse ? SLOW_PULSE_MARGIN : CORRELATION_MARGIN)
  return correlation >= MIN_CORRELATION && !mayHaveMissedBeats && !mayHaveCountedTwice
}
