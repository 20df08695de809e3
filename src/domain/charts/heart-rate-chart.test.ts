import { createChartInput, getFigureTexts, listPointValues } from '../../../tests/support/chart-input'
import { createReading } from '../../../tests/support/entry-factories'
import { createHeartRateChart, listContextBreakdown } from './heart-rate-chart'

const INPUT = createChartInput([
  createReading({ localDate: '2027-01-10', bpm: 70 }),
  createReading({ bpm: 60 }),
  createReading({ bpm: 62 }),
  createReading({ bpm: 130, context: 'exercise' }),
])

it('has the minimum, average and maximum of each day', () => {
  expect(createHeartRateChart(INPUT, 'all')?.points).toMatchObject([{ value: 70, extent: [70, 70] }, { value: 84, extent: [60, 130] }])
})

it('breaks the line of averages at a day without readings', () => {
  const readings = ['2027-01-05', '2027-01-06', '2027-01-08'].map(localDate => createReading({ localDate }))

  expect(createHeartRateChart(createChartInput(readings), 'all')?.lineParts?.map(part => part.length)).toEqual([2, 1])
})

it('summarizes all readings of the period', () => {
  expect(getFigureTexts(createHeartRateChart(INPUT, 'all'))).toEqual({ Lowest: '60 bpm', Highest: '130 bpm', Readings: '4' })
})

it('includes only the readings of the chosen context', () => {
  expect(listPointValues(createHeartRateChart(INPUT, 'resting'))).toEqual([70, 61])
})

it('returns null when no reading has the chosen context', () => {
  expect(createHeartRateChart(INPUT, 'other')).toBeNull()
})

it('lists the average of each context that has readings', () => {
  expect(listContextBreakdown(INPUT)).toMatchObject([
    { title: 'Resting', subtitle: '3 readings · 60 to 70 bpm', quantity: { text: '64 bpm' } },
    { title: 'After exercise', subtitle: '1 reading', quantity: { text: '130 bpm' } },
  ])
})
