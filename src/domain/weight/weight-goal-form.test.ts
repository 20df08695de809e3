import type { WeightGoalFields } from './weight-goal-form'
import type { WeightGoal } from './weight-goal-schema'
import { WEIGHT_RANGE_KG } from '@/domain/entries/entry-schemas'
import { createAmountInput } from '@/domain/units/amount-input'
import { UNITS } from '@/domain/units/units'
import { createWeightGoalFields, createWeightGoalFormSchema } from './weight-goal-form'

const NOW = { timestamp: '2027-01-11T15:10:00.000-05:00', timeZone: 'America/New_York' }
const STORED_GOAL = { targetKg: 65.04, startKg: 69.5, targetDate: '2027-01-01', setAt: '2026-10-01T09:00:00.000-04:00' }

function submitGoal(storedGoal: WeightGoal | null, latestKg: number | null, changedFields: Partial<WeightGoalFields>) {
  const input = createAmountInput({ unit: UNITS.kg, range: WEIGHT_RANGE_KG, separators: { decimal: '.', grouping: ',' } })
  const context = { input, storedGoal, latestKg }
  return createWeightGoalFormSchema(context, () => NOW).safeParse({ ...createWeightGoalFields(context), ...changedFields })
}

it('starts a first goal from the latest weight', () => {
  expect(submitGoal(null, 69.5, { target: '65' }).data).toEqual({ targetKg: 65, startKg: 69.5, targetDate: null, setAt: NOW.timestamp })
})

it('starts from the typed weight when none is logged', () => {
  expect(submitGoal(null, null, { target: '65', start: '72,5' }).data?.startKg).toBe(72.5)
})

it('requires the starting weight when none is logged', () => {
  expect(submitGoal(null, null, { target: '65' }).error?.issues).toMatchObject([{ path: ['start'] }])
})

it('restarts from the latest weight when the target changes', () => {
  expect(submitGoal(STORED_GOAL, 67, { target: '63' }).data).toMatchObject({ targetKg: 63, startKg: 67, setAt: NOW.timestamp })
})

it('keeps every other field when only the date changes', () => {
  expect(submitGoal(STORED_GOAL, 67, { targetDate: '2027-06-01' }).data).toEqual({ ...STORED_GOAL, targetDate: '2027-06-01' })
})

it('stores a corrected starting weight when none is logged', () => {
  expect(submitGoal(STORED_GOAL, null, { start: '71' }).data?.startKg).toBe(71)
})

it('rejects a new target date that is not after today', () => {
  expect(submitGoal(STORED_GOAL, 67, { targetDate: '2027-01-11' }).error?.issues).toMatchObject([{ message: 'Choose a date after today' }])
})

it('accepts a stored target date that has passed', () => {
  expect(submitGoal(STORED_GOAL, 67, {}).data).toEqual(STORED_GOAL)
})
