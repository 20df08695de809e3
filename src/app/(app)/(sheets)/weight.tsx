import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { LoadingSheet } from '@/components/weight/loading-sheet'
import { WeightSheet } from '@/components/weight/weight-sheet'
import { useEditedDay } from '@/hooks/use-edited-day'
import { useLatestWeight } from '@/hooks/use-weight'

export default function WeightRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const day = useEditedDay()
  const latestWeight = useLatestWeight()
  const storedEntry = day?.weightEntries.find(weight => weight.id === id)

  if (!storedEntry && latestWeight === undefined)
    return <LoadingSheet title="Add weight" />
  return <WeightSheet storedEntry={storedEntry} localDate={day?.localDate ?? null} />
}
