import type { ReactElement } from 'react'
import { LoadingSheet } from '@/components/weight/loading-sheet'
import { WeightGoalSheet } from '@/components/weight/weight-goal-sheet'
import { useLatestWeight } from '@/hooks/use-weight'

export default function WeightGoalRoute(): ReactElement {
  const latestWeight = useLatestWeight()
  return latestWeight === undefined ? <LoadingSheet title="Weight goal" /> : <WeightGoalSheet latestKg={latestWeight?.kg ?? null} />
}
