import type { Granularity } from './buckets'
import type { Readout } from './chart'
import type { DateRange } from './date-range'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import type { LocalDate } from '@/domain/time/local-date'
import { getGranularity } from './buckets'

const AGGREGATION_LABELS: Record<Granularity, string | null> = {
  day: null,
  week: 'Averaged by week',
  month: 'Averaged by month',
  year: 'Averaged by year',
}

export function joinDetails(...details: Array<string | null>): string {
  return details.filter(detail => detail !== null).join(' · ')
}

/** Returns null when range is drawn day by day. */
export function describeAggregation(range: DateRange): string | null {
  return AGGREGATION_LABELS[getGranularity(range)]
}

export function formatPeriod(range: DateRange, today: LocalDate, formatter: Formatter): string {
  const { startDate, endDate } = range
  if (getGranularity(range) !== 'day')
    return `${formatter.formatDate(startDate, 'monthYearShort')} – ${formatter.formatDate(endDate, 'monthYearShort')}`
  const endText = formatter.formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear')
  return startDate === endDate ? endText : `${formatter.formatDate(startDate, 'monthDay')} – ${endText}`
}

/** Names the bucket that starts on startDate. */
export function formatBucketName(startDate: LocalDate, granularity: Granularity, formatter: Formatter): string {
  switch (granularity) {
    case 'day':
      return formatter.formatDate(startDate, 'weekdayMonthDay')
    case 'week':
      return `Week of ${formatter.formatDate(startDate, 'monthDay')}`
    case 'month':
      return formatter.formatDate(startDate, 'monthYearShort')
    case 'year':
      return startDate.slice(0, 4)
  }
}

/** Formats part / total as a whole percentage that is never 0% for a positive part. */
export function formatShare(part: number, total: number): string {
  const percent = Math.round(part / total * 100)
  return percent === 0 && part > 0 ? 'Under 1%' : `${percent}%`
}

export function createUnitlessQuantity(value: string): Quantity {
  return { value, unit: '', text: value }
}

/** Returns readout as one spoken phrase. */
export function describeReadout({ caption, quantity, detail }: Readout): string {
  return `${caption}, ${quantity.text}, ${detail}`
}
