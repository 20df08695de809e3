import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import type { Chart } from '@/domain/charts/chart'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { useColors } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/metrics'
import { EXTENT_OPACITY, FAINT_DOT_OPACITY } from './chart-marks'

const LEGENDS: Partial<Record<Chart['kind'], Array<{ label: string, symbol: ViewStyle }>>> = {
  trend: [
    { label: 'Weight', symbol: { width: 7, height: 7, opacity: FAINT_DOT_OPACITY } },
    { label: 'Trend', symbol: { width: 12, height: 2.5 } },
  ],
  extents: [
    { label: 'Average', symbol: { width: 7, height: 7 } },
    { label: 'Low to high', symbol: { width: 7, height: 13, opacity: EXTENT_OPACITY } },
  ],
}

/** Names the marks of a chart that has two kinds of them. */
export function ChartLegend({ kind, color }: { kind: Chart['kind'], color: ColorName }): ReactElement {
  const backgroundColor = useColors()[color]
  return (
    <View aria-hidden>
      {LEGENDS[kind]?.map(({ label, symbol }) => (
        <View key={label} style={styles.item}>
          <View style={styles.symbolFrame}>
            <View style={[styles.symbol, symbol, { backgroundColor }]} />
          </View>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>{label}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  symbolFrame: { width: spacing.md, alignItems: 'center' },
  symbol: { borderRadius: radius.pill },
})
