import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { DrinkSheet } from '@/components/logging/drink-sheet'
import { volumeMlSchema } from '@/domain/entries/entry-schemas'
import { useEditedDay } from '@/hooks/use-edited-day'

export default function DrinkRoute(): ReactElement {
  const { id, categoryId, volumeMl, focus } = useLocalSearchParams<{ id?: string, categoryId?: string, volumeMl?: string, focus?: string }>()
  const day = useEditedDay()

  return (
    <DrinkSheet
      storedDrink={day?.drinkEntries.find(drink => drink.id === id)}
      localDate={day?.localDate ?? null}
      categoryId={categoryId}
      presetMl={volumeMlSchema.safeParse(Number(volumeMl)).data}
      isAmountFocused={focus === 'amount'}
    />
  )
}
