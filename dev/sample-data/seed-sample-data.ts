import type { Services } from '@/services/services'
import { z } from 'zod'
import { countEntries, groupEntriesByTable, listEntries } from '@/domain/entries/entry-tables'
import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { addDays } from '@/domain/time/local-date'
import { createTimestamp, getLocalDate } from '@/domain/time/timestamp'
import { volumeUnitSchema, weightUnitSchema } from '@/domain/units/units'
import { openDatabase } from '@/storage/database'
import { BEVERAGE_CATEGORIES, EXPECTED_ENTRY_COUNT, FOOD_CATEGORIES, SETTINGS, WEIGHT_GOAL } from '@/storage/stored-values'
import { createSampleCategories } from './sample-categories'
import { createSampleDay } from './sample-day'

const optionsSchema = z.object({
  /** Absent: a fresh install. 0: first launch is complete and nothing is logged. Otherwise that many days, ending now. */
  historyDayCount: z.coerce.number<number>().int().min(0).optional(),
  historyProfile: z.enum(['typical', 'heavy', 'longNames']).default('typical'),
  volumeUnit: volumeUnitSchema.default('ml'),
  weightUnit: weightUnitSchema.default('kg'),
})

export type SampleDataOptions = z.input<typeof optionsSchema>

export function seedSampleData({ clock, openKeyValueStore }: Pick<Services, 'clock' | 'openKeyValueStore'>, options: SampleDataOptions): void {
  const { historyDayCount, historyProfile, volumeUnit, weightUnit } = optionsSchema.parse(options)
  if (historyDayCount === undefined)
    return

  const database = openDatabase(openKeyValueStore)
  const now = createTimestamp(clock.getEpochMs(), clock.getTimeZone())
  const waterTargetMl = historyDayCount === 0 ? DEFAULT_SETTINGS.waterTargetMl : 2500
  database.write(SETTINGS, { ...DEFAULT_SETTINGS, waterTargetMl, volumeUnit, weightUnit, disclaimerAcceptedAt: now })
  if (historyDayCount === 0)
    return

  const categories = createSampleCategories(historyProfile === 'longNames')
  database.write(BEVERAGE_CATEGORIES, categories.beverageCategories)
  database.write(FOOD_CATEGORIES, categories.foodCategories)
  database.write(WEIGHT_GOAL, { targetKg: 65, startKg: 69.5, targetDate: null, setAt: now })

  let entryCount = 0
  for (let ageInDays = historyDayCount - 1; ageInDays >= 0; ageInDays -= 1) {
    const localDate = addDays(getLocalDate(now), -ageInDays)
    const wholeDay = createSampleDay({ ...categories, localDate, ageInDays, utcOffset: now.slice(-6), isHeavy: historyProfile === 'heavy' })
    const tables = groupEntriesByTable(listEntries(wholeDay).filter(({ row }) => ('at' in row ? row.at : row.updatedAt) <= now))
    database.writeDays(new Map([[localDate, tables]]))
    entryCount += countEntries(tables)
  }
  database.device.write(EXPECTED_ENTRY_COUNT, entryCount)
}
