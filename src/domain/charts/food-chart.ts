import type { BreakdownRow, PeriodChart, PeriodChartInput } from './chart'
import type { DaySummary } from './day-summaries'
import type { Meal } from '@/domain/entries/entry-schemas'
import { mealSchema } from '@/domain/entries/entry-schemas'
import { MEAL_LABELS } from '@/domain/entries/labels'
import { createQuantity } from '@/domain/format/formatter'
import { sumBy } from '@/domain/numbers/arithmetic'
import { createDateAxis, createValueAxis } from './axes'
import { createUnitlessQuantity, formatShare } from './chart-text'
import { averageBy, createPeriodPoints, findExtentBy } from './period-points'

const MIN_AXIS_SPAN_KCAL = 100

const getKcal = (day: DaySummary): number => day.kcal ?? 0
const countFoods = (days: readonly DaySummary[]): number => sumBy(days, day => day.meals.length)

/** Returns null when no food of the period has kcal. A day whose foods all lack kcal is a gap. */
export function createFoodChart(input: PeriodChartInput): PeriodChart | null {
  const { range, formatter } = input
  const kcalDays = input.days.filter(day => day.kcal !== null)
  if (kcalDays.length === 0)
    return null

  const points = createPeriodPoints(input, kcalDays, {
    measure: days => ({ value: averageBy(days, getKcal) }),
    describe: (days, isAggregated) => ({
      quantity: formatter.formatKcal(averageBy(days, getKcal)),
      detail: isAggregated ? `Average of ${formatter.formatCount(days.length, 'day')}` : formatter.formatCount(countFoods(days), 'entry', 'entries'),
    }),
  })
  const [, maxKcal] = findExtentBy(kcalDays, getKcal)

  return {
    kind: 'bars',
    timeAxis: createDateAxis(range, formatter),
    valueAxis: createValueAxis({ values: [0, ...points.map(point => point.value)], minSpan: MIN_AXIS_SPAN_KCAL, formatTick: formatter.formatNumber }),
    points,
    headline: {
      caption: 'Daily average',
      quantity: formatter.formatKcal(averageBy(kcalDays, getKcal)),
      detail: `${formatter.formatCount(kcalDays.length, 'day')} logged`,
    },
    figures: [
      { label: 'Entries', quantity: createUnitlessQuantity(formatter.formatNumber(countFoods(input.days))) },
      { label: 'Highest day', quantity: formatter.formatKcal(maxKcal) },
      { label: 'Total', quantity: formatter.formatKcal(sumBy(kcalDays, getKcal)) },
    ],
  }
}

/** Returns the entry count of every meal, or no rows when the period has no food. */
export function listMealBreakdown({ days, formatter }: PeriodChartInput): Array<BreakdownRow<Meal>> {
  const meals = days.flatMap(day => day.meals)
  if (meals.length === 0)
    return []

  return mealSchema.options.map((meal) => {
    const entryCount = meals.filter(candidate => candidate === meal).length
    return {
      iconKey: meal,
      title: MEAL_LABELS[meal],
      subtitle: `${formatShare(entryCount, meals.length)} of your entries`,
      quantity: createQuantity(formatter.formatNumber(entryCount), entryCount === 1 ? 'entry' : 'entries'),
    }
  })
}
