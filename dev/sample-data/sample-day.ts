import type { SampleCategories } from './sample-categories'
import type { Meal } from '@/domain/entries/entry-schemas'
import type { EntryTables } from '@/domain/entries/entry-tables'
import type { EntryTime } from '@/domain/entries/entry-time'
import type { LocalDate } from '@/domain/time/local-date'
import { roundTo } from '@/domain/numbers/arithmetic'
import { toEpochDay } from '@/domain/time/local-date'
import { createSequentialId } from '../id-generator.fake'
import { createSeededRandom } from './seeded-random'

const MEALS: Array<{ meal: Meal, hour: number, categoryIndex: number }> = [
  { meal: 'breakfast', hour: 8, categoryIndex: 0 },
  { meal: 'lunch', hour: 12.5, categoryIndex: 1 },
  { meal: 'lunch', hour: 12.6, categoryIndex: 3 },
  { meal: 'dinner', hour: 19, categoryIndex: 2 },
  { meal: 'dinner', hour: 19.1, categoryIndex: 4 },
]
const DRINK_CATEGORY_INDEXES = [0, 0, 0, 1, 1, 2, 3, 4]
const MESSAGES = ['Walked to work, felt great.', 'First full week without soda.', 'Slept badly, but still drank enough.', 'Long run by the river. Legs are tired.']

interface SampleDayOptions extends SampleCategories {
  localDate: LocalDate
  /** The number of days from localDate to today. */
  ageInDays: number
  utcOffset: string
  /** True gives exactly 12 drinks, 5 foods, 1 weight, 2 readings and 1 message; false gives an irregular day. */
  isHeavy: boolean
}

/** Returns the same entries, apart from their ids, for the same options. */
export function createSampleDay({ localDate, ageInDays, utcOffset, isHeavy, beverageCategories, foodCategories }: SampleDayOptions): EntryTables {
  const getRandom = createSeededRandom(toEpochDay(localDate))
  const isIncluded = (probability: number): boolean => isHeavy || getRandom() < probability
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)]!

  function createTimedRow(hour: number): EntryTime & { id: string } {
    const time = [Math.floor(hour), Math.floor(hour % 1 * 60)].map(part => String(part).padStart(2, '0')).join(':')
    return { id: createSequentialId(), at: `${localDate}T${time}:00.000${utcOffset}`, localDate }
  }

  const drinkCount = isHeavy ? 12 : 7 + Math.floor(getRandom() * 3)
  const trendKg = 67.3 + 6 * (1 - Math.exp(-ageInDays / 70)) + Math.sin(ageInDays / 60) * 0.6

  return {
    drinkEntries: Array.from({ length: drinkCount }, (_, index) => {
      const category = beverageCategories[pickItem(DRINK_CATEGORY_INDEXES)]!
      return { ...createTimedRow(7 + (index + getRandom() * 0.8) * 14 / drinkCount), categoryId: category.id, volumeMl: category.defaultMl, note: null }
    }),
    foodEntries: MEALS.filter(() => isIncluded(0.85)).map(({ meal, hour, categoryIndex }) => {
      const category = foodCategories[categoryIndex]!
      return { ...createTimedRow(hour), categoryId: category.id, meal, portion: null, kcal: category.defaultKcal, note: null }
    }),
    weightEntries: isIncluded(0.7) ? [{ ...createTimedRow(7.25), kg: roundTo(trendKg + (getRandom() - 0.5) * 0.7, 1) }] : [],
    heartRateReadings: [
      ...isIncluded(0.7) ? [{ hour: 7.67, bpm: 58 + getRandom() * 12, context: 'resting' as const }] : [],
      ...isIncluded(0.3) ? [{ hour: 18, bpm: 105 + getRandom() * 30, context: 'exercise' as const }] : [],
    ].map(({ hour, bpm, context }) => ({ ...createTimedRow(hour), bpm: Math.round(bpm), quality: 'good', context, durationS: 20 })),
    dailyMessages: isIncluded(0.3) ? [{ localDate, text: pickItem(MESSAGES), updatedAt: createTimedRow(21.5).at }] : [],
  }
}
