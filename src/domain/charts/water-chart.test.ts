import { toEpochDay } from '@/domain/time/local-date'
import { createChartInput, getFigureTexts, listPointValues } from '../../../tests/support/chart-input'
import { createDrink } from '../../../tests/support/entry-factories'
import { createWaterChart, listDrinkBreakdown } from './water-chart'

const DRINKS = [
  createDrink({ localDate: '2027-01-06', volumeMl: 1500 }),
  createDrink({ localDate: '2027-01-11', volumeMl: 1000 }),
  createDrink({ localDate: '2027-01-11', volumeMl: 800 }),
]

it('returns null for a period without drinks', () => {
  expect(createWaterChart(createChartInput([createDrink({ localDate: '2027-01-04' })]))).toBeNull()
})

it('has one bar for each day with drinks, at its total', () => {
  expect(listPointValues(createWaterChart(createChartInput(DRINKS)))).toEqual([1500, 1800])
})

it('leaves days without drinks out of the average', () => {
  expect(createWaterChart(createChartInput(DRINKS))?.headline.quantity.text).toBe('1,650 ml')
})

it('summarizes the period', () => {
  const chart = createWaterChart(createChartInput(DRINKS, { waterTargetMl: 1800 }))

  expect(getFigureTexts(chart)).toEqual({ 'On target': '1 of 2', 'Best day': '1.8 L', 'Total': '3.3 L' })
})

it('shows the daily average of a week in a 1-year range', () => {
  const drinks = [createDrink({ localDate: '2026-06-08', volumeMl: 1000 }), createDrink({ localDate: '2026-06-10', volumeMl: 2000 })]

  const chart = createWaterChart(createChartInput(drinks, { startDate: '2026-01-12' }))

  expect(chart?.points.map(point => point.getReadout())).toMatchObject([{ caption: 'Week of Jun 7', quantity: { text: '1,500 ml' }, detail: 'Average of 2 days' }])
})

it.each([
  ['ml', ['0', '0.5 L', '1 L', '1.5 L', '2 L']],
  ['flOz', ['0', '20', '40', '60', '80']],
] as const)('has round ticks in %s', (volumeUnit, expectedLabels) => {
  expect(createWaterChart(createChartInput(DRINKS, { volumeUnit }))?.valueAxis.ticks.map(tick => tick.label)).toEqual(expectedLabels)
})

describe('after a change of the target', () => {
  const chart = createWaterChart(createChartInput(DRINKS, { waterTargetMl: 2500, previousWaterTargets: [{ untilDate: '2027-01-08', targetMl: 1500 }] }))

  it('judges each day by its own target', () => {
    expect(chart?.points.map(point => point.getReadout().detail)).toEqual(['Target met', '72% of 2,500 ml'])
  })

  it('steps the target line on the day of the change', () => {
    expect(chart?.referenceLine?.segments).toEqual([
      { startTime: toEpochDay('2027-01-05'), endTime: toEpochDay('2027-01-09'), value: 1500 },
      { startTime: toEpochDay('2027-01-09'), endTime: toEpochDay('2027-01-12'), value: 2500 },
    ])
  })
})

describe('listDrinkBreakdown', () => {
  function createCategory(id: string, deletedAt: string | null) {
    return { id, name: id, icon: 'leaf', defaultMl: 250, sortOrder: 0, deletedAt }
  }

  it('orders the categories by volume', () => {
    const input = createChartInput([createDrink({ volumeMl: 250 }), createDrink({ volumeMl: 750, categoryId: 'Tea' })])

    expect(listDrinkBreakdown(input, [createCategory('Tea', null)])).toMatchObject([
      { title: 'Tea', subtitle: '75% of your drinks', quantity: { text: '750 ml' } },
      { title: 'Water', subtitle: '25% of your drinks', quantity: { text: '250 ml' } },
    ])
  })

  it('merges deleted categories into one row', () => {
    const categories = ['Tea', 'Juice'].map(id => createCategory(id, '2027-01-11T10:00:00.000-05:00'))
    const input = createChartInput([createDrink({ categoryId: 'Tea' }), createDrink({ categoryId: 'Juice' })])

    expect(listDrinkBreakdown(input, categories)).toMatchObject([{ title: '(deleted category)', quantity: { text: '500 ml' } }])
  })
})
