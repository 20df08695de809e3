import type { History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { sumBy } from '@/domain/numbers/arithmetic'
import { addDays, listDatesInRange, toEpochDay } from '@/domain/time/local-date'

const PROJECTION_WINDOW_DAY_COUNT = 30
const MIN_PROJECTION_SAMPLE_COUNT = 4
const MIN_PROJECTION_SPAN_DAYS = 7
const MAX_PROJECTION_DAYS = 2 * 365

/** Samples further apart than this many bandwidths have no effect on each other. */
const KERNEL_RADIUS = 3

export interface Sample {
  /** In days. */
  time: number
  value: number
}

interface LineFit {
  slopePerDay: number
  getValueAt: (time: number) => number
}

/** Fits a line to at least one sample by weighted least squares. A single sample gives a horizontal line. */
function fitLine(samples: readonly Sample[], getCoefficient: (sample: Sample) => number = () => 1): LineFit {
  const terms = samples.map(sample => ({ time: sample.time, value: sample.value, coefficient: getCoefficient(sample) }))
  const coefficientSum = sumBy(terms, term => term.coefficient)
  const meanTime = sumBy(terms, term => term.coefficient * term.time) / coefficientSum
  const meanValue = sumBy(terms, term => term.coefficient * term.value) / coefficientSum
  const variance = sumBy(terms, term => term.coefficient * (term.time - meanTime) ** 2)
  const covariance = sumBy(terms, term => term.coefficient * (term.time - meanTime) * (term.value - meanValue))
  const slopePerDay = samples.length > 1 ? covariance / variance : 0
  return { slopePerDay, getValueAt: time => meanValue + slopePerDay * (time - meanTime) }
}

/**
 * Returns the trend at each sample's time, by local linear regression with a Gaussian kernel.
 * The kernel measures days, not positions in samples, so a gap separates its two sides. Requires distinct times.
 */
export function smoothSamples(samples: readonly Sample[], bandwidthDays: number): Sample[] {
  return samples.map(({ time }) => {
    const neighbors = samples.filter(sample => Math.abs(sample.time - time) <= KERNEL_RADIUS * bandwidthDays)
    const line = fitLine(neighbors, sample => Math.exp(-0.5 * ((sample.time - time) / bandwidthDays) ** 2))
    return { time, value: line.getValueAt(time) }
  })
}

/**
 * Returns the date on which the last 30 days' pace covers the distance from the latest weight to targetKg.
 * Returns null with too few weigh-ins, when the pace leads away from targetKg, or when the date is over two years away.
 */
export function projectGoalDate(history: History, targetKg: number, today: LocalDate): LocalDate | null {
  const samples = listDatesInRange(addDays(today, 1 - PROJECTION_WINDOW_DAY_COUNT), today)
    .flatMap(localDate => history.readDay(localDate).weightEntries)
    .map(weight => ({ time: toEpochDay(weight.localDate), value: weight.kg }))
  const [first, latest] = [samples[0], samples.at(-1)]
  if (!first || !latest || samples.length < MIN_PROJECTION_SAMPLE_COUNT || latest.time - first.time < MIN_PROJECTION_SPAN_DAYS)
    return null

  const dayCount = (targetKg - latest.value) / fitLine(samples).slopePerDay
  return dayCount > 0 && dayCount <= MAX_PROJECTION_DAYS ? addDays(today, Math.max(1, Math.round(dayCount))) : null
}
