import type { ReactElement } from 'react'
import type { EntryTableName, EntryTables } from '@/domain/entries/entry-tables'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { useColors } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/metrics'

/** In display order. Each table keeps its position, so that the dots can be read without color. */
const DOTS: Array<{ table: EntryTableName, color: ColorName, label: string }> = [
  { table: 'drinkEntries', color: 'water', label: 'Water' },
  { table: 'foodEntries', color: 'food', label: 'Food' },
  { table: 'weightEntries', color: 'weight', label: 'Weight' },
  { table: 'heartRateReadings', color: 'heartRate', label: 'Heart' },
  { table: 'dailyMessages', color: 'success', label: 'Message' },
]

const DOT_SIZE = 5

/** A dot for each table that has rows, and a smaller gray placeholder for each that has none. */
export function EntryDots({ tables }: { tables: EntryTables }): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.dots}>
      {DOTS.map(({ table, color }) => tables[table].length > 0
        ? <View key={table} style={[styles.dot, { backgroundColor: colors[color] }]} />
        : <View key={table} style={[styles.dot, styles.placeholder, { backgroundColor: colors.textDisabled }]} />)}
    </View>
  )
}

/** Hidden from screen readers, because each day's label names its entries. */
export function EntryDotLegend(): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.legend}>
      {DOTS.map(({ table, color, label }) => (
        <View key={table} style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="textSecondary">{label}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  placeholder: { opacity: 0.7, transform: [{ scale: 0.4 }] },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
})
