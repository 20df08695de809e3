import type { DailyMessage, DrinkEntry, FoodEntry, HeartRateReading, WeightEntry } from './entry-schemas'
import type { LocalDate } from '@/domain/time/local-date'
import { z } from 'zod'
import { sumBy } from '@/domain/numbers/arithmetic'
import { dailyMessageSchema, drinkEntrySchema, foodEntrySchema, heartRateReadingSchema, weightEntrySchema } from './entry-schemas'

/** The rows of the five dated tables, for one date or for many. */
export interface EntryTables {
  drinkEntries: DrinkEntry[]
  foodEntries: FoodEntry[]
  weightEntries: WeightEntry[]
  heartRateReadings: HeartRateReading[]
  dailyMessages: DailyMessage[]
}

export type EntryTableName = keyof EntryTables
export type EntryRow = EntryTables[EntryTableName][number]

/** A row with the name of its table. */
export type Entry = { [Name in EntryTableName]: { table: Name, row: EntryTables[Name][number] } }[EntryTableName]

export interface Day extends EntryTables {
  localDate: LocalDate
  /** True when the stored value of localDate could not be parsed; the tables are then empty. */
  isDamaged: boolean
}

/** A read-only view of all stored days. */
export interface History {
  readDay: (localDate: LocalDate) => Day
  /** Returns the dates that have a stored value, in ascending order. */
  listDates: () => LocalDate[]
}

export const entryTablesSchema = z.object({
  drinkEntries: z.array(drinkEntrySchema),
  foodEntries: z.array(foodEntrySchema),
  weightEntries: z.array(weightEntrySchema),
  heartRateReadings: z.array(heartRateReadingSchema),
  dailyMessages: z.array(dailyMessageSchema),
})

export const ENTRY_TABLE_NAMES: EntryTableName[] = entryTablesSchema.keyof().options

export function createEmptyTables(): EntryTables {
  return { drinkEntries: [], foodEntries: [], weightEntries: [], heartRateReadings: [], dailyMessages: [] }
}

export function countEntries(tables: EntryTables): number {
  return sumBy(ENTRY_TABLE_NAMES, table => tables[table].length)
}

/** Returns the identity of entry: its date for weights and messages, of which a date has at most one, otherwise its id. */
export function getEntryKey({ table, row }: Entry): string {
  return table === 'weightEntries' || table === 'dailyMessages' ? `${table}/${row.localDate}` : `${table}/${row.id}`
}

export function listEntries(tables: EntryTables): Entry[] {
  return ENTRY_TABLE_NAMES.flatMap(table => tables[table].map(row => ({ table, row }) as Entry))
}

export function groupEntriesByTable(entries: readonly Entry[]): EntryTables {
  const tables = createEmptyTables()
  for (const { table, row } of entries)
    (tables[table] as EntryRow[]).push(row)
  return tables
}
