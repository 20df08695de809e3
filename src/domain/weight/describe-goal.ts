import type { GoalProgress } from './goal-progress'
import type { Formatter } from '@/domain/format/formatter'
import type { LocalDate } from '@/domain/time/local-date'
import type { WeightUnit } from '@/domain/units/units'
import { isNegligibleDifference } from './goal-progress'

export function describeGoalProgress(progress: GoalProgress, formatter: Formatter): string {
  return progress.isReached ? 'Goal reached' : `${formatter.formatWeight(progress.remainingKg).text} to your goal`
}

export function describeProjectedDate(projectedDate: LocalDate, formatter: Formatter): string {
  return `Around ${formatter.formatRelativeDate(projectedDate)} at this pace`
}

/** Describes the current weight minus a target that is being typed. */
export function describeTargetDifference(differenceKg: number, weightUnit: WeightUnit, formatter: Formatter): string {
  if (isNegligibleDifference(differenceKg, weightUnit))
    return 'The same as this target'
  return `${formatter.formatWeight(Math.abs(differenceKg)).text} ${differenceKg > 0 ? 'above' : 'below'} this target`
}
