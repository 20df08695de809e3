import type { LocalDate } from '@/domain/time/local-date'

export function DayWaterChart(_props: { localDate: LocalDate }): null {
  return null
}
