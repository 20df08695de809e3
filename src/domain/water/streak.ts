import type { WaterTargets } from './water-target'
import type { Day, History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { sumVolumeMl } from '@/domain/entries/day-totals'
import { scanHistory } from '@/domain/entries/scan-history'
import { countDaysBetween } from '@/domain/time/local-date'
import { getWaterTargetMl, isTargetMet } from './water-target'

function hasMetTarget(day: Day, targets: WaterTargets): boolean {
  return isTargetMet(sumVolumeMl(day), getWaterTargetMl(targets, day.localDate))
}

/** Resolves to the number of consecutive days that met their target, ending on the day before today. */
export async function countStreakBeforeToday(history: History, targets: WaterTargets, today: LocalDate): Promise<number> {
  const pastDates = history.listDates().filter(localDate => localDate < today).reverse()
  let dayCount = 0
  await scanHistory(history, pastDates, (day) => {
    const extendsStreak = countDaysBetween(day.localDate, today) === dayCount + 1 && hasMetTarget(day, targets)
    if (extendsStreak)
      dayCount += 1
    return extendsStreak
  })
  return dayCount
}

/** Today extends the streak once it meets its target, and does not break it before that. */
export function countStreak(streakBeforeToday: number, today: Day, targets: WaterTargets): number {
  return streakBeforeToday + (hasMetTarget(today, targets) ? 1 : 0)
}
