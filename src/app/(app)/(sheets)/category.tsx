import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { DrinkCategorySheet } from '@/components/categories/drink-category-sheet'
import { FoodCategorySheet } from '@/components/categories/food-category-sheet'

export default function CategoryRoute(): ReactElement {
  const { kind, id } = useLocalSearchParams<{ kind?: string, id?: string }>()
  return kind === 'food' ? <FoodCategorySheet id={id} /> : <DrinkCategorySheet id={id} />
}
