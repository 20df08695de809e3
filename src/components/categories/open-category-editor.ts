import type { CategoryKind } from '@/domain/categories/category-schemas'
import { router } from 'expo-router'

/** Without id, the editor creates a category. */
export function openCategoryEditor(kind: CategoryKind, id?: string): void {
  router.navigate({ pathname: '/category', params: { kind, id } })
}
