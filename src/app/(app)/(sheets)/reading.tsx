import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { MissingReadingSheet, ReadingSheet } from '@/components/heart-rate/reading-sheet'
import { useEditedDay } from '@/hooks/use-edited-day'

export default function ReadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const storedReading = useEditedDay()?.heartRateReadings.find(reading => reading.id === id)
  return storedReading ? <ReadingSheet storedReading={storedReading} /> : <MissingReadingSheet />
}
