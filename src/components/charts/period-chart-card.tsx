import type { ReactElement } from 'react'
import type { PlaceholderReason } from './chart-placeholder'
import type { Chart } from '@/domain/charts/chart'
import type { Metric } from '@/domain/charts/metric'
import type { RangeSelection } from '@/domain/charts/range-selection'
import type { PointSelection } from '@/hooks/use-point-selection'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { StyleSheet, View } from 'react-native'
import { openDay } from '@/components/calendar/open-day'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { describeAggregation, describeReadout, formatPeriod, joinDetails } from '@/domain/charts/chart-text'
import { METRIC_LABELS } from '@/domain/charts/metric'
import { resolveRange } from '@/domain/charts/range-selection'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { useIsCompact } from '@/hooks/use-is-compact'
import { usePointSelection } from '@/hooks/use-point-selection'
import { sizes, spacing } from '@/theme/metrics'
import { ChartLegend } from './chart-legend'
import { ChartPlaceholder } from './chart-placeholder'
import { ChartPlot } from './chart-plot'
import { ChartReadout } from './chart-readout'
import { METRIC_STYLES } from './metric-styles'
import { PeriodStepper } from './period-stepper'
import { RangePicker } from './range-picker'

const PLOT_HEIGHT = 236

/** The readout and the plot together. Every state has this height, so that the range picker stays under the finger. */
const BODY_MIN_HEIGHT = PLOT_HEIGHT + 60

interface RangeProps {
  metric: Metric
  rangeSelection: RangeSelection
  onRangeChange: (selection: RangeSelection) => void
}

function PeriodChartBody({ chart, pointSelection, metric, rangeSelection, onRangeChange }: RangeProps & { chart: Chart, pointSelection: PointSelection }): ReactElement {
  const formatter = useFormatter()
  const today = useToday()
  const range = resolveRange(rangeSelection, today)
  const headline = { ...chart.headline, detail: joinDetails(chart.headline.detail, describeAggregation(range)) }
  const pointRange = pointSelection.point?.range

  return (
    <>
      <ChartReadout readout={pointSelection.point?.getReadout() ?? headline}>
        {pointRange && (pointRange.startDate === pointRange.endDate
          ? <Chip label="Open day" icon={CalendarDays} onPress={() => openDay(pointRange.startDate)} />
          : <Chip label="Zoom in" icon={ZoomIn} onPress={() => onRangeChange({ kind: 'custom', range: pointRange })} />)}
        {!pointRange && <ChartLegend kind={chart.kind} color={METRIC_STYLES[metric].color} />}
      </ChartReadout>
      <ChartPlot
        chart={chart}
        metric={metric}
        label={`${METRIC_LABELS[metric]} chart, ${formatPeriod(range, today, formatter)}. ${describeReadout(headline)}`}
        height={PLOT_HEIGHT}
        selection={pointSelection}
      />
    </>
  )
}

interface PeriodChartCardProps extends RangeProps {
  chart: Chart | null
  /** Applies while chart is null. */
  placeholderReason: PlaceholderReason
}

/** The selected point is state of this card, so a drag re-renders nothing that computes data. */
export function PeriodChartCard({ chart, placeholderReason, ...rangeProps }: PeriodChartCardProps): ReactElement {
  const { metric, rangeSelection, onRangeChange } = rangeProps
  const isCompact = useIsCompact()
  const pointSelection = usePointSelection(chart)
  const caption = (pointSelection.point?.getReadout() ?? chart?.headline)?.caption
  const canStep = placeholderReason !== 'locked' && placeholderReason !== 'invalidRange'

  return (
    <Card style={styles.card}>
      <View style={isCompact ? styles.compactHeader : styles.header}>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.caption}>{caption}</AppText>
        {canStep && <PeriodStepper selection={rangeSelection} onChange={onRangeChange} />}
      </View>
      <View style={[styles.body, !chart && styles.placeholder]}>
        {chart
          ? <PeriodChartBody chart={chart} pointSelection={pointSelection} {...rangeProps} />
          : <ChartPlaceholder reason={placeholderReason} metric={metric} />}
      </View>
      <RangePicker selection={rangeSelection} onChange={onRangeChange} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm, minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  compactHeader: { flexDirection: 'column-reverse', justifyContent: 'flex-end', minHeight: sizes.touchTarget + spacing.xl },
  caption: { flexShrink: 1 },
  body: { minHeight: BODY_MIN_HEIGHT, justifyContent: 'space-between', pointerEvents: 'box-none' },
  placeholder: { justifyContent: 'center' },
})
