import type { LocalDate } from '@/domain/time/local-date'

export function MessageCard(_props: { localDate: LocalDate }): null {
  return null
}
