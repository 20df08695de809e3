import type { Entry, EntryTables, History } from './entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { getEntryKey, groupEntriesByTable, listEntries } from './entry-tables'

/** An add has only `added`, a delete only `removed`, and an edit or a move has both. */
export interface EntryChange {
  removed?: Entry[]
  added?: Entry[]
}

export interface ChangePlan {
  /** The final tables of every affected date. */
  tablesByDate: Map<LocalDate, EntryTables>
  /** The change that restores the previous tables, including rows that `added` overwrote. */
  inverse: EntryChange
}

/** Computes the result of change. An added entry overwrites a stored one with the same key. */
export function planChange(history: History, { removed = [], added = [] }: EntryChange): ChangePlan {
  const affectedEntries = [...removed, ...added]
  const affectedKeys = new Set(affectedEntries.map(getEntryKey))
  const tablesByDate = new Map<LocalDate, EntryTables>()
  const displacedEntries: Entry[] = []

  for (const localDate of new Set(affectedEntries.map(entry => entry.row.localDate))) {
    const storedEntries = listEntries(history.readDay(localDate))
    const keptEntries = storedEntries.filter(entry => !affectedKeys.has(getEntryKey(entry)))
    const newEntries = added.filter(entry => entry.row.localDate === localDate)
    displacedEntries.push(...storedEntries.filter(entry => affectedKeys.has(getEntryKey(entry))))
    tablesByDate.set(localDate, groupEntriesByTable([...keptEntries, ...newEntries]))
  }

  return { tablesByDate, inverse: { removed: added, added: displacedEntries } }
}
