import type { ReactElement } from 'react'
import type { Chart, ChartPoint } from '@/domain/charts/chart'
import type { ChartScales } from '@/domain/charts/chart-geometry'
import { Circle, Group, LinearGradient, Path, RoundedRect, vec } from '@shopify/react-native-skia'
import { createLinePaths, getBarWidth, getCenterX } from '@/domain/charts/chart-geometry'
import { clamp } from '@/domain/numbers/arithmetic'
import { applyOpacity } from '@/theme/colors'

const MIN_BAR_HEIGHT = 3
const MAX_BAR_RADIUS = 9
const MAX_EXTENT_WIDTH = 14
const MIN_DOT_RADIUS = 1.5
const MAX_DOT_RADIUS = 4
const DIMMED_OPACITY = 0.42
export const EXTENT_OPACITY = 0.26
export const FAINT_DOT_OPACITY = 0.5

/** React context does not reach into a Skia canvas, so the colors arrive as props. */
export interface MarksProps {
  chart: Chart
  scales: ChartScales
  color: string
  /** Without it, a bar fades toward its base. */
  barTopColor?: string
}

function BarMarks({ chart, scales, color, barTopColor }: MarksProps): ReactElement[] {
  const { bottom } = scales.frame
  return chart.points.map((point) => {
    const width = getBarWidth(point, scales)
    const top = Math.min(scales.toY(point.value), bottom - MIN_BAR_HEIGHT)
    return (
      <RoundedRect
        key={point.startTime}
        x={getCenterX(point, scales) - width / 2}
        y={top}
        width={width}
        height={bottom - top}
        r={Math.min(width / 2, MAX_BAR_RADIUS)}
        opacity={point.isDimmed ? DIMMED_OPACITY : 1}
      >
        <LinearGradient start={vec(0, top)} end={vec(0, bottom)} colors={barTopColor ? [barTopColor, color] : [color, applyOpacity(color, 0.55)]} />
      </RoundedRect>
    )
  })
}

/** A capsule from the lowest to the highest value of each point, and a line through the averages. */
function ExtentMarks({ chart, scales, color }: MarksProps): ReactElement {
  const paths = createLinePaths(chart, scales)

  return (
    <>
      {chart.points.map((point) => {
        const [min, max] = point.extent ?? [point.value, point.value]
        const centerX = getCenterX(point, scales)
        const width = Math.min(getBarWidth(point, scales), MAX_EXTENT_WIDTH)
        const top = scales.toY(max) - width / 2
        return (
          <Group key={point.startTime}>
            <RoundedRect x={centerX - width / 2} y={top} width={width} height={scales.toY(min) + width / 2 - top} r={width / 2} color={color} opacity={EXTENT_OPACITY} />
            <Circle cx={centerX} cy={scales.toY(point.value)} r={Math.min(width / 2, MAX_DOT_RADIUS)} color={color} />
          </Group>
        )
      })}
      {paths && <Path path={paths.linePath} style="stroke" strokeWidth={1.5} strokeJoin="round" color={color} />}
    </>
  )
}

function LineMarks({ chart, scales, color }: MarksProps): ReactElement {
  const paths = createLinePaths(chart, scales)
  const hasFaintDots = chart.kind === 'trend' && chart.points.length > 2
  const getDotRadius = (point: ChartPoint): number => hasFaintDots ? clamp(getBarWidth(point, scales) / 2, MIN_DOT_RADIUS, MAX_DOT_RADIUS) : MAX_DOT_RADIUS

  return (
    <>
      {paths && (
        <>
          <Path path={paths.areaPath}>
            <LinearGradient start={vec(0, scales.frame.top)} end={vec(0, scales.frame.bottom)} colors={[applyOpacity(color, 0.26), applyOpacity(color, 0.02)]} />
          </Path>
          <Path path={paths.linePath} style="stroke" strokeWidth={2.5} strokeCap="round" strokeJoin="round" color={color} />
        </>
      )}
      {chart.points.map(point => (
        <Circle key={point.startTime} cx={getCenterX(point, scales)} cy={scales.toY(point.value)} r={getDotRadius(point)} color={color} opacity={hasFaintDots ? FAINT_DOT_OPACITY : 1} />
      ))}
    </>
  )
}

const MARKS_BY_KIND = { bars: BarMarks, extents: ExtentMarks, trend: LineMarks, cumulative: LineMarks }

export function ChartMarks(props: MarksProps): ReactElement {
  const Marks = MARKS_BY_KIND[props.chart.kind]
  return <Marks {...props} />
}
