import type { BackupTables, EntryIndex, ValueTables } from '@/domain/backup/backup-file'
import type { LocalDate } from '@/domain/time/local-date'
import type { Database } from '@/storage/database'
import { DAYS_PER_CHUNK, getRowSchema } from '@/domain/backup/backup-file'
import { getEntryKey, groupEntriesByTable, listEntries } from '@/domain/entries/entry-tables'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'
import { BEVERAGE_CATEGORIES, EXPECTED_ENTRY_COUNT, FOOD_CATEGORIES, REMINDER_CONFIG, SETTINGS, WEIGHT_GOAL } from '@/storage/stored-values'
import { recordChanges } from './record-changes'

/** The phone's valid data at one instant. */
export interface Snapshot {
  tables: BackupTables
  entries: EntryIndex
  expectedEntryCount: number
  /** Dates with unreadable text or invalid rows, which the snapshot omits. */
  damagedDates: LocalDate[]
}

function readValueTables(database: Database): ValueTables {
  return {
    settings: database.read(SETTINGS),
    beverageCategories: database.read(BEVERAGE_CATEGORIES),
    foodCategories: database.read(FOOD_CATEGORIES),
    weightGoal: database.read(WEIGHT_GOAL),
    reminderConfig: database.read(REMINDER_CONFIG),
  }
}

/** Reads and validates every day in chunks, then applies the changes made meanwhile. It writes nothing. */
export function takeSnapshot(database: Database): Promise<Snapshot> {
  return recordChanges(database, async (changedEntries) => {
    const entries: EntryIndex = new Map()
    const damagedDates: LocalDate[] = []

    await forEachInChunks(database.listDates(), DAYS_PER_CHUNK, (localDate) => {
      const day = database.readDay(localDate)
      const storedEntries = listEntries(day)
      const validEntries = storedEntries.filter(({ table, row }) => getRowSchema(table).safeParse(row).success)
      validEntries.forEach(entry => entries.set(getEntryKey(entry), entry))
      if (day.isDamaged || validEntries.length < storedEntries.length)
        damagedDates.push(localDate)
    })

    for (const [key, entry] of changedEntries) {
      if (entry === null)
        entries.delete(key)
      else
        entries.set(key, entry)
    }
    const tables = { ...readValueTables(database), ...groupEntriesByTable([...entries.values()]) }
    return { tables, entries, expectedEntryCount: database.device.read(EXPECTED_ENTRY_COUNT), damagedDates }
  })
}
