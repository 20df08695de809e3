import { createChartInput, getFigureTexts, listPointValues } from '../../../tests/support/chart-input'
import { createFood } from '../../../tests/support/entry-factories'
import { createFoodChart, listMealBreakdown } from './food-chart'

const INPUT = createChartInput([
  createFood({ localDate: '2027-01-09', kcal: null, meal: 'snack' }),
  createFood({ localDate: '2027-01-10', kcal: 0, meal: 'snack' }),
  createFood({ kcal: 400, meal: 'lunch' }),
  createFood({ kcal: null, meal: 'dinner' }),
])

it('draws a day of 0 kcal and leaves a day without kcal as a gap', () => {
  expect(listPointValues(createFoodChart(INPUT))).toEqual([0, 400])
})

it('counts foods without kcal as entries', () => {
  expect(getFigureTexts(createFoodChart(INPUT))).toEqual({ 'Entries': '4', 'Highest day': '400 kcal', 'Total': '400 kcal' })
})

it('counts the entries of every meal', () => {
  expect(listMealBreakdown(INPUT).map(row => `${row.title}: ${row.quantity.text}`)).toEqual(['Breakfast: 0 entries', 'Lunch: 1 entry', 'Dinner: 1 entry', 'Snack: 2 entries'])
})

it('has no meal rows for a period without food', () => {
  expect(listMealBreakdown(createChartInput([]))).toEqual([])
})
