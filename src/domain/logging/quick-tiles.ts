import type { DrinkOption, FoodOption, LogOption } from './log-options'
import { PLAIN_WATER } from './log-options'

const LEADING_DRINK_COUNT = 3
const LARGE_PLAIN_WATER: DrinkOption = { ...PLAIN_WATER, volumeMl: 500 }

/** Orders the one-tap tiles: three drinks, the usual food, then the remaining drinks and foods. */
export function listQuickTiles(drinks: readonly DrinkOption[], foods: readonly FoodOption[], usualFoodId: string | null): LogOption[] {
  if ([...drinks, ...foods].every(option => option.categoryId === null))
    return [PLAIN_WATER, LARGE_PLAIN_WATER]

  const usualFood = foods.find(food => food.categoryId === usualFoodId) ?? foods[0]
  return [
    ...drinks.slice(0, LEADING_DRINK_COUNT),
    ...usualFood ? [usualFood] : [],
    ...drinks.slice(LEADING_DRINK_COUNT),
    ...foods.filter(food => food !== usualFood),
  ]
}
