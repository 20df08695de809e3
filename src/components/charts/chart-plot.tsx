import type { ReactElement } from 'react'
import type { AccessibilityActionEvent } from 'react-native'
import type { Chart, ChartPoint } from '@/domain/charts/chart'
import type { Metric } from '@/domain/charts/metric'
import type { PointSelection } from '@/hooks/use-point-selection'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { createChartScales, findNearestPointIndex } from '@/domain/charts/chart-geometry'
import { describeReadout } from '@/domain/charts/chart-text'
import { playHaptic } from '@/hooks/haptics'
import { spacing } from '@/theme/metrics'
import { ChartCanvas } from './chart-canvas'
import { ChartCursor } from './chart-cursor'
import { ChartLabels, TIME_LABEL_HEIGHT, VALUE_LABEL_WIDTH } from './chart-labels'
import { METRIC_STYLES } from './metric-styles'

/** A horizontal movement of this distance starts a drag; a vertical one scrolls the screen instead. */
const DRAG_THRESHOLD = 8

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface ChartPlotProps {
  chart: Chart
  metric: Metric
  /** The spoken name and summary. */
  label: string
  height: number
  selection: PointSelection
}

/** Draws any chart with its axes. A tap, a drag or a screen reader's adjustment selects a point. */
export function ChartPlot({ chart, metric, label, height, selection }: ChartPlotProps): ReactElement {
  const { point, selectPoint } = selection
  const [width, setWidth] = useState(0)
  const scales = useMemo(
    () => createChartScales(chart, { left: 0, right: width - VALUE_LABEL_WIDTH, top: spacing.md, bottom: height - TIME_LABEL_HEIGHT }),
    [chart, width, height],
  )

  const getPointAt = (x: number): ChartPoint | null => chart.points[findNearestPointIndex(chart, scales, x)] ?? null

  function changeSelection(nextPoint: ChartPoint | null): void {
    if (nextPoint === point)
      return
    playHaptic('selection')
    selectPoint(nextPoint)
  }

  /** The first adjustment in either direction selects the latest point. */
  function stepSelection({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const index = point ? chart.points.indexOf(point) + (actionName === 'increment' ? 1 : -1) : chart.points.length - 1
    changeSelection(chart.points[index] ?? point)
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-drag')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => changeSelection(getPointAt(x)))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => changeSelection(getPointAt(x) === point ? null : getPointAt(x)))

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={point ? describeReadout(point.getReadout()) : 'No point selected'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <ChartCanvas chart={chart} scales={scales} metric={metric} />
            <ChartLabels chart={chart} scales={scales} />
            {point && <ChartCursor point={point} scales={scales} color={METRIC_STYLES[metric].color} endsAtValue={chart.kind === 'bars'} />}
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
})
