import type { Database } from './database'
import type { ChangePlan, EntryChange } from '@/domain/entries/entry-change'
import type { History } from '@/domain/entries/entry-tables'
import { planChange } from '@/domain/entries/entry-change'
import { entryTablesSchema, groupEntriesByTable } from '@/domain/entries/entry-tables'
import { EXPECTED_ENTRY_COUNT } from './stored-values'

export function adjustExpectedEntryCount(database: Database, delta: number): void {
  database.device.write(EXPECTED_ENTRY_COUNT, Math.max(0, database.device.read(EXPECTED_ENTRY_COUNT) + delta))
}

/** Does nothing unless delta is positive. */
export function tryRaiseExpectedEntryCount(database: Database, delta: number): void {
  try {
    if (delta > 0)
      adjustExpectedEntryCount(database, delta)
  }
  catch {
    // The entries are stored, and a lower expectedEntryCount is still a lower bound.
  }
}

/** Validates and stores change atomically. When it throws, the stored entries are unchanged. history may be a cache of database. */
export function commitChange(database: Database, change: EntryChange, history: History = database): ChangePlan {
  entryTablesSchema.parse(groupEntriesByTable(change.added ?? []))
  const plan = planChange(history, change)
  const countDelta = (change.added?.length ?? 0) - (plan.inverse.added?.length ?? 0)

  // expectedEntryCount is a lower bound: it falls before a delete and rises after an add.
  if (countDelta < 0)
    adjustExpectedEntryCount(database, countDelta)
  database.writeDays(plan.tablesByDate)
  database.changeListeners.forEach(listener => listener({ removed: plan.inverse.added, added: change.added }))
  tryRaiseExpectedEntryCount(database, countDelta)
  return plan
}
