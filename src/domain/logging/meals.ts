import type { FoodOption } from './log-options'
import type { FoodEntry, Meal } from '@/domain/entries/entry-schemas'
import type { History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { scanHistory } from '@/domain/entries/scan-history'
import { addDays, listDatesInRange } from '@/domain/time/local-date'

const USUAL_FOOD_DAY_COUNT = 30

/** Times outside these ranges are a snack. */
const MEAL_TIMES: Array<{ meal: Meal, start: TimeOfDay, end: TimeOfDay }> = [
  { meal: 'breakfast', start: '04:00', end: '11:00' },
  { meal: 'lunch', start: '11:00', end: '15:30' },
  { meal: 'dinner', start: '17:00', end: '22:00' },
]

export function getMealAt(time: TimeOfDay): Meal {
  return MEAL_TIMES.find(({ start, end }) => time >= start && time < end)?.meal ?? 'snack'
}

/** Resolves to the items of the latest such meal on or before localDate, or to none. */
export async function findLastMeal(history: History, meal: Meal, localDate: LocalDate): Promise<FoodEntry[]> {
  let foods: FoodEntry[] = []
  await scanHistory(history, history.listDates().filter(date => date <= localDate).reverse(), (day) => {
    foods = day.foodEntries.filter(food => food.meal === meal)
    return foods.length === 0
  })
  return foods
}

/** Returns the option most often logged for meal in the 30 days ending today. A tie goes to the earlier option. */
export function findUsualFood(options: readonly FoodOption[], history: History, meal: Meal, today: LocalDate): FoodOption | undefined {
  const categoryIds = listDatesInRange(addDays(today, 1 - USUAL_FOOD_DAY_COUNT), today)
    .flatMap(localDate => history.readDay(localDate).foodEntries)
    .filter(food => food.meal === meal)
    .map(food => food.categoryId)
  const counts = options.map(option => categoryIds.filter(categoryId => categoryId === option.categoryId).length)
  return options[counts.indexOf(Math.max(...counts))]
}
