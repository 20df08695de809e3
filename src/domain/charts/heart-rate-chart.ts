import type { BreakdownRow, PeriodChart, PeriodChartInput } from './chart'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import type { Formatter } from '@/domain/format/formatter'
import { heartRateReadingSchema } from '@/domain/entries/entry-schemas'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'
import { createDateAxis, createValueAxis } from './axes'
import { createUnitlessQuantity, formatBpm, joinDetails } from './chart-text'
import { averageBy, createPeriodPoints, findExtentBy } from './period-points'

const MIN_AXIS_SPAN_BPM = 20

export type ContextFilter = HeartRateReading['context'] | 'all'

const getBpm = (reading: HeartRateReading): number => reading.bpm

function filterReadings(readings: HeartRateReading[], filter: ContextFilter): HeartRateReading[] {
  return filter === 'all' ? readings : readings.filter(reading => reading.context === filter)
}

function describeReadings(readings: HeartRateReading[], formatter: Formatter): string {
  const [minBpm, maxBpm] = findExtentBy(readings, getBpm)
  return joinDetails(formatter.formatCount(readings.length, 'reading'), minBpm === maxBpm ? null : `${minBpm} to ${maxBpm} bpm`)
}

/** Returns null when no reading of the period passes filter. */
export function createHeartRateChart(input: PeriodChartInput, filter: ContextFilter): PeriodChart | null {
  const { range, formatter } = input
  const readings = filterReadings(input.days.flatMap(day => day.heartRateReadings), filter)
  if (readings.length === 0)
    return null

  const [minBpm, maxBpm] = findExtentBy(readings, getBpm)
  return {
    kind: 'extents',
    timeAxis: createDateAxis(range, formatter),
    valueAxis: createValueAxis({ values: [minBpm, maxBpm], minSpan: MIN_AXIS_SPAN_BPM, formatTick: formatter.formatNumber }),
    points: createPeriodPoints(input, readings, {
      measure: items => ({ value: averageBy(items, getBpm), extent: findExtentBy(items, getBpm) }),
      describe: items => ({ quantity: formatBpm(averageBy(items, getBpm), formatter), detail: describeReadings(items, formatter) }),
    }),
    headline: { caption: 'Average', quantity: formatBpm(averageBy(readings, getBpm), formatter), detail: filter === 'all' ? 'All readings' : HEART_RATE_CONTEXT_LABELS[filter] },
    figures: [
      { label: 'Lowest', quantity: formatBpm(minBpm, formatter) },
      { label: 'Highest', quantity: formatBpm(maxBpm, formatter) },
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
      quantity: formatBpm(averageBy(readings, getBpm), input.formatter),
    }))
}
