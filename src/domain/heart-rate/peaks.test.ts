import { calculateProminence, findPeaks } from './peaks'

it('findPeaks locates a maximum between two values', () => {
  expect(findPeaks([0, 8, 8, 0])).toEqual([{ index: 1, preciseIndex: 1.5, height: 9 }])
})

it('calculateProminence measures a minor peak from the valley toward its higher neighbor', () => {
  const values = [0, 10, 4, 6, 4, 0]

  expect(calculateProminence(values, findPeaks(values)[1])).toBe(2)
})
