import type { EntryTables } from './entry-tables'
import { sumBy } from '@/domain/numbers/arithmetic'

export function sumVolumeMl(tables: EntryTables): number {
  return sumBy(tables.drinkEntries, drink => drink.volumeMl)
}

export function sumKcal(tables: Pick<EntryTables, 'foodEntries'>): number {
  return sumBy(tables.foodEntries, food => food.kcal ?? 0)
}
