import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

/** Includes deleted categories. */
export function useBeverageCategories(): BeverageCategory[] {
  return useStore(useStores().beverageCategories, state => state.categories)
}

/** Includes deleted categories. */
export function useFoodCategories(): FoodCategory[] {
  return useStore(useStores().foodCategories, state => state.categories)
}
