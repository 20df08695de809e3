import type { Settings } from '@/domain/settings/settings'
import { createChartInput, getFigureTexts } from '../../../tests/support/chart-input'
import { createWeight } from '../../../tests/support/entry-factories'
import { createWeightChart } from './weight-chart'

function createChart(kgByDate: Record<string, number>, targetKg: number | null, options: Partial<Settings> & { endDate?: string } = {}) {
  const weights = Object.entries(kgByDate).map(([localDate, kg]) => createWeight({ localDate, kg }))
  const goal = targetKg === null ? null : { targetKg, startKg: 70, targetDate: null, setAt: '2027-01-01T09:00:00.000-05:00' }
  return createWeightChart(createChartInput(weights, options), goal, '2027-01-11')
}

it('spaces points by their dates', () => {
  const chart = createChart({ '2027-01-05': 68, '2027-01-06': 68, '2027-01-11': 68 }, null)!

  expect(chart.points.map(point => point.startTime - chart.timeAxis.domain[0])).toEqual([0, 1, 6])
})

it('summarizes the change and the progress', () => {
  expect(getFigureTexts(createChart({ '2027-01-05': 68.6, '2027-01-11': 68 }, 66))).toEqual({ 'Change': '−0.6 kg', 'Per week': '−0.7 kg', 'Of your goal': '50%' })
})

it('signs a gain', () => {
  expect(getFigureTexts(createChart({ '2027-01-10': 68, '2027-01-11': 68.4 }, null)).Change).toBe('+0.4 kg')
})

it('states no change or rate for one point', () => {
  expect(getFigureTexts(createChart({ '2027-01-11': 68 }, null))).toEqual({ 'Change': null, 'Per week': null, 'Average': '68.0 kg' })
})

it('shows the average in place of the progress for an earlier period', () => {
  expect(createChart({ '2027-01-05': 68 }, 66, { endDate: '2027-01-10' })?.figures.at(-1)?.label).toBe('Average')
})

it('has round ticks in lb', () => {
  expect(createChart({ '2027-01-05': 68, '2027-01-11': 71 }, null, { weightUnit: 'lb' })?.valueAxis.ticks.map(tick => tick.label)).toEqual(['148', '150', '152', '154', '156', '158'])
})

it('extends the axis to a nearby goal', () => {
  expect(createChart({ '2027-01-11': 67.5 }, 65)).toMatchObject({ valueAxis: { domain: [64, 68] }, referenceLine: { segments: [{ value: 65 }] } })
})

it.each([[50, 'below'], [90, 'above']])('keeps a goal of %d kg off the axis and points %s', (targetKg, side) => {
  expect(createChart({ '2027-01-11': 67.5 }, targetKg)).toMatchObject({ valueAxis: { domain: [66, 69] }, distantReference: { side } })
})
