import type { ReactElement } from 'react'
import type { Month } from '@/domain/calendar/month'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { getFirstDate, listMonthsOfYear } from '@/domain/calendar/month'
import { useFormatter } from '@/hooks/use-app-context'
import { spacing } from '@/theme/metrics'

interface MonthPickerProps {
  year: number
  selectedMonth: Month
  maxMonth: Month
  onSelect: (month: Month) => void
}

export function MonthPicker({ year, selectedMonth, maxMonth, onSelect }: MonthPickerProps): ReactElement {
  const formatter = useFormatter()
  return (
    <View style={styles.grid}>
      {listMonthsOfYear(year).map(month => (
        <Button
          key={month}
          label={formatter.formatDate(getFirstDate(month), 'monthShort')}
          aria-label={formatter.formatDate(getFirstDate(month), 'monthYear')}
          aria-selected={month === selectedMonth}
          variant={month === selectedMonth ? 'primary' : 'secondary'}
          haptic="selection"
          disabled={month > maxMonth}
          onPress={() => onSelect(month)}
          style={styles.month}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
})
