import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { FoodSheet } from '@/components/logging/food-sheet'
import { mealSchema } from '@/domain/entries/entry-schemas'
import { useEditedDay } from '@/hooks/use-edited-day'

export default function FoodRoute(): ReactElement {
  const { id, categoryId, meal, focus } = useLocalSearchParams<{ id?: string, categoryId?: string, meal?: string, focus?: string }>()
  const day = useEditedDay()

  return (
    <FoodSheet
      storedFood={day?.foodEntries.find(food => food.id === id)}
      localDate={day?.localDate ?? null}
      categoryId={categoryId}
      meal={mealSchema.safeParse(meal).data}
      isAmountFocused={focus === 'amount'}
    />
  )
}
