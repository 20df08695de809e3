import type { CalendarDay } from './calendar-month'
import type { Formatter } from '@/domain/format/formatter'
import { sumVolumeMl } from '@/domain/entries/day-totals'
import { toMissedTargetPercent } from '@/domain/water/water-target'

/** Returns the spoken equivalent of a day's ring and dots, such as "water 2,500 ml, target met, food, message". */
export function describeCalendarDay(day: CalendarDay, formatter: Formatter): string {
  if (day.isDamaged)
    return 'couldn’t be read'

  const targetText = day.waterProgress === 1 ? 'target met' : `${toMissedTargetPercent(day.waterProgress)}% of target`
  const parts = [
    day.drinkEntries.length > 0 && `water ${formatter.formatTotalVolume(sumVolumeMl(day)).text}, ${targetText}`,
    day.foodEntries.length > 0 && 'food',
    day.weightEntries.length > 0 && 'weight',
    day.heartRateReadings.length > 0 && 'heart rate',
    day.dailyMessages.length > 0 && 'message',
  ]
  return parts.filter(Boolean).join(', ') || 'nothing logged'
}
