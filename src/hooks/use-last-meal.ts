import type { FoodEntry, Meal } from '@/domain/entries/entry-schemas'
import type { LocalDate } from '@/domain/time/local-date'
import { useEffect, useState } from 'react'
import { findLastMeal } from '@/domain/logging/meals'
import { useStores } from './use-app-context'

/** Returns the items of the latest such meal on or before localDate; none while the search runs. */
export function useLastMeal(meal: Meal, localDate: LocalDate): FoodEntry[] {
  const { entries } = useStores()
  const [foods, setFoods] = useState<FoodEntry[]>([])

  useEffect(() => {
    let isCurrent = true
    void findLastMeal(entries.getState().history, meal, localDate).then(result => isCurrent && setFoods(result))
    return () => {
      isCurrent = false
    }
  }, [entries, meal, localDate])

  return foods.filter(food => food.meal === meal)
}
