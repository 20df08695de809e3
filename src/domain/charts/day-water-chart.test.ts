import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { createUsFormatter } from '../../../tests/support/chart-input'
import { createDrink, createHistory } from '../../../tests/support/entry-factories'
import { createDayWaterChart } from './day-water-chart'

function createChart(timestamps: string[]) {
  const day = createHistory(timestamps.map(at => createDrink({ at, volumeMl: 250 }))).readDay('2027-01-11')
  return createDayWaterChart(day, DEFAULT_SETTINGS, createUsFormatter())
}

it('returns null for a day without drinks', () => {
  expect(createChart([])).toBeNull()
})

it('accumulates in wall-clock order, whatever the order of saving or the UTC offset', () => {
  expect(createChart(['2027-01-11T12:30:00.000+09:00', '2027-01-11T08:00:00.000-05:00'])?.lineParts?.[0]).toEqual([
    { time: 0, value: 0 },
    { time: 480, value: 250 },
    { time: 750, value: 500 },
  ])
})

it('merges the drinks of one minute into one point', () => {
  const chart = createChart(['2027-01-11T08:00:01.000-05:00', '2027-01-11T08:00:02.000-05:00'])

  expect(chart?.points.map(point => point.getReadout().detail)).toEqual(['500 ml added'])
})
