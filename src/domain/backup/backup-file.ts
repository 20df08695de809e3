import type { Entry, EntryTableName, EntryTables } from '@/domain/entries/entry-tables'
import type { Timestamp } from '@/domain/time/timestamp'
import { z } from 'zod'
import { beverageCategorySchema, foodCategorySchema } from '@/domain/categories/category-schemas'
import { entryTablesSchema, getEntryKey, listEntries } from '@/domain/entries/entry-tables'
import { reminderConfigSchema } from '@/domain/reminders/reminder-config'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'
import { settingsSchema } from '@/domain/settings/settings'
import { weightGoalSchema } from '@/domain/weight/weight-goal-schema'

export const BACKUP_SCHEMA_VERSION = 1

// Each chunk takes about 10 ms without a JIT compiler.
export const ROWS_PER_CHUNK = 500
export const DAYS_PER_CHUNK = 25

/** The tables that are stored under one key each. */
export const valueTablesSchema = z.object({
  settings: settingsSchema,
  beverageCategories: z.array(beverageCategorySchema),
  foodCategories: z.array(foodCategorySchema),
  weightGoal: weightGoalSchema.nullable(),
  reminderConfig: reminderConfigSchema,
})

export type ValueTables = z.infer<typeof valueTablesSchema>
export type BackupTables = ValueTables & EntryTables

export interface BackupFile {
  schemaVersion: number
  createdAt: Timestamp
  tables: BackupTables
}

/** Entries by their getEntryKey. */
export type EntryIndex = Map<string, Entry>

export function getRowSchema(table: EntryTableName): z.ZodType<Entry['row']> {
  return entryTablesSchema.shape[table].element
}

/** Omits indentation, which would add about 40% to the size. */
export function serializeBackup(tables: BackupTables, createdAt: Timestamp): string {
  return JSON.stringify({ schemaVersion: BACKUP_SCHEMA_VERSION, createdAt, tables } satisfies BackupFile)
}

export async function indexEntries(tables: EntryTables): Promise<EntryIndex> {
  const index: EntryIndex = new Map()
  await forEachInChunks(listEntries(tables), 5 * ROWS_PER_CHUNK, entry => index.set(getEntryKey(entry), entry))
  return index
}

export function listMissingKeys(keys: Iterable<string>, container: Pick<ReadonlySet<string>, 'has'>): string[] {
  return [...keys].filter(key => !container.has(key))
}

export function listCategoryIds({ beverageCategories, foodCategories }: ValueTables): string[] {
  return [...beverageCategories, ...foodCategories].map(category => category.id)
}
