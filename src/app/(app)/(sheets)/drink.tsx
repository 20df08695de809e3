import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { DrinkSheet } from '@/components/logging/drink-sheet'
import { useEditedDay } from '@/hooks/use-edited-day'

export default function DrinkRoute(): ReactElement {
  const { id, categoryId, focus } = useLocalSearchParams<{ id?: string, categoryId?: string, focus?: string }>()
  const day = useEditedDay()

  return (
    <DrinkSheet
      storedDrink={day?.drinkEntries.find(drink => drink.id === id)}
      localDate={day?.localDate ?? null}
      categoryId={categoryId}
      isAmountFocused={focus === 'amount'}
    />
  )
}
