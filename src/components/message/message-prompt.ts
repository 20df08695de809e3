import type { LocalDate } from '@/domain/time/local-date'
import { countDaysBetween } from '@/domain/time/local-date'

export function getMessagePrompt(localDate: LocalDate, today: LocalDate): string {
  const dayName = ['today', 'yesterday'][countDaysBetween(localDate, today)] ?? 'this day'
  return `How did ${dayName} go?`
}
