import type { LocalDate } from '@/domain/time/local-date'
import { addDays, countDaysBetween } from '@/domain/time/local-date'

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate
  endDate: LocalDate
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1
}

export function shiftRange({ startDate, endDate }: DateRange, dayCount: number): DateRange {
  return { startDate: addDays(startDate, dayCount), endDate: addDays(endDate, dayCount) }
}
