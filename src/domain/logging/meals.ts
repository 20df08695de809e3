import type { FoodEntry, Meal } from '@/domain/entries/entry-schemas'
import type { History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { scanHistory } from '@/domain/entries/scan-history'

/** Times outside these ranges are a snack. */
const MEAL_TIMES: Array<{ meal: Meal, start: TimeOfDay, end: TimeOfDay }> = [
  { meal: 'breakfast', start: '04:00', end: '11:00' },
  { meal: 'lunch', start: '11:00', end: '15:30' },
  { meal: 'dinner', start: '17:00', end: '22:00' },
]

export function getMealAt(time: TimeOfDay): Meal {
  return MEAL_TIMES.find(({ start, end }) => time >= start && time < end)?.meal ?? 'snack'
}

/** Resolves to the items of the latest such meal before localDate, or to none. */
export async function findLastMeal(history: History, meal: Meal, localDate: LocalDate): Promise<FoodEntry[]> {
  let foods: FoodEntry[] = []
  await scanHistory(history, history.listDates().filter(date => date < localDate).reverse(), (day) => {
    foods = day.foodEntries.filter(food => food.meal === meal)
    return foods.length === 0
  })
  return foods
}
