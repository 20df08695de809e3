import type { BreakdownRow, ChartPoint, PeriodChart, PeriodChartInput } from './chart'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import { heartRateReadingSchema } from '@/domain/entries/entry-schemas'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'
import { formatBpm } from '@/domain/heart-rate/readings'
import { createDateAxis, createValueAxis, toSample } from './axes'
import { createUnitlessQuantity, joinDetails } from './chart-text'
import { averageBy, createPeriodPoints, findExtentBy } from './period-points'

const AXIS_LIMITS_BPM = { minSpan: 20, margin: 1 }

export type ContextFilter = HeartRateReading['context'] | 'all'

const getBpm = (reading: HeartRateReading): number => reading.bpm

function filterReadings(readings: HeartRateReading[], filter: ContextFilter): HeartRateReading[] {
  return filter === 'all' ? readings : readings.filter(reading => reading.context === filter)
}

function formatAverageBpm(readings: HeartRateReading[]): Quantity {
  return formatBpm(Math.round(averageBy(readings, getBpm)))
}

function describeReadings(readings: HeartRateReading[], formatter: Formatter): string {
  const [minBpm, maxBpm] = findExtentBy(readings, getBpm)
  return joinDetails(formatter.formatCount(readings.length, 'reading'), minBpm === maxBpm ? null : `${minBpm} to ${maxBpm} bpm`)
}

function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const parts: ChartPoint[][] = []
  for (const point of points) {
    const lastPart = parts.at(-1)
    if (lastPart?.at(-1)?.endTime === point.startTime)
      lastPart.push(point)
    else
      parts.push([point])
  }
  return parts
}

/** Returns null when no reading of the period passes filter. */
export function createHeartRateChart(input: PeriodChartInput, filter: ContextFilter): PeriodChart | null {
  const { range, formatter } = input
  const readings = filterReadings(input.days.flatMap(day => day.heartRateReadings), filter)
  if (readings.length === 0)
    return null

  const points = createPeriodPoints(input, readings, {
    measure: items => ({ value: averageBy(items, getBpm), extent: findExtentBy(items, getBpm) }),
    describe: items => ({ quantity: formatAverageBpm(items), detail: describeReadings(items, formatter) }),
  })
  const [minBpm, maxBpm] = findExtentBy(readings, getBpm)

  return {
    kind: 'extents',
    timeAxis: createDateAxis(range, formatter),
    valueAxis: createValueAxis({ values: [minBpm, maxBpm], ...AXIS_LIMITS_BPM, formatTick: formatter.formatNumber }),
    points,
    lineParts: splitAtGaps(points).map(part => part.map(toSample)),
    headline: { caption: 'Average', quantity: formatAverageBpm(readings), detail: filter === 'all' ? 'All readings' : HEART_RATE_CONTEXT_LABELS[filter] },
    figures: [
      { label: 'Lowest', quantity: formatBpm(minBpm) },
      { label: 'Highest', quantity: formatBpm(maxBpm) },
      { label: 'Readings', quantity: createUnitlessQuantity(formatter.formatNumber(readings.length)) },
    ],
  }
}

/** Returns the average of each context that has readings in the period. */
export function listContextBreakdown(input: PeriodChartInput): Array<BreakdownRow<HeartRateReading['context']>> {
  const allReadings = input.days.flatMap(day => day.heartRateReadings)
  return heartRateReadingSchema.shape.context.options
    .map(context => ({ context, readings: filterReadings(allReadings, context) }))
    .filter(({ readings }) => readings.length > 0)
    .map(({ context, readings }) => ({
      iconKey: context,
      title: HEART_RATE_CONTEXT_LABELS[context],
      subtitle: describeReadings(readings, input.formatter),
      quantity: formatAverageBpm(readings),
    }))
}
