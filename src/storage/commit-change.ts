import type { Database } from './database'
import type { ChangePlan, EntryChange } from '@/domain/entries/entry-change'
import { planChange } from '@/domain/entries/entry-change'
import { entryTablesSchema, groupEntriesByTable } from '@/domain/entries/entry-tables'
import { EXPECTED_ENTRY_COUNT } from './stored-values'

function adjustExpectedEntryCount(database: Database, delta: number): void {
  database.device.write(EXPECTED_ENTRY_COUNT, Math.max(0, database.device.read(EXPECTED_ENTRY_COUNT) + delta))
}

/** Validates and stores change atomically. When it throws, the stored entries are unchanged. */
export function commitChange(database: Database, change: EntryChange): ChangePlan {
  entryTablesSchema.parse(groupEntriesByTable(change.added ?? []))
  const plan = planChange(database, change)
  const countDelta = (change.added?.length ?? 0) - (plan.inverse.added?.length ?? 0)

  // expectedEntryCount is a lower bound: it falls before a delete and rises after an add.
  if (countDelta < 0)
    adjustExpectedEntryCount(database, countDelta)
  database.writeDays(plan.tablesByDate)
  try {
    if (countDelta > 0)
      adjustExpectedEntryCount(database, countDelta)
  }
  catch {
    // The entries are stored, and a lower expectedEntryCount is still a lower bound.
  }
  return plan
}
