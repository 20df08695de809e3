import type { Category } from '@/domain/categories/category-schemas'
import type { CategoryStore } from '@/stores/category-store'
import { useEffect } from 'react'

/** Calls onCreate when a category is added to store, which happens in the editor above the calling sheet. */
export function useCategoryCreation<Row extends Category>(store: CategoryStore<Row>, onCreate: (category: Row) => void): void {
  useEffect(() => store.subscribe((state, previousState) => {
    const createdCategory = state.categories[previousState.categories.length]
    if (createdCategory)
      onCreate(createdCategory)
  }), [store, onCreate])
}
