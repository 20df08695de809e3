import type { Peak } from './peaks'
import type { Signal } from './signal'
import { calculateDifferences } from '@/domain/numbers/statistics'
import { calculateProminence, findPeaks } from './peaks'
import { SAMPLE_RATE_HZ } from './signal'

export const MIN_BEAT_DISTANCE_S = 0.33
const NEIGHBORHOOD_PERIODS = 0.65
/** At a slow pulse the filters weaken the beat more than its dicrotic wave, which then reaches about 0.65 of it. */
const MIN_PROMINENCE_RATIO = 0.75

interface ProminentPeak extends Peak {
  prominence: number
}

function getDistanceS(first: Peak, second: Peak): number {
  return Math.abs(first.index - second.index) / SAMPLE_RATE_HZ
}

/** Removes the dicrotic wave, the smaller second peak that follows each beat. */
function removeMinorPeaks(peaks: readonly ProminentPeak[], periodS: number): ProminentPeak[] {
  return peaks.filter((peak) => {
    const neighbors = peaks.filter(other => getDistanceS(peak, other) <= NEIGHBORHOOD_PERIODS * periodS)
    return neighbors.every(neighbor => peak.prominence >= MIN_PROMINENCE_RATIO * neighbor.prominence)
  })
}

/** Of peaks that are too close to be separate beats, keeps the most prominent. */
function enforceMinDistance(peaks: readonly ProminentPeak[]): ProminentPeak[] {
  const keptPeaks: ProminentPeak[] = []
  for (const peak of [...peaks].sort((first, second) => second.prominence - first.prominence)) {
    if (keptPeaks.every(keptPeak => getDistanceS(peak, keptPeak) >= MIN_BEAT_DISTANCE_S))
      keptPeaks.push(peak)
  }
  return keptPeaks.sort((first, second) => first.index - second.index)
}

/** Returns the seconds between consecutive beats of signal, whose approximate period is periodS. */
export function findBeatIntervalsS(signal: Signal, periodS: number): number[] {
  const peaks = findPeaks(signal).map(peak => ({ ...peak, prominence: calculateProminence(signal, peak) }))
  const beats = enforceMinDistance(removeMinorPeaks(peaks, periodS))
  return calculateDifferences(beats.map(beat => beat.preciseIndex / SAMPLE_RATE_HZ))
}
