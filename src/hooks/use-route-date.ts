import type { LocalDate } from '@/domain/time/local-date'
import { useLocalSearchParams } from 'expo-router'
import { localDateSchema } from '@/domain/time/local-date'

/** Returns the route's `date` parameter, or null when it is absent or, as a deep link allows, not a date. */
export function useRouteDate(): LocalDate | null {
  return localDateSchema.safeParse(useLocalSearchParams().date).data ?? null
}
