import { calculateWaterProgress, changeWaterTarget, getWaterTargetMl, isTargetMet } from './water-target'

const initialTargets = { waterTargetMl: 2000, previousWaterTargets: [] }

it('meets a 64 fl oz target with four drinks of 16 fl oz', () => {
  expect(isTargetMet(4 * 473, 1893)).toBe(true)
})

it('misses a target by 6 ml', () => {
  expect(isTargetMet(1994, 2000)).toBe(false)
})

it('caps progress at 1', () => {
  expect(calculateWaterProgress(3000, 2000)).toBe(1)
})

it('applies a new target from today and keeps the old one for past dates', () => {
  const targets = changeWaterTarget(initialTargets, 2500, '2027-01-11')

  expect(['2027-01-10', '2027-01-11'].map(localDate => getWaterTargetMl(targets, localDate))).toEqual([2000, 2500])
})

it('keeps yesterday\'s target through two changes on one date', () => {
  const targets = changeWaterTarget(changeWaterTarget(initialTargets, 2500, '2027-01-11'), 3000, '2027-01-11')

  expect(targets.previousWaterTargets).toEqual([{ untilDate: '2027-01-10', targetMl: 2000 }])
})

it('applies a target from today after the date has moved back', () => {
  const targets = changeWaterTarget(changeWaterTarget(initialTargets, 2500, '2027-01-12'), 3000, '2027-01-11')

  expect(getWaterTargetMl(targets, '2027-01-11')).toBe(3000)
})
