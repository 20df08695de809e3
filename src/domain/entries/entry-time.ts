import type { LocalDate } from '@/domain/time/local-date'
import type { Now, TimeOfDay, Timestamp, WallClock } from '@/domain/time/timestamp'
import { z } from 'zod'
import { compareTimestamps, createTimestampAt, getLocalDate, getTimeOfDay, replaceTimeOfDay } from '@/domain/time/timestamp'

export interface EntryTime {
  at: Timestamp
  localDate: LocalDate
}

/** The date and time chosen in a form. null follows the clock, so that a form left open past midnight saves on the new date. */
export interface TimeSelection {
  localDate: LocalDate | null
  time: TimeOfDay | null
}

/** Returns the selection that a form starts with: the time of storedEntry, or the current time of day on localDate. */
export function createTimeSelection(storedEntry?: EntryTime, localDate: LocalDate | null = null): TimeSelection {
  return storedEntry ? { localDate: storedEntry.localDate, time: getTimeOfDay(storedEntry.at) } : { localDate, time: null }
}

export function resolveWallClock(selection: TimeSelection, now: Timestamp): WallClock {
  return { localDate: selection.localDate ?? getLocalDate(now), time: selection.time ?? getTimeOfDay(now) }
}

/** An edit of storedEntry keeps its UTC offset unless the date changes, so that travel does not reorder its day. */
export function resolveEntryTime(selection: TimeSelection, now: Now, storedEntry?: EntryTime): EntryTime {
  const { localDate, time } = resolveWallClock(selection, now.timestamp)

  if (storedEntry?.localDate === localDate)
    return { localDate, at: time === getTimeOfDay(storedEntry.at) ? storedEntry.at : replaceTimeOfDay(storedEntry.at, time) }
  if (localDate === getLocalDate(now.timestamp) && time === getTimeOfDay(now.timestamp))
    return { localDate, at: now.timestamp }
  return { localDate, at: createTimestampAt({ localDate, time }, now.timeZone) }
}

/** Returns the schema of a form's date and time field. It calls readNow at validation, not at creation. */
export function createEntryTimeSchema(readNow: () => Now, storedEntry?: EntryTime): z.ZodType<EntryTime, TimeSelection> {
  return z.custom<TimeSelection>().transform((selection, context) => {
    const now = readNow()
    const entryTime = resolveEntryTime(selection, now, storedEntry)
    if (entryTime.at !== storedEntry?.at && compareTimestamps(entryTime.at, now.timestamp) > 0)
      context.addIssue({ code: 'custom', message: 'Choose a time that has already passed' })
    return entryTime
  })
}
