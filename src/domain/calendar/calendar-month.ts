import type { Month } from './month'
import type { DailyMessage } from '@/domain/entries/entry-schemas'
import type { Day, History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { WaterTargets } from '@/domain/water/water-target'
import { sumVolumeMl } from '@/domain/entries/day-totals'
import { calculateWaterProgress, getWaterTargetMl } from '@/domain/water/water-target'
import { getMonth, listWeeks } from './month'

export interface CalendarDay extends Day {
  /** A ratio in [0, 1] of the target that applied on localDate. */
  waterProgress: number
}

export interface CalendarMonth {
  /** One date for each column, from which to format its weekday. */
  weekdayDates: LocalDate[]
  /** Rows of 7 cells; null is a cell outside the month. */
  weeks: Array<Array<CalendarDay | null>>
  /** Newest first. */
  messages: DailyMessage[]
}

/** Reads only the dates of month, so the cost does not depend on the length of history. */
export function readCalendarMonth(history: History, targets: WaterTargets, month: Month, firstWeekday: number): CalendarMonth {
  function readCalendarDay(localDate: LocalDate): CalendarDay {
    const day = history.readDay(localDate)
    return { ...day, waterProgress: calculateWaterProgress(sumVolumeMl(day), getWaterTargetMl(targets, localDate)) }
  }

  const dateRows = listWeeks(month, firstWeekday)
  const weeks = dateRows.map(dates => dates.map(localDate => getMonth(localDate) === month ? readCalendarDay(localDate) : null))
  return { weekdayDates: dateRows[0] ?? [], weeks, messages: weeks.flat().flatMap(day => day?.dailyMessages ?? []).reverse() }
}
