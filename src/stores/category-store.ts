import type { StoreApi } from 'zustand/vanilla'
import type { ClockStore } from './clock-store'
import type { Category } from '@/domain/categories/category-schemas'
import type { Database } from '@/storage/database'
import type { ValueDefinition } from '@/storage/value-store'
import { createStore } from 'zustand/vanilla'

export type CategoryFields<Row extends Category> = Omit<Row, 'id' | 'sortOrder' | 'deletedAt'>

/** Every action writes to storage first. When it throws, storage and store are unchanged. */
export interface CategoryState<Row extends Category> {
  /** Includes deleted categories, which past entries still reference. */
  categories: Row[]
  createCategory: (fields: CategoryFields<Row>) => Row
  updateCategory: (id: string, fields: CategoryFields<Row>) => void
  reorderCategories: (orderedIds: string[]) => void
  deleteCategory: (id: string) => void
  undeleteCategory: (id: string) => void
}

export type CategoryStore<Row extends Category> = StoreApi<CategoryState<Row>>

interface Dependencies {
  database: Database
  clock: ClockStore
  createId: () => string
}

export function createCategoryStore<Row extends Category>(definition: ValueDefinition<Row[]>, { database, clock, createId }: Dependencies): CategoryStore<Row> {
  const store = createStore<CategoryState<Row>>((set, get) => {
    function saveCategories(categories: Row[]): void {
      database.write(definition, categories)
      set({ categories })
    }

    function patchCategory(id: string, changes: CategoryFields<Row> | Pick<Category, 'deletedAt'>): void {
      saveCategories(get().categories.map(category => category.id === id ? { ...category, ...changes } : category))
    }

    return {
      categories: database.read(definition),

      createCategory(fields) {
        const { categories } = get()
        const sortOrder = Math.max(-1, ...categories.map(category => category.sortOrder)) + 1
        const category = { ...fields, id: createId(), sortOrder, deletedAt: null } as Row
        saveCategories([...categories, category])
        return category
      },

      reorderCategories(orderedIds) {
        saveCategories(get().categories.map(category =>
          orderedIds.includes(category.id) ? { ...category, sortOrder: orderedIds.indexOf(category.id) } : category))
      },

      updateCategory: patchCategory,
      deleteCategory: id => patchCategory(id, { deletedAt: clock.getState().readNow().timestamp }),
      undeleteCategory: id => patchCategory(id, { deletedAt: null }),
    }
  })
  database.subscribeToReplacement(() => store.setState({ categories: database.read(definition) }))
  return store
}
