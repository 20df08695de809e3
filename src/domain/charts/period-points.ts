import type { ChartPoint, PeriodChartInput, Readout } from './chart'
import type { LocalDate } from '@/domain/time/local-date'
import { sumBy } from '@/domain/numbers/arithmetic'
import { toTimeSpan } from './axes'
import { getGranularity, groupIntoBuckets } from './buckets'
import { formatBucketName } from './chart-text'

interface PointRules<Item> {
  measure: (items: Item[]) => Pick<ChartPoint, 'value' | 'extent' | 'isDimmed'>
  /** isAggregated is true when a point covers a week or more. */
  describe: (items: Item[], isAggregated: boolean) => Omit<Readout, 'caption'>
}

/** Requires at least one item. */
export function averageBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length
}

/** Returns the lowest and highest value. Unlike Math.min(...values), it has no limit on the number of items. */
export function findExtentBy<Item>(items: readonly Item[], getValue: (item: Item) => number): [number, number] {
  let min = Infinity
  let max = -Infinity
  for (const item of items) {
    const value = getValue(item)
    if (value < min)
      min = value
    if (value > max)
      max = value
  }
  return [min, max]
}

/** Returns one point for each day, week, month or year of the period that has items. */
export function createPeriodPoints<Item extends { localDate: LocalDate }>(input: PeriodChartInput, items: readonly Item[], rules: PointRules<Item>): ChartPoint[] {
  const granularity = getGranularity(input.range)
  return groupIntoBuckets(items, input.range, input.firstWeekday).map(bucket => ({
    ...toTimeSpan(bucket.range),
    ...rules.measure(bucket.items),
    range: bucket.range,
    getReadout: () => ({
      caption: formatBucketName(bucket.range.startDate, granularity, input.formatter),
      ...rules.describe(bucket.items, granularity !== 'day'),
    }),
  }))
}
