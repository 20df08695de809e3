import type { WeightEntry } from '@/domain/entries/entry-schemas'
import type { LocalDate } from '@/domain/time/local-date'
import type { AmountInput } from '@/domain/units/amount-input'
import type { GoalProgress } from '@/domain/weight/goal-progress'
import type { WeightGoal } from '@/domain/weight/weight-goal-schema'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { WEIGHT_RANGE_KG } from '@/domain/entries/entry-schemas'
import { UNITS } from '@/domain/units/units'
import { calculateGoalProgress } from '@/domain/weight/goal-progress'
import { projectGoalDate } from '@/domain/weight/weight-trend'
import { useAmountInput } from './use-amount-input'
import { useStores } from './use-app-context'
import { useToday } from './use-clock'
import { useHistory } from './use-history'
import { useSettings } from './use-settings'

export interface GoalStatus {
  goal: WeightGoal
  progress: GoalProgress
}

export function useWeightInput(): AmountInput {
  return useAmountInput(UNITS[useSettings().weightUnit], WEIGHT_RANGE_KG)
}

/** Returns undefined until the search after launch has ended. */
export function useLatestWeight(): WeightEntry | null | undefined {
  return useStore(useStores().highlights, state => state.latestWeight)
}

export function useWeightGoal(): WeightGoal | null {
  return useStore(useStores().weightGoal, state => state.value)
}

/** Returns null without a goal. Without a weight, the progress is that of the goal's startKg. */
export function useGoalStatus(): GoalStatus | null {
  const goal = useWeightGoal()
  const latestWeight = useLatestWeight()
  const { weightUnit } = useSettings()
  return goal && { goal, progress: calculateGoalProgress(goal, latestWeight?.kg ?? goal.startKg, weightUnit) }
}

export function useProjectedGoalDate(status: GoalStatus | null): LocalDate | null {
  const history = useHistory()
  const today = useToday()
  const targetKg = status && !status.progress.isReached ? status.goal.targetKg : null
  return useMemo(() => targetKg === null ? null : projectGoalDate(history, targetKg, today), [history, targetKg, today])
}
