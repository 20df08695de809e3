import type { EntryChange } from '@/domain/entries/entry-change'
import type { Entry } from '@/domain/entries/entry-tables'
import type { Database } from '@/storage/database'
import { getEntryKey } from '@/domain/entries/entry-tables'

/** The current row of each changed entry by its getEntryKey; null when it was deleted. */
export type ChangedEntries = ReadonlyMap<string, Entry | null>

/** Runs task with a live view of the entries that the user changes while it runs. */
export async function recordChanges<Result>(database: Database, task: (changedEntries: ChangedEntries) => Promise<Result>): Promise<Result> {
  const changedEntries = new Map<string, Entry | null>()

  function recordChange({ removed = [], added = [] }: EntryChange): void {
    removed.forEach(entry => changedEntries.set(getEntryKey(entry), null))
    added.forEach(entry => changedEntries.set(getEntryKey(entry), entry))
  }

  database.changeListeners.add(recordChange)
  try {
    return await task(changedEntries)
  }
  finally {
    database.changeListeners.delete(recordChange)
  }
}
