import type { BreakdownRow, PeriodChart, PeriodChartInput, ReferenceLine } from './chart'
import type { DaySummary } from './day-summaries'
import type { BeverageCategory } from '@/domain/categories/category-schemas'
import { getCategoryLabel } from '@/domain/categories/category-rules'
import { createQuantity } from '@/domain/format/formatter'
import { sumBy } from '@/domain/numbers/arithmetic'
import { addDays } from '@/domain/time/local-date'
import { convertFromStored, UNITS } from '@/domain/units/units'
import { getWaterTargetMl, isTargetMet } from '@/domain/water/water-target'
import { createDateAxis, toTimeSpan } from './axes'
import { formatShare } from './chart-text'
import { averageBy, createPeriodPoints, findExtentBy } from './period-points'
import { createVolumeAxis, describeTargetResult, formatLargeVolume } from './volume-format'

const getVolumeMl = (day: DaySummary): number => day.volumeMl

function createTargetLine({ range, settings }: PeriodChartInput): ReferenceLine {
  const changeDates = settings.previousWaterTargets
    .map(previous => previous.untilDate)
    .filter(untilDate => untilDate >= range.startDate && untilDate < range.endDate)
  const startDates = [range.startDate, ...changeDates.map(untilDate => addDays(untilDate, 1))]

  return {
    label: 'Target',
    segments: startDates.map((startDate, index) => ({
      ...toTimeSpan({ startDate, endDate: changeDates[index] ?? range.endDate }),
      value: convertFromStored(getWaterTargetMl(settings, startDate), UNITS[settings.volumeUnit]),
    })),
  }
}

/** Returns null when the period has no drinks. */
export function createWaterChart(input: PeriodChartInput): PeriodChart | null {
  const { range, settings, formatter } = input
  const loggedDays = input.days.filter(day => day.volumeMl > 0)
  if (loggedDays.length === 0)
    return null

  const getTargetMl = (day: DaySummary): number => getWaterTargetMl(settings, day.localDate)
  const referenceLine = createTargetLine(input)
  const points = createPeriodPoints(input, loggedDays, {
    measure(days) {
      const averageMl = averageBy(days, getVolumeMl)
      return { value: convertFromStored(averageMl, UNITS[settings.volumeUnit]), isDimmed: !isTargetMet(averageMl, averageBy(days, getTargetMl)) }
    },
    describe: (days, isAggregated) => ({
      quantity: formatter.formatTotalVolume(averageBy(days, getVolumeMl)),
      detail: isAggregated
        ? `Average of ${formatter.formatCount(days.length, 'day')}`
        : describeTargetResult(sumBy(days, getVolumeMl), sumBy(days, getTargetMl), formatter),
    }),
  })
  const onTargetDayCount = loggedDays.filter(day => isTargetMet(day.volumeMl, getTargetMl(day))).length
  const [, bestDayMl] = findExtentBy(loggedDays, getVolumeMl)

  return {
    kind: 'bars',
    timeAxis: createDateAxis(range, formatter),
    valueAxis: createVolumeAxis([...points, ...referenceLine.segments].map(({ value }) => value), settings.volumeUnit, formatter),
    points,
    referenceLine,
    headline: {
      caption: 'Daily average',
      quantity: formatter.formatTotalVolume(averageBy(loggedDays, getVolumeMl)),
      detail: `${formatter.formatCount(loggedDays.length, 'day')} logged`,
    },
    figures: [
      { label: 'On target', quantity: createQuantity(formatter.formatNumber(onTargetDayCount), `of ${formatter.formatNumber(loggedDays.length)}`) },
      { label: 'Best day', quantity: formatLargeVolume(bestDayMl, settings.volumeUnit, formatter) },
      { label: 'Total', quantity: formatLargeVolume(sumBy(loggedDays, getVolumeMl), settings.volumeUnit, formatter) },
    ],
  }
}

/** Returns the period's volume by category, largest first. Categories that show the same name, such as all deleted ones, share a row. */
export function listDrinkBreakdown({ days, settings, formatter }: PeriodChartInput, categories: readonly BeverageCategory[]): Array<BreakdownRow<string>> {
  const volumeMlByCategoryId = new Map<string | null, number>()
  for (const day of days)
    day.volumeMlByCategoryId.forEach((volumeMl, categoryId) => volumeMlByCategoryId.set(categoryId, (volumeMlByCategoryId.get(categoryId) ?? 0) + volumeMl))

  const sharesByName = new Map<string, { name: string, icon: string, volumeMl: number }>()
  for (const [categoryId, volumeMl] of volumeMlByCategoryId) {
    const { name, icon } = getCategoryLabel('drink', categories, categoryId)
    sharesByName.set(name, { name, icon, volumeMl: (sharesByName.get(name)?.volumeMl ?? 0) + volumeMl })
  }

  const totalMl = sumBy(days, getVolumeMl)
  return [...sharesByName.values()].sort((first, second) => second.volumeMl - first.volumeMl).map(({ name, icon, volumeMl }) => ({
    iconKey: icon,
    title: name,
    subtitle: `${formatShare(volumeMl, totalMl)} of your drinks`,
    quantity: formatLargeVolume(volumeMl, settings.volumeUnit, formatter),
  }))
}
