import type { LocalDate } from '@/domain/time/local-date'
import { addDays, getStartOfWeek, listDatesInRange, MIN_LOCAL_DATE } from '@/domain/time/local-date'

/** A calendar month as YYYY-MM. String order equals chronological order. */
export type Month = string

const MONTHS_PER_YEAR = 12
const DAYS_PER_WEEK = 7

export const MIN_MONTH: Month = getMonth(MIN_LOCAL_DATE)

export function getMonth(localDate: LocalDate): Month {
  return localDate.slice(0, 7)
}

export function getYear(month: Month): number {
  return Number(month.slice(0, 4))
}

export function getFirstDate(month: Month): LocalDate {
  return `${month}-01`
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(getFirstDate(month))
  date.setUTCMonth(date.getUTCMonth() + monthCount)
  return getMonth(date.toISOString())
}

export function listMonthsOfYear(year: number): Month[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, offset) => addMonths(`${year}-01`, offset))
}

/** Returns the rows of a month grid, each with 7 dates from firstWeekday (0 is Sunday). The first and last can include dates of adjacent months. */
export function listWeeks(month: Month, firstWeekday: number): LocalDate[][] {
  const weeks: LocalDate[][] = []
  for (let startDate = getStartOfWeek(getFirstDate(month), firstWeekday); getMonth(startDate) <= month; startDate = addDays(startDate, DAYS_PER_WEEK))
    weeks.push(listDatesInRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1)))
  return weeks
}
