import type { ReactElement, ReactNode } from 'react'
import type { Chart } from '@/domain/charts/chart'
import type { ChartScales } from '@/domain/charts/chart-geometry'
import type { Metric } from '@/domain/charts/metric'
import { Canvas, DashPathEffect, Group, Line, vec } from '@shopify/react-native-skia'
import { memo, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity } from '@/theme/colors'
import { ChartMarks } from './chart-marks'
import { METRIC_STYLES } from './metric-styles'

const ENTRANCE_DURATION_MS = 380

/** Fades children in on mount; with baselineY they also grow from it. Reanimated skips the animation under Reduce Motion. */
function Entrance({ baselineY, children }: { baselineY?: number, children: ReactNode }): ReactElement {
  const progress = useSharedValue(0)
  const transform = useDerivedValue(() => [{ scaleY: baselineY === undefined ? 1 : progress.get() }])

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }))
  }, [progress])

  return <Group opacity={progress} origin={vec(0, baselineY ?? 0)} transform={transform}>{children}</Group>
}

interface ChartCanvasProps {
  chart: Chart
  scales: ChartScales
  metric: Metric
}

/** Memoized, so that moving the selection redraws nothing in Skia. */
export const ChartCanvas = memo(({ chart, scales, metric }: ChartCanvasProps): ReactElement => {
  const colors = useColors()
  const { color, barTopColor } = METRIC_STYLES[metric]
  const { frame, toX, toY } = scales

  return (
    <Canvas style={styles.canvas}>
      {chart.valueAxis.ticks.map(({ value }) => (
        <Line key={value} p1={vec(frame.left, toY(value))} p2={vec(frame.right, toY(value))} color={applyOpacity(colors.textSecondary, 0.18)} strokeWidth={1} />
      ))}
      <Entrance key={`${metric}/${chart.timeAxis.domain.join()}`} baselineY={chart.kind === 'bars' ? frame.bottom : undefined}>
        <ChartMarks chart={chart} scales={scales} color={colors[color]} barTopColor={barTopColor && colors[barTopColor]} />
      </Entrance>
      {chart.referenceLine?.segments.map(({ startTime, endTime, value }) => (
        <Line key={startTime} p1={vec(toX(startTime), toY(value))} p2={vec(toX(endTime), toY(value))} color={applyOpacity(colors.text, 0.65)} strokeWidth={1.25}>
          <DashPathEffect intervals={[4, 4]} />
        </Line>
      ))}
    </Canvas>
  )
})

const styles = StyleSheet.create({
  canvas: { flex: 1 },
})
