import { createChartInput } from '../../../tests/support/chart-input'
import { createWeight } from '../../../tests/support/entry-factories'
import { createChartScales, createLinePaths, findNearestPointIndex } from './chart-geometry'
import { createWeightChart } from './weight-chart'

/** Each of the 7 days is 100 wide. */
function layOutWeights(localDates: string[]) {
  const chart = createWeightChart(createChartInput(localDates.map(localDate => createWeight({ localDate }))), null, '2027-01-11')!
  return { chart, scales: createChartScales(chart, { left: 0, right: 700, top: 0, bottom: 200 }) }
}

it.each([[-20, 0], [340, 0], [360, 1], [900, 1]])('selects for x = %d the point at index %d', (x, expectedIndex) => {
  const { chart, scales } = layOutWeights(['2027-01-05', '2027-01-11'])

  expect(findNearestPointIndex(chart, scales, x)).toBe(expectedIndex)
})

it('draws identical values as a horizontal line at half height', () => {
  const { chart, scales } = layOutWeights(['2027-01-05', '2027-01-11'])

  expect(createLinePaths(chart, scales)?.linePath).toBe('M50,100L650,100')
})

it('has no line for one point', () => {
  const { chart, scales } = layOutWeights(['2027-01-11'])

  expect(createLinePaths(chart, scales)).toBeNull()
})
