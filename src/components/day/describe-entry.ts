import type { LucideIcon } from 'lucide-react-native'
import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import type { TimedEntry } from '@/domain/entries/timeline'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import type { ColorName } from '@/theme/colors'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Weight from 'lucide-react-native/icons/weight'
import { getCategoryIcon } from '@/components/categories/category-icons'
import { getCategoryLabel } from '@/domain/categories/category-rules'
import { HEART_RATE_CONTEXT_LABELS, MEAL_LABELS } from '@/domain/entries/labels'
import { formatBpm } from '@/domain/heart-rate/readings'

interface EntryDescription {
  icon: LucideIcon
  color: ColorName
  title: string
  details: Array<string | null>
  quantity: Quantity | null
  editorPath: '/drink' | '/food' | '/weight' | '/reading'
}

interface DescriptionContext {
  formatter: Formatter
  beverageCategories: BeverageCategory[]
  foodCategories: FoodCategory[]
}

export function describeEntry({ table, row }: TimedEntry, { formatter, beverageCategories, foodCategories }: DescriptionContext): EntryDescription {
  switch (table) {
    case 'drinkEntries': {
      const { name, icon } = getCategoryLabel('drink', beverageCategories, row.categoryId)
      return { icon: getCategoryIcon('drink', icon), color: 'water', title: name, details: [row.note], quantity: formatter.formatVolume(row.volumeMl), editorPath: '/drink' }
    }
    case 'foodEntries': {
      const { name, icon } = getCategoryLabel('food', foodCategories, row.categoryId)
      const quantity = row.kcal === null ? null : formatter.formatKcal(row.kcal)
      return { icon: getCategoryIcon('food', icon), color: 'food', title: name, details: [MEAL_LABELS[row.meal], row.portion, row.note], quantity, editorPath: '/food' }
    }
    case 'weightEntries':
      return { icon: Weight, color: 'weight', title: 'Weight', details: [], quantity: formatter.formatWeight(row.kg), editorPath: '/weight' }
    case 'heartRateReadings':
      return { icon: HeartPulse, color: 'heartRate', title: 'Heart rate', details: [HEART_RATE_CONTEXT_LABELS[row.context]], quantity: formatBpm(row.bpm), editorPath: '/reading' }
  }
}
