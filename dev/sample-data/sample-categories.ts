import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import { createSequentialId } from '../id-generator.fake'

export interface SampleCategories {
  beverageCategories: BeverageCategory[]
  foodCategories: FoodCategory[]
}

const BEVERAGES = [
  { name: 'Water', longName: 'Sparkling mineral water, lemon', icon: 'glass-water', defaultMl: 500 },
  { name: 'Tea', longName: 'Jasmine green tea with honey 🍯', icon: 'leaf', defaultMl: 250 },
  { name: 'Coffee', longName: 'Milchkaffeespezialitätenbecher', icon: 'coffee', defaultMl: 150 },
  { name: 'Juice', longName: 'Freshly pressed orange juice', icon: 'citrus', defaultMl: 200 },
  { name: 'Milk', longName: 'Unsweetened barista oat milk', icon: 'milk', defaultMl: 200 },
]

const FOODS = [
  { name: 'Oatmeal', longName: 'Overnight oats with blueberry', icon: 'wheat', defaultKcal: 380 },
  { name: 'Salad', longName: 'Roasted vegetable quinoa salad', icon: 'salad', defaultKcal: 420 },
  { name: 'Sandwich', longName: 'Wholegrain chicken sandwich', icon: 'sandwich', defaultKcal: 560 },
  { name: 'Apple', longName: 'Apple slices and peanut butter', icon: 'apple', defaultKcal: 95 },
  { name: 'Soup', longName: 'Spiced red lentil coconut soup', icon: 'soup', defaultKcal: 240 },
]

export function createSampleCategories(hasLongNames: boolean): SampleCategories {
  function createCategory<Sample extends { name: string, longName: string }>({ longName, ...sample }: Sample, sortOrder: number): Omit<Sample, 'longName'> & Pick<FoodCategory, 'id' | 'sortOrder' | 'deletedAt'> {
    return { ...sample, ...(hasLongNames && { name: longName }), id: createSequentialId(), sortOrder, deletedAt: null }
  }

  return { beverageCategories: BEVERAGES.map(createCategory), foodCategories: FOODS.map(createCategory) }
}
