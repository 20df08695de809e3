import type { LogOption } from './log-options'
import type { Entry } from '@/domain/entries/entry-tables'
import type { EntryTime } from '@/domain/entries/entry-time'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { getMealAt } from './meals'

/** Returns the entry that one tap on option logs. */
export function createEntryFromOption(option: LogOption, id: string, entryTime: EntryTime): Entry {
  const row = { id, ...entryTime, categoryId: option.categoryId, note: null }
  return option.kind === 'drink'
    ? { table: 'drinkEntries', row: { ...row, volumeMl: option.volumeMl } }
    : { table: 'foodEntries', row: { ...row, meal: getMealAt(getTimeOfDay(entryTime.at)), portion: null, kcal: option.kcal } }
}
