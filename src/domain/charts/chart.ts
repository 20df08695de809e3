import type { DateRange } from './date-range'
import type { DaySummary } from './day-summaries'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import type { Settings } from '@/domain/settings/settings'
import type { Sample } from '@/domain/weight/weight-trend'

// Values are in the user's unit. Times are epoch days, or minutes in the chart of a single day.

export interface Axis {
  domain: [number, number]
  ticks: Array<{ value: number, label: string }>
}

export interface TimeSpan {
  startTime: number
  endTime: number
}

/** The text above a chart, for the whole period or for the selected point. */
export interface Readout {
  caption: string
  quantity: Quantity
  detail: string
}

export interface ChartPoint extends TimeSpan {
  value: number
  /** The lowest and highest value, when value is their average. */
  extent?: [number, number]
  isDimmed?: boolean
  /** The dates that the point covers. */
  range?: DateRange
  /** Formats on demand, because most points are never selected. */
  getReadout: () => Readout
}

/** A dashed line at a target, with one segment for each value that the target has had. */
export interface ReferenceLine {
  label: string
  segments: Array<TimeSpan & { value: number }>
}

export interface Chart {
  kind: 'bars' | 'trend' | 'extents' | 'cumulative'
  timeAxis: Axis
  valueAxis: Axis
  /** At least one, in time order. */
  points: ChartPoint[]
  /** The parts of the line, which has a gap between each and the next. */
  lineParts?: Sample[][]
  referenceLine?: ReferenceLine
  /** Replaces referenceLine when its value lies far outside valueAxis. */
  distantReference?: { label: string, side: 'above' | 'below' }
  headline: Readout
}

export interface SummaryFigure {
  label: string
  /** null when the period has too little data for it. */
  quantity: Quantity | null
}

export interface PeriodChart extends Chart {
  figures: SummaryFigure[]
}

/** One share of a period's entries: a drink category, a meal or a heart-rate context. */
export interface BreakdownRow<Key extends string> {
  /** Selects the row's icon. */
  iconKey: Key
  title: string
  subtitle: string
  quantity: Quantity
}

export interface PeriodChartInput {
  range: DateRange
  /** In ascending date order and within range. */
  days: readonly DaySummary[]
  settings: Settings
  firstWeekday: number
  formatter: Formatter
}
