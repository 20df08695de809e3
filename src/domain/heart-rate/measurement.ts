import type { ColorSample } from './color-sample'
import { clamp } from '@/domain/numbers/arithmetic'
import { isFingerPresent } from './finger-check'
import { MAX_FRAME_GAP_MS } from './signal'

export const MEASUREMENT_DURATION_S = 20
export const NO_FINGER_TIMEOUT_S = 10

/**
 * The time that the automatic exposure needs after a finger arrives. Frames within it are not recorded.
 * It exceeds MAX_FRAME_GAP_MS, so even a pause of one frame splits the signal.
 */
const SETTLING_DURATION_MS = 1500

export type ActivePhase = 'waitingForFinger' | 'measuring' | 'paused'

export interface Measurement {
  phase: ActivePhase | 'noFinger' | 'complete'
  phaseDurationMs: number
  /** The total time with a finger on the lens. */
  measuredDurationMs: number
  lastTimestampMs: number | null
  samples: readonly ColorSample[]
}

export const INITIAL_MEASUREMENT: Measurement = { phase: 'waitingForFinger', phaseDurationMs: 0, measuredDurationMs: 0, lastTimestampMs: null, samples: [] }

export function isFingerSettled({ phase, phaseDurationMs }: Measurement): boolean {
  return phase === 'measuring' && phaseDurationMs >= SETTLING_DURATION_MS
}

export function getRemainingSeconds({ measuredDurationMs }: Measurement): number {
  return Math.max(0, Math.ceil(MEASUREMENT_DURATION_S - measuredDurationMs / 1000))
}

function advanceWithFinger(measurement: Measurement, sample: ColorSample, stepMs: number): Measurement {
  if (measurement.phase !== 'measuring')
    return { ...measurement, phase: 'measuring', phaseDurationMs: 0 }

  const next = { ...measurement, phaseDurationMs: measurement.phaseDurationMs + stepMs, measuredDurationMs: measurement.measuredDurationMs + stepMs }
  return {
    ...next,
    phase: getRemainingSeconds(next) === 0 ? 'complete' : 'measuring',
    samples: isFingerSettled(next) ? [...next.samples, sample] : next.samples,
  }
}

function advanceWithoutFinger(measurement: Measurement, stepMs: number): Measurement {
  if (measurement.phase === 'measuring')
    return { ...measurement, phase: 'paused', phaseDurationMs: 0 }

  const phaseDurationMs = measurement.phaseDurationMs + stepMs
  return { ...measurement, phase: phaseDurationMs >= NO_FINGER_TIMEOUT_S * 1000 ? 'noFinger' : measurement.phase, phaseDurationMs }
}

/** Returns measurement after one more frame. Time comes only from the timestamps; 'noFinger' and 'complete' are final. */
export function advanceMeasurement(measurement: Measurement, sample: ColorSample): Measurement {
  if (measurement.phase === 'noFinger' || measurement.phase === 'complete')
    return measurement

  // A stalled camera records nothing, so a long gap advances the countdown by at most MAX_FRAME_GAP_MS.
  const stepMs = clamp(sample.timestampMs - (measurement.lastTimestampMs ?? sample.timestampMs), 0, MAX_FRAME_GAP_MS)
  const current = { ...measurement, lastTimestampMs: sample.timestampMs }
  return isFingerPresent(sample) ? advanceWithFinger(current, sample, stepMs) : advanceWithoutFinger(current, stepMs)
}
