import type { WeightGoal } from './weight-goal-schema'
import type { LocalDate } from '@/domain/time/local-date'
import type { Now } from '@/domain/time/timestamp'
import type { AmountInput } from '@/domain/units/amount-input'
import { z } from 'zod'
import { addDays, localDateSchema } from '@/domain/time/local-date'
import { getLocalDate } from '@/domain/time/timestamp'
import { createAmountSchema } from '@/domain/units/amount-input'

const SUGGESTED_GOAL_DAY_COUNT = 90

export interface WeightGoalFields {
  target: string
  /** Shown and read only when no weight is logged. */
  start: string
  targetDate: LocalDate | null
}

export interface WeightGoalFormContext {
  input: AmountInput
  storedGoal: WeightGoal | null
  latestKg: number | null
}

export function createWeightGoalFields({ input, storedGoal, latestKg }: WeightGoalFormContext): WeightGoalFields {
  if (storedGoal)
    return { target: input.toText(storedGoal.targetKg), start: input.toText(storedGoal.startKg), targetDate: storedGoal.targetDate }
  return { target: latestKg === null ? '' : input.toText(latestKg), start: '', targetDate: null }
}

export function suggestTargetDate(today: LocalDate): LocalDate {
  return addDays(today, SUGGESTED_GOAL_DAY_COUNT)
}

/** A new target starts from latestKg. An unchanged target keeps the startKg and setAt of storedGoal. */
export function createWeightGoalFormSchema({ input, storedGoal, latestKg }: WeightGoalFormContext, readNow: () => Now): z.ZodType<WeightGoal, WeightGoalFields> {
  const isAllowedDate = (targetDate: LocalDate): boolean => targetDate === storedGoal?.targetDate || targetDate > getLocalDate(readNow().timestamp)

  return z.object({
    target: createAmountSchema(input, storedGoal?.targetKg),
    start: latestKg === null ? createAmountSchema(input, storedGoal?.startKg) : z.string().transform(() => latestKg),
    targetDate: localDateSchema.refine(isAllowedDate, 'Choose a date after today').nullable(),
  }).transform(({ target, start, targetDate }) => {
    const keepsStart = target === storedGoal?.targetKg && (latestKg !== null || start === storedGoal.startKg)
    return keepsStart ? { ...storedGoal, targetDate } : { targetKg: target, startKg: start, targetDate, setAt: readNow().timestamp }
  })
}
