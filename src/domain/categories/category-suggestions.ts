import type { CategoryFormValues } from './category-form'
import type { Category, CategoryKind } from './category-schemas'
import { findActiveCategoryByName } from './category-rules'

export type CategorySuggestion = CategoryFormValues<number>

const SUGGESTIONS: Record<CategoryKind, CategorySuggestion[]> = {
  drink: [
    { name: 'Tea', icon: 'leaf', amount: 250 },
    { name: 'Coffee', icon: 'coffee', amount: 150 },
    { name: 'Water', icon: 'glass-water', amount: 500 },
    { name: 'Juice', icon: 'citrus', amount: 200 },
    { name: 'Milk', icon: 'milk', amount: 200 },
    { name: 'Sparkling water', icon: 'droplet', amount: 330 },
    { name: 'Soda', icon: 'cup-soda', amount: 330 },
    { name: 'Sports drink', icon: 'zap', amount: 500 },
  ],
  food: [
    { name: 'Oatmeal', icon: 'wheat', amount: 380 },
    { name: 'Eggs', icon: 'egg-fried', amount: 180 },
    { name: 'Salad', icon: 'salad', amount: 420 },
    { name: 'Sandwich', icon: 'sandwich', amount: 560 },
    { name: 'Soup', icon: 'soup', amount: 240 },
    { name: 'Chicken', icon: 'drumstick', amount: 330 },
    { name: 'Apple', icon: 'apple', amount: 95 },
    { name: 'Banana', icon: 'banana', amount: 105 },
  ],
}

/** Returns the common categories of kind that the user does not have yet. */
export function listCategorySuggestions(kind: CategoryKind, categories: readonly Category[]): CategorySuggestion[] {
  return SUGGESTIONS[kind].filter(suggestion => !findActiveCategoryByName(categories, suggestion.name))
}
