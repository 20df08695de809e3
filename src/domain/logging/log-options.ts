import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import type { DrinkEntry, FoodEntry } from '@/domain/entries/entry-schemas'
import { findActiveCategoryByName, getCategoryLabel, listActiveCategories, PLAIN_CATEGORY_NAMES } from '@/domain/categories/category-rules'

/** What one tap logs: a category, or with categoryId null plain Water or Other food. */
interface BaseOption {
  categoryId: string | null
  name: string
  icon: string
}

export interface DrinkOption extends BaseOption {
  kind: 'drink'
  volumeMl: number
}

export interface FoodOption extends BaseOption {
  kind: 'food'
  kcal: number | null
}

export type LogOption = DrinkOption | FoodOption

export const PLAIN_WATER: DrinkOption = { kind: 'drink', categoryId: null, ...getCategoryLabel('drink', [], null), volumeMl: 250 }
export const OTHER_FOOD: FoodOption = { kind: 'food', categoryId: null, ...getCategoryLabel('food', [], null), kcal: null }

export function toDrinkOption({ id, name, icon, defaultMl }: BeverageCategory): DrinkOption {
  return { kind: 'drink', categoryId: id, name, icon, volumeMl: defaultMl }
}

export function toFoodOption({ id, name, icon, defaultKcal }: FoodCategory): FoodOption {
  return { kind: 'food', categoryId: id, name, icon, kcal: defaultKcal }
}

/** Returns the drinks in the user's order, after plain Water unless a category has that name. The result is never empty. */
export function listDrinkOptions(categories: readonly BeverageCategory[]): DrinkOption[] {
  const options = listActiveCategories(categories).map(toDrinkOption)
  return findActiveCategoryByName(categories, PLAIN_CATEGORY_NAMES.drink) ? options : [PLAIN_WATER, ...options]
}

export function getFirstDrinkOption(categories: readonly BeverageCategory[]): DrinkOption {
  return listDrinkOptions(categories)[0] ?? PLAIN_WATER
}

/** Returns the foods in the user's order, without Other food. */
export function listFoodOptions(categories: readonly FoodCategory[]): FoodOption[] {
  return listActiveCategories(categories).map(toFoodOption)
}

export function getStoredDrinkOption({ categoryId, volumeMl }: DrinkEntry, categories: readonly BeverageCategory[]): DrinkOption {
  const { name, icon } = getCategoryLabel('drink', categories, categoryId)
  return { kind: 'drink', categoryId, name, icon, volumeMl }
}

export function getStoredFoodOption({ categoryId, kcal }: FoodEntry, categories: readonly FoodCategory[]): FoodOption {
  const { name, icon } = getCategoryLabel('food', categories, categoryId)
  return { kind: 'food', categoryId, name, icon, kcal }
}
