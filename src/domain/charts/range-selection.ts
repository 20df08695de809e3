import type { DateRange } from './date-range'
import type { LocalDate } from '@/domain/time/local-date'
import { clamp } from '@/domain/numbers/arithmetic'
import { addDays, countDaysBetween, MIN_LOCAL_DATE } from '@/domain/time/local-date'
import { countRangeDays, shiftRange } from './date-range'

const PRESET_DAY_COUNTS = { week: 7, month: 30, year: 365 }

type PresetKind = keyof typeof PRESET_DAY_COUNTS
export type RangeKind = PresetKind | 'custom'

/** A preset is relative to today, so it follows the clock. periodOffset is 0 for the current period and -1 for the one before. */
export type RangeSelection = { kind: PresetKind, periodOffset: number } | { kind: 'custom', range: DateRange }

export const DEFAULT_RANGE_SELECTION: RangeSelection = { kind: 'week', periodOffset: 0 }

export function isRangeLocked(kind: RangeKind, isMember: boolean): boolean {
  return !isMember && (kind === 'year' || kind === 'custom')
}

export function resolveRange(selection: RangeSelection, today: LocalDate): DateRange {
  if (selection.kind === 'custom')
    return selection.range
  const dayCount = PRESET_DAY_COUNTS[selection.kind]
  return shiftRange({ startDate: addDays(today, 1 - dayCount), endDate: today }, selection.periodOffset * dayCount)
}

/** A preset starts at its current period, and a custom range at the dates that are shown. */
export function changeRangeKind(selection: RangeSelection, kind: RangeKind, today: LocalDate): RangeSelection {
  return kind === 'custom' ? { kind, range: resolveRange(selection, today) } : { kind, periodOffset: 0 }
}

/** Returns the previous (-1) or next (1) period, or null when there is none between MIN_LOCAL_DATE and today. */
export function stepSelection(selection: RangeSelection, direction: -1 | 1, today: LocalDate): RangeSelection | null {
  const range = resolveRange(selection, today)
  const minShiftDays = countDaysBetween(range.startDate, MIN_LOCAL_DATE)
  const maxShiftDays = countDaysBetween(range.endDate, today)
  const shiftDays = clamp(direction * countRangeDays(range), minShiftDays, maxShiftDays)
  if (Math.sign(shiftDays) !== direction)
    return null
  return selection.kind === 'custom'
    ? { kind: 'custom', range: shiftRange(range, shiftDays) }
    : { kind: selection.kind, periodOffset: selection.periodOffset + direction }
}

/** Returns the inline error of a custom range, or null when selection is valid. */
export function getRangeError(selection: RangeSelection, today: LocalDate): string | null {
  if (selection.kind !== 'custom')
    return null
  const { startDate, endDate } = selection.range
  if (endDate < startDate)
    return 'End can’t be before start'
  if (endDate > today)
    return 'Choose an end no later than today'
  return startDate < MIN_LOCAL_DATE ? 'Choose a start in 1970 or later' : null
}
