import type { ReactElement } from 'react'
import type { Pagination } from './page-swiper'
import type { CalendarMonth } from '@/domain/calendar/calendar-month'
import type { CalendarNavigation } from '@/hooks/use-calendar-navigation'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { addMonths, getFirstDate, getYear, MIN_MONTH } from '@/domain/calendar/month'
import { useFormatter } from '@/hooks/use-app-context'
import { useIsCompact } from '@/hooks/use-is-compact'
import { spacing } from '@/theme/metrics'
import { CalendarHeader } from './calendar-header'
import { EntryDotLegend } from './entry-dots'
import { MonthGrid } from './month-grid'
import { MonthPicker } from './month-picker'
import { PageSwiper } from './page-swiper'

interface CalendarCardProps {
  calendarMonth: CalendarMonth
  navigation: CalendarNavigation
}

/** The days of a month or, while the picker is open, the months of a year. */
export function CalendarCard({ calendarMonth, navigation }: CalendarCardProps): ReactElement {
  const { month, currentMonth, pickerYear, selectMonth, setPickerYear } = navigation
  const formatter = useFormatter()
  const monthTitle = formatter.formatDate(getFirstDate(month), useIsCompact() ? 'monthYearShort' : 'monthYear')
  const isPickerOpen = pickerYear !== null

  const pagination: Pagination = isPickerOpen
    ? { pageKey: String(pickerYear), hasPrevious: pickerYear > getYear(MIN_MONTH), hasNext: pickerYear < getYear(currentMonth), onStep: step => setPickerYear(pickerYear + step) }
    : { pageKey: month, hasPrevious: month > MIN_MONTH, hasNext: month < currentMonth, onStep: step => selectMonth(addMonths(month, step)) }

  return (
    <Card style={styles.card}>
      <CalendarHeader
        title={isPickerOpen ? String(pickerYear) : monthTitle}
        isPickerOpen={isPickerOpen}
        pagination={pagination}
        onTogglePicker={() => setPickerYear(isPickerOpen ? null : getYear(month))}
      />
      <PageSwiper {...pagination}>
        {isPickerOpen
          ? <MonthPicker year={pickerYear} selectedMonth={month} maxMonth={currentMonth} onSelect={selectMonth} />
          : <MonthGrid calendarMonth={calendarMonth} />}
      </PageSwiper>
      {!isPickerOpen && <EntryDotLegend />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
})
