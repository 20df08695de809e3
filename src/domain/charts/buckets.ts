import type { DateRange } from './date-range'
import type { LocalDate } from '@/domain/time/local-date'
import { daysInWeek } from 'date-fns/constants'
import { addMonths, getFirstDate, getMonth } from '@/domain/calendar/month'
import { addDays, getStartOfWeek } from '@/domain/time/local-date'
import { countRangeDays } from './date-range'

export type Granularity = 'day' | 'week' | 'month' | 'year'

/** The longest range of each granularity, chosen so that every bar stays visible on a narrow phone. */
const MAX_DAY_COUNTS: Array<[Granularity, number]> = [['day', 62], ['week', 400], ['month', 3700]]

/** The dates of one bar or point, and their data. */
export interface Bucket<Item> {
  range: DateRange
  items: Item[]
}

export function getGranularity(range: DateRange): Granularity {
  const dayCount = countRangeDays(range)
  return MAX_DAY_COUNTS.find(([, maxDayCount]) => dayCount <= maxDayCount)?.[0] ?? 'year'
}

/** Returns the calendar day, week, month or year that contains localDate. */
function getCalendarPeriod(localDate: LocalDate, granularity: Granularity, firstWeekday: number): DateRange {
  switch (granularity) {
    case 'day':
      return { startDate: localDate, endDate: localDate }
    case 'week': {
      const startDate = getStartOfWeek(localDate, firstWeekday)
      return { startDate, endDate: addDays(startDate, daysInWeek - 1) }
    }
    case 'month': {
      const month = getMonth(localDate)
      return { startDate: getFirstDate(month), endDate: addDays(getFirstDate(addMonths(month, 1)), -1) }
    }
    case 'year':
      return { startDate: `${localDate.slice(0, 4)}-01-01`, endDate: `${localDate.slice(0, 4)}-12-31` }
  }
}

/** Groups items, in ascending date order and within range, by calendar period clipped to range. A period without items has no bucket. */
export function groupIntoBuckets<Item extends { localDate: LocalDate }>(items: readonly Item[], range: DateRange, firstWeekday: number): Array<Bucket<Item>> {
  const granularity = getGranularity(range)
  const buckets: Array<Bucket<Item>> = []
  let bucket: Bucket<Item> | undefined

  for (const item of items) {
    if (!bucket || item.localDate > bucket.range.endDate) {
      const period = getCalendarPeriod(item.localDate, granularity, firstWeekday)
      const startDate = period.startDate < range.startDate ? range.startDate : period.startDate
      const endDate = period.endDate > range.endDate ? range.endDate : period.endDate
      bucket = { range: { startDate, endDate }, items: [] }
      buckets.push(bucket)
    }
    bucket.items.push(item)
  }
  return buckets
}
