import type { Axis, ChartPoint, TimeSpan } from './chart'
import type { DateRange } from './date-range'
import type { Formatter } from '@/domain/format/formatter'
import type { LocalDate } from '@/domain/time/local-date'
import type { Sample } from '@/domain/weight/weight-trend'
import { scaleLinear, scaleUtc } from 'd3-scale'
import { daysInWeek, millisecondsInDay } from 'date-fns/constants'
import { fromEpochDay, listDatesInRange, toEpochDay } from '@/domain/time/local-date'
import { countRangeDays } from './date-range'

const VALUE_TICK_COUNT = 4
const MAX_DATE_TICK_COUNT = 4

/** A label is centered on its tick, so one within this fraction of the axis from its start would be cut off. */
const DATE_TICK_MARGIN_RATIO = 0.07

interface ValueAxisOptions {
  /** The values that the axis must contain; at least one. */
  values: number[]
  /** Keeps identical or nearly identical values from filling the whole height. */
  minSpan: number
  /** The least distance from values to either end. */
  margin?: number
  formatTick: (value: number) => string
}

/** Returns an axis that starts and ends on round ticks, and never goes below 0. */
export function createValueAxis({ values, minSpan, margin = 0, formatTick }: ValueAxisOptions): Axis {
  const [min, max] = [Math.min(...values), Math.max(...values)]
  const padding = Math.max(margin, (minSpan - (max - min)) / 2)
  const start = Math.max(0, min - padding)
  const scale = scaleLinear().domain([start, Math.max(max + margin, start + minSpan)]).nice(VALUE_TICK_COUNT)
  return {
    domain: scale.domain() as [number, number],
    ticks: scale.ticks(VALUE_TICK_COUNT).map(value => ({ value, label: formatTick(value) })),
  }
}

export function toTimeSpan({ startDate, endDate }: DateRange): TimeSpan {
  return { startTime: toEpochDay(startDate), endTime: toEpochDay(endDate) + 1 }
}

export function getMidTime({ startTime, endTime }: TimeSpan): number {
  return (startTime + endTime) / 2
}

export function toSample(point: ChartPoint): Sample {
  return { time: getMidTime(point), value: point.value }
}

function listRoundDates({ startTime, endTime }: TimeSpan): LocalDate[] {
  const firstTime = startTime + (endTime - startTime) * DATE_TICK_MARGIN_RATIO
  const dates = scaleUtc().domain([firstTime * millisecondsInDay, (endTime - 1) * millisecondsInDay]).ticks(MAX_DATE_TICK_COUNT)
  // d3 treats the count as a hint and can return more.
  const stride = Math.ceil(dates.length / MAX_DATE_TICK_COUNT)
  return dates.filter((_, index) => index % stride === 0).map(date => fromEpochDay(date.getTime() / millisecondsInDay))
}

/** Returns the shortest format that tells tickDates apart. Among month names, January shows its year. */
function chooseDateFormat(tickDates: LocalDate[], formatter: Formatter): (localDate: LocalDate) => string {
  const startsYear = (localDate: LocalDate): boolean => localDate.endsWith('-01-01')
  if (tickDates.length < 2 || !tickDates.every(localDate => localDate.endsWith('-01')))
    return localDate => formatter.formatDate(localDate, 'monthDay')
  const months = tickDates.filter(localDate => !startsYear(localDate)).map(localDate => localDate.slice(5, 7))
  if (tickDates.some(startsYear) && new Set(months).size === months.length)
    return localDate => startsYear(localDate) ? localDate.slice(0, 4) : formatter.formatDate(localDate, 'monthShort')
  return localDate => formatter.formatDate(localDate, 'monthYearShort')
}

/** Returns an axis in epoch days, on which every date has the same width and its tick at its center. */
export function createDateAxis(range: DateRange, formatter: Formatter): Axis {
  const span = toTimeSpan(range)
  const showsWeekdays = countRangeDays(range) <= daysInWeek
  const tickDates = showsWeekdays ? listDatesInRange(range.startDate, range.endDate) : listRoundDates(span)
  const formatTick = showsWeekdays ? (localDate: LocalDate) => formatter.formatDate(localDate, 'weekdayShort') : chooseDateFormat(tickDates, formatter)
  return {
    domain: [span.startTime, span.endTime],
    ticks: tickDates.map(localDate => ({ value: toEpochDay(localDate) + 0.5, label: formatTick(localDate) })),
  }
}
