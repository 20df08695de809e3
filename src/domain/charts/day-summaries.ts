import type { DateRange } from './date-range'
import type { HeartRateReading, Meal, WeightEntry } from '@/domain/entries/entry-schemas'
import type { Day, History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { sumKcal, sumVolumeMl } from '@/domain/entries/day-totals'
import { scanHistory } from '@/domain/entries/scan-history'
import { listDatesInRange } from '@/domain/time/local-date'
import { countRangeDays } from './date-range'

/** A year is read within a frame. */
const MAX_SYNCHRONOUS_DAY_COUNT = 366

/** What the charts need of one date. It omits the drink and food rows, so that ten years fit in memory. */
export interface DaySummary {
  localDate: LocalDate
  volumeMl: number
  volumeMlByCategoryId: Map<string | null, number>
  /** null when no food of the date has kcal. */
  kcal: number | null
  /** The meal of each food entry. */
  meals: Meal[]
  weightEntries: WeightEntry[]
  heartRateReadings: HeartRateReading[]
}

function summarizeDay(day: Day): DaySummary {
  const volumeMlByCategoryId = new Map<string | null, number>()
  for (const { categoryId, volumeMl } of day.drinkEntries)
    volumeMlByCategoryId.set(categoryId, (volumeMlByCategoryId.get(categoryId) ?? 0) + volumeMl)

  return {
    localDate: day.localDate,
    volumeMl: sumVolumeMl(day),
    volumeMlByCategoryId,
    kcal: day.foodEntries.some(food => food.kcal !== null) ? sumKcal(day) : null,
    meals: day.foodEntries.map(food => food.meal),
    weightEntries: day.weightEntries,
    heartRateReadings: day.heartRateReadings,
  }
}

/** True when range needs scanDaySummaries, because readDaySummaries would block the screen. */
export function isLongRange(range: DateRange): boolean {
  return countRangeDays(range) > MAX_SYNCHRONOUS_DAY_COUNT
}

/** Reads every date of range, so the cost does not depend on the length of the history. */
export function readDaySummaries(history: History, range: DateRange): DaySummary[] {
  return listDatesInRange(range.startDate, range.endDate).map(localDate => summarizeDay(history.readDay(localDate)))
}

/** Reads the stored dates of range in chunks. Once isCancelled returns true, it stops and resolves to null. */
export async function scanDaySummaries(history: History, range: DateRange, isCancelled: () => boolean): Promise<DaySummary[] | null> {
  const storedDates = history.listDates().filter(localDate => localDate >= range.startDate && localDate <= range.endDate)
  const summaries: DaySummary[] = []
  await scanHistory(history, storedDates, (day) => {
    summaries.push(summarizeDay(day))
    return !isCancelled()
  })
  return isCancelled() ? null : summaries
}
