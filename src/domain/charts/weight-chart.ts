import type { Granularity } from './buckets'
import type { Chart, ChartPoint, PeriodChart, PeriodChartInput, SummaryFigure } from './chart'
import type { WeightEntry } from '@/domain/entries/entry-schemas'
import type { Quantity } from '@/domain/format/formatter'
import type { LocalDate } from '@/domain/time/local-date'
import type { WeightGoal } from '@/domain/weight/weight-goal-schema'
import { daysInWeek } from 'date-fns/constants'
import { createQuantity } from '@/domain/format/formatter'
import { countDaysBetween } from '@/domain/time/local-date'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { convertFromStored, UNITS } from '@/domain/units/units'
import { calculateGoalProgress, isNegligibleDifference } from '@/domain/weight/goal-progress'
import { smoothSamples } from '@/domain/weight/weight-trend'
import { createDateAxis, createValueAxis, toSample, toTimeSpan } from './axes'
import { getGranularity } from './buckets'
import { createUnitlessQuantity } from './chart-text'
import { averageBy, createPeriodPoints, findExtentBy } from './period-points'

const TREND_BANDWIDTH_DAYS: Record<Granularity, number> = { day: 4, week: 10, month: 30, year: 180 }

/** In the displayed unit. The span is wide enough for whole-number ticks. */
const AXIS_LIMITS = { minSpan: 3, margin: 0.1 }

/** The span of a full 7-day period. A weekly rate from a shorter one would magnify daily fluctuations. */
const MIN_RATE_SPAN_DAYS = 6

/** The goal is on the axis when it is within the larger of these distances from the data. Further away it would flatten the line. */
const MAX_GOAL_DISTANCE_KG = 3
const MAX_GOAL_DISTANCE_IN_DATA_SPANS = 1.5

const getKg = (weight: WeightEntry): number => weight.kg

function formatWeightChange(changeKg: number, { settings, formatter }: PeriodChartInput): Quantity {
  const { value, unit } = formatter.formatWeight(changeKg)
  return createQuantity(changeKg > 0 && !isNegligibleDifference(changeKg, settings.weightUnit) ? `+${value}` : value, unit)
}

function listChangeFigures(input: PeriodChartInput, first: WeightEntry, last: WeightEntry): SummaryFigure[] {
  const spanDays = countDaysBetween(first.localDate, last.localDate)
  const changeKg = last.kg - first.kg
  return [
    { label: 'Change', quantity: spanDays > 0 ? formatWeightChange(changeKg, input) : null },
    { label: 'Per week', quantity: spanDays >= MIN_RATE_SPAN_DAYS ? formatWeightChange(changeKg / spanDays * daysInWeek, input) : null },
  ]
}

function createGoalReference({ range, settings, formatter }: PeriodChartInput, points: ChartPoint[], goal: WeightGoal): Pick<Chart, 'referenceLine' | 'distantReference'> {
  const unit = UNITS[settings.weightUnit]
  const value = convertFromStored(goal.targetKg, unit)
  const [min, max] = findExtentBy(points, point => point.value)
  const maxDistance = Math.max(convertFromStored(MAX_GOAL_DISTANCE_KG, unit), MAX_GOAL_DISTANCE_IN_DATA_SPANS * (max - min))

  if (value < min - maxDistance || value > max + maxDistance)
    return { distantReference: { label: `Goal ${formatter.formatWeight(goal.targetKg).text}`, side: value < min ? 'below' : 'above' } }
  return { referenceLine: { label: 'Goal', segments: [{ ...toTimeSpan(range), value }] } }
}

/** Returns null when the period has no weights. */
export function createWeightChart(input: PeriodChartInput, goal: WeightGoal | null, today: LocalDate): PeriodChart | null {
  const { range, settings, formatter } = input
  const weights = input.days.flatMap(day => day.weightEntries)
  const [first, last] = [weights[0], weights.at(-1)]
  if (!first || !last)
    return null

  const points = createPeriodPoints(input, weights, {
    measure: items => ({ value: convertFromStored(averageBy(items, getKg), UNITS[settings.weightUnit]) }),
    describe: (items, isAggregated) => ({
      quantity: formatter.formatWeight(averageBy(items, getKg)),
      detail: isAggregated
        ? `Average of ${formatter.formatCount(items.length, 'weigh-in')}`
        : `Logged at ${items.map(weight => formatter.formatTime(getTimeOfDay(weight.at))).join()}`,
    }),
  })
  const line = smoothSamples(points.map(toSample), TREND_BANDWIDTH_DAYS[getGranularity(range)])
  const goalReference = goal ? createGoalReference(input, points, goal) : {}
  const values = [...points, ...line, ...goalReference.referenceLine?.segments ?? []].map(({ value }) => value)

  // An earlier period can predate the goal, so only the current one shows progress.
  const closingFigure = goal && range.endDate === today
    ? { label: 'Of your goal', quantity: createUnitlessQuantity(`${calculateGoalProgress(goal, last.kg, settings.weightUnit).percent}%`) }
    : { label: 'Average', quantity: formatter.formatWeight(averageBy(weights, getKg)) }

  return {
    kind: 'trend',
    timeAxis: createDateAxis(range, formatter),
    valueAxis: createValueAxis({ values, ...AXIS_LIMITS, formatTick: formatter.formatNumber }),
    points,
    lineParts: [line],
    ...goalReference,
    headline: { caption: 'Last weigh-in', quantity: formatter.formatWeight(last.kg), detail: formatter.formatCount(weights.length, 'weigh-in') },
    figures: [...listChangeFigures(input, first, last), closingFigure],
  }
}
