import type { Entry, EntryTables } from './entry-tables'
import { compareTimestamps } from '@/domain/time/timestamp'
import { listEntries } from './entry-tables'

export type TimedEntry = Exclude<Entry, { table: 'dailyMessages' }>

/** Returns the entries that have a time, newest first. Of two at one instant, the later saved comes first. */
export function listTimeline(tables: EntryTables): TimedEntry[] {
  return listEntries(tables)
    .filter(entry => entry.table !== 'dailyMessages')
    .reverse()
    .sort((first, second) => compareTimestamps(second.row.at, first.row.at))
}
