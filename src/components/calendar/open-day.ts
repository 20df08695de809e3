import type { LocalDate } from '@/domain/time/local-date'
import { router } from 'expo-router'

export function openDay(localDate: LocalDate): void {
  router.navigate({ pathname: '/day/[date]', params: { date: localDate } })
}
