import type { PeriodChart, PeriodChartInput } from '@/domain/charts/chart'
import type { DateRange } from '@/domain/charts/date-range'
import type { ContextFilter } from '@/domain/charts/heart-rate-chart'
import type { Metric } from '@/domain/charts/metric'
import { useMemo } from 'react'
import { createFoodChart } from '@/domain/charts/food-chart'
import { createHeartRateChart } from '@/domain/charts/heart-rate-chart'
import { createWaterChart } from '@/domain/charts/water-chart'
import { createWeightChart } from '@/domain/charts/weight-chart'
import { useFormatter } from './use-app-context'
import { useRegionalPreferences, useToday } from './use-clock'
import { useDaySummaries } from './use-day-summaries'
import { useSettings } from './use-settings'
import { useWeightGoal } from './use-weight'

/** Returns null when range is null, and while a long range is being read. */
export function usePeriodChartInput(range: DateRange | null): PeriodChartInput | null {
  const days = useDaySummaries(range)
  const settings = useSettings()
  const formatter = useFormatter()
  const { firstWeekday } = useRegionalPreferences()
  return useMemo(() => range && days && { range, days, settings, firstWeekday, formatter }, [range, days, settings, firstWeekday, formatter])
}

/** Returns null when input is null or has no data of metric. */
export function usePeriodChart(input: PeriodChartInput | null, metric: Metric, contextFilter: ContextFilter): PeriodChart | null {
  const goal = useWeightGoal()
  const today = useToday()

  return useMemo(() => {
    if (!input)
      return null
    switch (metric) {
      case 'water':
        return createWaterChart(input)
      case 'weight':
        return createWeightChart(input, goal, today)
      case 'heartRate':
        return createHeartRateChart(input, contextFilter)
      case 'food':
        return createFoodChart(input)
    }
  }, [input, metric, contextFilter, goal, today])
}
