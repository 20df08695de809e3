import { daysInWeek, millisecondsInDay } from 'date-fns/constants'
import { z } from 'zod'

/** A calendar date as YYYY-MM-DD. String order equals chronological order. */
export type LocalDate = string

export const localDateSchema = z.iso.date()

export const MIN_LOCAL_DATE: LocalDate = '1970-01-01'

// Dates are computed in UTC, where every day has 24 hours and the engine's cached time zone has no effect.

/** Returns the number of days from 1970-01-01 to localDate. */
export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10)
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(localDate) + dayCount)
}

/** Returns endDate minus startDate in days; negative when endDate is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate)
}

/** Returns the latest date on or before localDate whose weekday is firstWeekday (0 is Sunday). */
export function getStartOfWeek(localDate: LocalDate, firstWeekday: number): LocalDate {
  return addDays(localDate, -((new Date(localDate).getUTCDay() - firstWeekday + daysInWeek) % daysInWeek))
}

/** Returns every date in [startDate, endDate] in ascending order. */
export function listDatesInRange(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const startEpochDay = toEpochDay(startDate)
  const length = countDaysBetween(startDate, endDate) + 1
  return Array.from({ length }, (_, offset) => fromEpochDay(startEpochDay + offset))
}
