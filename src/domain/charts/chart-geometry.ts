import type { ScaleLinear } from 'd3-scale'
import type { Chart, TimeSpan } from './chart'
import type { Sample } from '@/domain/weight/weight-trend'
import { scaleLinear } from 'd3-scale'
import { area, curveMonotoneX, curveStepAfter } from 'd3-shape'
import { clamp } from '@/domain/numbers/arithmetic'
import { getMidTime } from './axes'

const BAR_WIDTH_RATIO = 0.7
const MIN_BAR_WIDTH = 1
const MAX_BAR_WIDTH = 36

/** The edges of the drawing area, in points. */
export interface ChartFrame {
  left: number
  right: number
  top: number
  bottom: number
}

export interface ChartScales {
  frame: ChartFrame
  toX: ScaleLinear<number, number>
  toY: ScaleLinear<number, number>
}

export function createChartScales({ timeAxis, valueAxis }: Chart, frame: ChartFrame): ChartScales {
  return {
    frame,
    toX: scaleLinear(timeAxis.domain, [frame.left, frame.right]),
    toY: scaleLinear(valueAxis.domain, [frame.bottom, frame.top]),
  }
}

export function getCenterX(span: TimeSpan, { toX }: ChartScales): number {
  return toX(getMidTime(span))
}

export function getBarWidth({ startTime, endTime }: TimeSpan, { toX }: ChartScales): number {
  return clamp((toX(endTime) - toX(startTime)) * BAR_WIDTH_RATIO, MIN_BAR_WIDTH, MAX_BAR_WIDTH)
}

/** Returns the index of the point whose center is closest to x, so that a touch on a gap selects its nearest neighbor. */
export function findNearestPointIndex({ points }: Chart, scales: ChartScales, x: number): number {
  const distances = points.map(point => Math.abs(getCenterX(point, scales) - x))
  return distances.indexOf(Math.min(...distances))
}

/** Returns the SVG path data of the chart's line and of the area below it, or null when no part has two samples to join. */
export function createLinePaths({ kind, lineParts = [] }: Chart, { frame, toX, toY }: ChartScales): { linePath: string, areaPath: string } | null {
  const drawnParts = lineParts.filter(part => part.length > 1)
  if (drawnParts.length === 0)
    return null
  const shape = area<Sample>(sample => toX(sample.time), frame.bottom, sample => toY(sample.value))
    .curve(kind === 'cumulative' ? curveStepAfter : curveMonotoneX)
  const topEdge = shape.lineY1()
  return { linePath: drawnParts.map(part => topEdge(part)).join(''), areaPath: drawnParts.map(part => shape(part)).join('') }
}
