import { calculateGoalProgress } from './goal-progress'

function createGoal(startKg: number, targetKg: number) {
  return { startKg, targetKg, targetDate: null, setAt: '2027-01-01T09:00:00.000-05:00' }
}

it('returns 50 percent when currentKg is midway between startKg and targetKg', () => {
  expect(calculateGoalProgress(createGoal(69.5, 65), 67.25, 'kg')).toEqual({ percent: 50, remainingKg: 2.25, isReached: false })
})

it('measures a goal to gain weight upward', () => {
  expect(calculateGoalProgress(createGoal(60, 64), 61, 'kg')).toEqual({ percent: 25, remainingKg: 3, isReached: false })
})

it('clamps to 0 percent when the weight has moved away from targetKg', () => {
  expect(calculateGoalProgress(createGoal(69.5, 65), 71, 'kg')).toEqual({ percent: 0, remainingKg: 6, isReached: false })
})

it('is reached when the weight has passed targetKg', () => {
  expect(calculateGoalProgress(createGoal(69.5, 65), 63, 'kg')).toEqual({ percent: 100, remainingKg: 0, isReached: true })
})

it('does not round up to 100 percent before the goal is reached', () => {
  expect(calculateGoalProgress(createGoal(140, 70), 70.1, 'kg').percent).toBe(99)
})

it('is reached when the remaining difference would display as 0.0', () => {
  expect(calculateGoalProgress(createGoal(69.5, 65), 65.04, 'kg').isReached).toBe(true)
})

it('is not reached when the same difference displays as 0.1 lb', () => {
  expect(calculateGoalProgress(createGoal(69.5, 65), 65.04, 'lb').isReached).toBe(false)
})

describe('when startKg equals targetKg', () => {
  it('is reached at that weight', () => {
    expect(calculateGoalProgress(createGoal(65, 65), 65, 'kg').isReached).toBe(true)
  })

  it.each([64, 66])('is 0 percent at %d kg', (currentKg) => {
    expect(calculateGoalProgress(createGoal(65, 65), currentKg, 'kg')).toEqual({ percent: 0, remainingKg: 1, isReached: false })
  })
})
