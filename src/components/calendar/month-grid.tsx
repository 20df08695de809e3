import type { ReactElement } from 'react'
import type { CalendarMonth } from '@/domain/calendar/calendar-month'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { useFormatter } from '@/hooks/use-app-context'
import { spacing } from '@/theme/metrics'
import { DayCell } from './day-cell'

export function MonthGrid({ calendarMonth }: { calendarMonth: CalendarMonth }): ReactElement {
  const formatter = useFormatter()

  // Cells are keyed by position, so that a change of month reuses their native views.
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {calendarMonth.weekdayDates.map((localDate, columnIndex) => (
          <AppText key={columnIndex} variant="captionStrong" color="textSecondary" isCentered style={styles.column}>
            {formatter.formatDate(localDate, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {calendarMonth.weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) => <View key={columnIndex} style={styles.column}>{day && <DayCell day={day} />}</View>)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
})
