import { addDays } from '@/domain/time/local-date'
import { createHistory, createWeight } from '../../../tests/support/entry-factories'
import { projectGoalDate, smoothSamples } from './weight-trend'

const TODAY = '2027-01-11'

describe('smoothSamples', () => {
  function smoothValues(valuesByTime: Record<number, number>) {
    const samples = Object.entries(valuesByTime).map(([time, value]) => ({ time: Number(time), value }))
    return smoothSamples(samples, 4).map(sample => Number(sample.value.toFixed(1)))
  }

  it('follows a steady change without lag, also across missing days', () => {
    expect(smoothValues({ 0: 70, 1: 69.9, 5: 69.5, 6: 69.4, 12: 68.8 })).toEqual([70, 69.9, 69.5, 69.4, 68.8])
  })

  it('damps a spike of one day', () => {
    expect(smoothValues({ 0: 70, 1: 70, 2: 70, 3: 72, 4: 70, 5: 70, 6: 70 })[3]).toBe(70.3)
  })

  it('does not mix the two sides of a long gap', () => {
    expect(smoothValues({ 0: 80, 1: 80, 60: 70, 61: 70 })).toEqual([80, 80, 70, 70])
  })

  it('returns a single sample unchanged', () => {
    expect(smoothValues({ 3: 70 })).toEqual([70])
  })
})

describe('projectGoalDate', () => {
  function projectDate(kgByAgeInDays: Record<number, number>, targetKg: number) {
    const weights = Object.entries(kgByAgeInDays).map(([ageInDays, kg]) => createWeight({ localDate: addDays(TODAY, -Number(ageInDays)), kg }))
    return projectGoalDate(createHistory(weights), targetKg, TODAY)
  }

  it('extends a loss of 0.5 kg a week to the target', () => {
    expect(projectDate({ 21: 68.5, 14: 68, 7: 67.5, 0: 67 }, 65)).toBe('2027-02-08')
  })

  it('extends a gain to a higher target', () => {
    expect(projectDate({ 21: 60, 14: 60.5, 7: 61, 0: 61.5 }, 62)).toBe('2027-01-18')
  })

  it.each<[string, Record<number, number>]>([
    ['there are only three weigh-ins', { 14: 68, 7: 67.5, 0: 67 }],
    ['the weigh-ins span less than a week', { 3: 68.5, 2: 68, 1: 67.5, 0: 67 }],
    ['the weigh-ins are over 30 days old', { 51: 68.5, 44: 68, 37: 67.5, 30: 67 }],
    ['the trend leads away from the target', { 21: 67, 14: 67.5, 7: 68, 0: 68.5 }],
    ['the weight is constant', { 21: 67, 14: 67, 7: 67, 0: 67 }],
    ['the date is over two years away', { 21: 90.3, 14: 90.2, 7: 90.1, 0: 90 }],
  ])('returns null when %s', (_condition, kgByAgeInDays) => {
    expect(projectDate(kgByAgeInDays, 65)).toBeNull()
  })
})
