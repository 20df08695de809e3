import type { Month } from '@/domain/calendar/month'
import { useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { getFirstDate, getMonth } from '@/domain/calendar/month'
import { useFormatter } from './use-app-context'
import { useToday } from './use-clock'

export interface CalendarNavigation {
  month: Month
  currentMonth: Month
  /** The year that the month picker shows; null while it is closed. */
  pickerYear: number | null
  /** Shows month and closes the picker. */
  selectMonth: (month: Month) => void
  setPickerYear: (year: number | null) => void
}

export function useCalendarNavigation(): CalendarNavigation {
  const formatter = useFormatter()
  const currentMonth = getMonth(useToday())
  // null follows the clock into the next month.
  const [pastMonth, setPastMonth] = useState<Month | null>(null)
  const [pickerYear, setPickerYear] = useState<number | null>(null)

  function selectMonth(month: Month): void {
    setPastMonth(month < currentMonth ? month : null)
    setPickerYear(null)
    AccessibilityInfo.announceForAccessibility(formatter.formatDate(getFirstDate(month), 'monthYear'))
  }

  return { month: pastMonth ?? currentMonth, currentMonth, pickerYear, selectMonth, setPickerYear }
}
