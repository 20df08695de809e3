import type { Category, CategoryKind } from './category-schemas'

/** The names of entries whose categoryId is null. */
export const PLAIN_CATEGORY_NAMES: Record<CategoryKind, string> = { drink: 'Water', food: 'Other food' }

const PLAIN_CATEGORY_ICONS: Record<CategoryKind, string> = { drink: 'glass-water', food: 'utensils' }

export interface CategoryLabel {
  name: string
  icon: string
}

/** Returns the categories that are not deleted, in the user's order. */
export function listActiveCategories<Row extends Category>(categories: readonly Row[]): Row[] {
  return categories.filter(category => category.deletedAt === null).sort((first, second) => first.sortOrder - second.sortOrder)
}

function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase()
}

export function findActiveCategoryByName<Row extends Category>(categories: readonly Row[], name: string): Row | undefined {
  return categories.find(category => category.deletedAt === null && normalizeName(category.name) === normalizeName(name))
}

/** Returns the name and icon that an entry with categoryId shows. */
export function getCategoryLabel(kind: CategoryKind, categories: readonly Category[], categoryId: string | null): CategoryLabel {
  if (categoryId === null)
    return { name: PLAIN_CATEGORY_NAMES[kind], icon: PLAIN_CATEGORY_ICONS[kind] }

  const category = categories.find(candidate => candidate.id === categoryId)
  return category?.deletedAt === null ? category : { name: '(deleted category)', icon: PLAIN_CATEGORY_ICONS[kind] }
}
