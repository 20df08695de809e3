import type { ReactElement } from 'react'
import type { Chart } from '@/domain/charts/chart'
import type { ChartScales } from '@/domain/charts/chart-geometry'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/metrics'

/** The space for labels to the right of the drawing area, and below it. */
export const VALUE_LABEL_WIDTH = 44
export const TIME_LABEL_HEIGHT = 26

const TIME_LABEL_WIDTH = 72
const LABEL_LINE_HEIGHT = 16

/** The labels have fixed positions, so they grow only slightly with the text size. The readout above the chart grows fully. */
const LABEL_PROPS = { variant: 'caption', color: 'textSecondary', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const

interface ChartLabelsProps {
  chart: Chart
  scales: ChartScales
}

function DistantReferenceLabel({ chart, scales: { frame } }: ChartLabelsProps): ReactElement | null {
  const styles = useStyles()
  const colors = useColors()
  if (!chart.distantReference)
    return null

  const { label, side } = chart.distantReference
  const Arrow = side === 'above' ? ArrowUp : ArrowDown
  return (
    <View style={[styles.distantReference, side === 'above' ? { top: frame.top - spacing.md } : { top: frame.bottom - spacing.xl }]}>
      <Arrow size={12} color={colors.text} strokeWidth={2.5} />
      <AppText {...LABEL_PROPS} variant="captionStrong" color="text">{label}</AppText>
    </View>
  )
}

export function ChartLabels({ chart, scales }: ChartLabelsProps): ReactElement {
  const styles = useStyles()
  const { valueAxis, timeAxis, referenceLine } = chart
  const { frame, toX, toY } = scales
  const referenceValue = referenceLine?.segments.at(-1)?.value
  const visibleValueTicks = valueAxis.ticks.filter(({ value }) => referenceValue === undefined || Math.abs(toY(value) - toY(referenceValue)) >= LABEL_LINE_HEIGHT)
  const getLabelTop = (value: number): number => toY(value) - LABEL_LINE_HEIGHT / 2

  return (
    <>
      {visibleValueTicks.map(({ value, label }) => (
        <AppText key={value} {...LABEL_PROPS} isTabular style={[styles.valueLabel, { top: getLabelTop(value) }]}>{label}</AppText>
      ))}
      {referenceValue !== undefined && (
        <AppText {...LABEL_PROPS} variant="captionStrong" color="text" style={[styles.valueLabel, { top: getLabelTop(referenceValue) }]}>{referenceLine?.label}</AppText>
      )}
      {timeAxis.ticks.map(({ value, label }) => (
        <AppText key={value} {...LABEL_PROPS} isCentered style={[styles.timeLabel, { top: frame.bottom + spacing.sm, left: toX(value) - TIME_LABEL_WIDTH / 2 }]}>{label}</AppText>
      ))}
      <DistantReferenceLabel chart={chart} scales={scales} />
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  valueLabel: { position: 'absolute', right: 0, fontSize: 11 },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH, fontSize: 11 },
  distantReference: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
}))
