import type { CategoryStore } from './category-store'
import type { ClockStore } from './clock-store'
import type { EntryStore } from './entry-store'
import type { SettingsStore } from './settings-store'
import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import type { Services } from '@/services/services'
import type { Database } from '@/storage/database'

/** The stores of the user's log, on which the feature stores depend. */
export interface CoreStores {
  clock: ClockStore
  settings: SettingsStore
  entries: EntryStore
  beverageCategories: CategoryStore<BeverageCategory>
  foodCategories: CategoryStore<FoodCategory>
}

export interface StoreDependencies extends CoreStores {
  services: Services
  database: Database
}
