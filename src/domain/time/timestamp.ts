import type { LocalDate } from './local-date'
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz'
import { z } from 'zod'

/** ISO 8601 with a UTC offset, such as 2027-01-11T15:10:00.000+01:00. Its leading fields are the wall-clock time. */
export type Timestamp = string

/** A wall-clock time as HH:mm. String order equals chronological order. */
export type TimeOfDay = string

export interface WallClock {
  localDate: LocalDate
  time: TimeOfDay
}

/** A reading of the device clock. */
export interface Now {
  timestamp: Timestamp
  timeZone: string
}

export const timestampSchema = z.iso.datetime({ offset: true })
export const timeOfDaySchema = z.iso.time({ precision: -1 })

const UTC_OFFSET_PATTERN = /(?:Z|[+-]\d\d:\d\d)$/

function formatUtcOffset(instant: Date | number, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'xxx')
}

export function createTimestamp(epochMs: number, timeZone: string): Timestamp {
  const utcOffset = formatUtcOffset(epochMs, timeZone)
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`)
  return new Date(epochMs + offsetMs).toISOString().replace('Z', utcOffset)
}

/** Returns a timestamp that shows exactly wallClock, also when a daylight-saving change skips that time. */
export function createTimestampAt({ localDate, time }: WallClock, timeZone: string): Timestamp {
  const dateTime = `${localDate}T${time}:00.000`
  return dateTime + formatUtcOffset(fromZonedTime(dateTime, timeZone), timeZone)
}

/** Returns timestamp with another time of day, on the same date and with the same UTC offset. */
export function replaceTimeOfDay(timestamp: Timestamp, time: TimeOfDay): Timestamp {
  return `${getLocalDate(timestamp)}T${time}:00.000${timestamp.slice(timestamp.search(UTC_OFFSET_PATTERN))}`
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10)
}

export function getTimeOfDay(timestamp: Timestamp): TimeOfDay {
  return timestamp.slice(11, 16)
}

export function getWallClock(timestamp: Timestamp): WallClock {
  return { localDate: getLocalDate(timestamp), time: getTimeOfDay(timestamp) }
}

/** Orders timestamps by instant, earliest first. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return Date.parse(first) - Date.parse(second)
}

/** Returns the Date whose UTC fields equal wallClock, for Intl formatters and pickers that are set to UTC. */
export function toUtcDate({ localDate, time }: WallClock): Date {
  return new Date(`${localDate}T${time}:00Z`)
}
