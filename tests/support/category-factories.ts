import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import type { Services } from '@/services/services'
import { openDatabase } from '@/storage/database'
import { BEVERAGE_CATEGORIES, FOOD_CATEGORIES } from '@/storage/stored-values'
import { createSequentialId } from '../../dev/id-generator.fake'

export function createBeverageCategory(fields: Partial<BeverageCategory> = {}): BeverageCategory {
  return { id: createSequentialId(), name: 'Tea', icon: 'leaf', defaultMl: 250, sortOrder: 0, deletedAt: null, ...fields }
}

export function createFoodCategory(fields: Partial<FoodCategory> = {}): FoodCategory {
  return { id: createSequentialId(), name: 'Salad', icon: 'salad', defaultKcal: 420, sortOrder: 0, deletedAt: null, ...fields }
}

/** Writes categories to storage. Call it before the app or its stores start. */
export function storeCategories(services: Services, drinks: BeverageCategory[], foods: FoodCategory[] = []) {
  const database = openDatabase(services.openKeyValueStore)
  database.write(BEVERAGE_CATEGORIES, drinks)
  database.write(FOOD_CATEGORIES, foods)
}
