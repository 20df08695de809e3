import type { DailyMessage, DrinkEntry, FoodEntry, HeartRateReading, WeightEntry } from '@/domain/entries/entry-schemas'
import type { Entry, History } from '@/domain/entries/entry-tables'
import type { Services } from '@/services/services'
import { groupEntriesByTable } from '@/domain/entries/entry-tables'
import { commitChange } from '@/storage/commit-change'
import { openDatabase } from '@/storage/database'
import { createSequentialId } from '../../dev/id-generator.fake'

function createTimedRow({ localDate = '2027-01-11' }: { localDate?: string }) {
  return { id: createSequentialId(), localDate, at: `${localDate}T09:00:00.000-05:00` }
}

export function createDrink(fields: Partial<DrinkEntry> = {}) {
  return { table: 'drinkEntries', row: { ...createTimedRow(fields), categoryId: null, volumeMl: 250, note: null, ...fields } } satisfies Entry
}

export function createFood(fields: Partial<FoodEntry> = {}) {
  return { table: 'foodEntries', row: { ...createTimedRow(fields), categoryId: null, meal: 'lunch', portion: null, kcal: 400, note: null, ...fields } } satisfies Entry
}

export function createWeight(fields: Partial<WeightEntry> = {}) {
  return { table: 'weightEntries', row: { ...createTimedRow(fields), kg: 70, ...fields } } satisfies Entry
}

export function createReading(fields: Partial<HeartRateReading> = {}) {
  return { table: 'heartRateReadings', row: { ...createTimedRow(fields), bpm: 64, quality: 'good', context: 'resting', durationS: 20, ...fields } } satisfies Entry
}

export function createMessage(fields: Partial<DailyMessage> = {}) {
  const { localDate, at } = createTimedRow(fields)
  return { table: 'dailyMessages', row: { localDate, text: 'A good day.', updatedAt: at, ...fields } } satisfies Entry
}

/** Returns a History of entries without any storage, for domain tests. */
export function createHistory(entries: Entry[]): History {
  return {
    readDay: localDate => ({ ...groupEntriesByTable(entries.filter(entry => entry.row.localDate === localDate)), localDate, isDamaged: false }),
    listDates: () => [...new Set(entries.map(entry => entry.row.localDate))].sort(),
  }
}

/** Writes entries to storage. Call it before the app or its stores start. */
export function storeEntries(services: Services, entries: Entry[]) {
  commitChange(openDatabase(services.openKeyValueStore), { added: entries })
}

export function readStoredDay(services: Services, localDate = '2027-01-11') {
  return openDatabase(services.openKeyValueStore).readDay(localDate)
}
