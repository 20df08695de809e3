import fc from 'fast-check'
import { addDays } from '@/domain/time/local-date'
import { createUsFormatter } from '../../../tests/support/chart-input'
import { createDateAxis, createValueAxis } from './axes'

function listDateLabels(startDate: string) {
  return createDateAxis({ startDate, endDate: '2027-01-11' }, createUsFormatter()).ticks.map(tick => tick.label)
}

describe('createValueAxis', () => {
  it('centers identical values', () => {
    expect(createValueAxis({ values: [70, 70], minSpan: 4, formatTick: String }).domain).toEqual([68, 72])
  })

  it('extends upward from 0 when all values are 0', () => {
    expect(createValueAxis({ values: [0], minSpan: 100, formatTick: String }).domain).toEqual([0, 100])
  })

  it('contains every value between whole-number ticks', () => {
    fc.assert(fc.property(fc.array(fc.double({ min: 20, max: 661, noNaN: true }), { minLength: 1 }), (values) => {
      const tickValues = createValueAxis({ values, minSpan: 3, margin: 0.1, formatTick: String }).ticks.map(tick => tick.value)

      expect(tickValues.filter(value => !Number.isInteger(value))).toEqual([])
      expect(tickValues[0]).toBeLessThan(Math.min(...values))
      expect(tickValues.at(-1)).toBeGreaterThan(Math.max(...values))
    }), { seed: 1, numRuns: 300 })
  })
})

describe('createDateAxis', () => {
  it.each([
    ['2027-01-05', ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon']],
    ['2026-12-13', ['Dec 20', 'Dec 27', 'Jan 3', 'Jan 10']],
    ['2026-01-12', ['Apr', 'Jul', 'Oct', '2027']],
    ['2017-01-14', ['2018', '2022', '2026']],
  ])('labels the range from %s to 2027-01-11', (startDate, expectedLabels) => {
    expect(listDateLabels(startDate)).toEqual(expectedLabels)
  })

  it('has one to four distinct labels for any range longer than a week', () => {
    fc.assert(fc.property(fc.oneof(fc.integer({ min: 8, max: 100 }), fc.integer({ min: 8, max: 1500 }), fc.integer({ min: 8, max: 20_000 })), (dayCount) => {
      const labels = listDateLabels(addDays('2027-01-11', 1 - dayCount))

      expect([1, 2, 3, 4]).toContain(labels.length)
      expect(new Set(labels).size).toBe(labels.length)
    }), { seed: 1, numRuns: 400 })
  })
})
