import type { HeartRateReading, WeightEntry } from './entry-schemas'
import type { History } from './entry-tables'
import { compareTimestamps } from '@/domain/time/timestamp'
import { scanHistory } from './scan-history'

const RECENT_READING_COUNT = 7

export async function findLatestWeight(history: History): Promise<WeightEntry | null> {
  let latestWeight: WeightEntry | null = null
  await scanHistory(history, history.listDates().reverse(), (day) => {
    latestWeight = day.weightEntries[0] ?? null
    return latestWeight === null
  })
  return latestWeight
}

/** Resolves to the latest 7 readings, newest first. */
export async function findRecentReadings(history: History): Promise<HeartRateReading[]> {
  const readings: HeartRateReading[] = []
  await scanHistory(history, history.listDates().reverse(), (day) => {
    readings.push(...day.heartRateReadings)
    return readings.length < RECENT_READING_COUNT
  })
  return readings.sort((first, second) => compareTimestamps(second.at, first.at)).slice(0, RECENT_READING_COUNT)
}
