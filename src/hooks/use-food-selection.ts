import type { FoodEntry, Meal } from '@/domain/entries/entry-schemas'
import type { FoodOption } from '@/domain/logging/log-options'
import { useState } from 'react'
import { getStoredFoodOption, listFoodOptions, OTHER_FOOD } from '@/domain/logging/log-options'
import { findUsualFood, getMealAt } from '@/domain/logging/meals'
import { getWallClock } from '@/domain/time/timestamp'
import { useFoodCategories } from './use-categories'
import { useCurrentTimestamp } from './use-clock'
import { useHistory } from './use-history'

export interface FoodPreset {
  storedFood?: FoodEntry
  meal?: Meal
  categoryId?: string
}

interface FoodSelection {
  options: FoodOption[]
  selected: FoodOption
  setSelected: (option: FoodOption) => void
  meal: Meal
  setMeal: (meal: Meal) => void
}

/** Holds the food sheet's meal and category. Without a preset they start as the current meal and its usual food. */
export function useFoodSelection(preset: FoodPreset): FoodSelection {
  const { storedFood, categoryId } = preset
  const categories = useFoodCategories()
  const history = useHistory()
  const { localDate: today, time } = getWallClock(useCurrentTimestamp())
  const options = [...listFoodOptions(categories), OTHER_FOOD]

  const [meal, setMeal] = useState(storedFood?.meal ?? preset.meal ?? getMealAt(time))
  const [selected, setSelected] = useState(() => storedFood
    ? getStoredFoodOption(storedFood, categories)
    : options.find(option => option.categoryId === categoryId) ?? findUsualFood(options, history, meal, today) ?? OTHER_FOOD)

  return { options, selected, setSelected, meal, setMeal }
}
