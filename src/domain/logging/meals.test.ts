import { createFoodCategory } from '../../../tests/support/category-factories'
import { createFood, createHistory } from '../../../tests/support/entry-factories'
import { listFoodOptions } from './log-options'
import { findLastMeal, findUsualFood, getMealAt } from './meals'

const oatmeal = createFoodCategory({ name: 'Oatmeal', sortOrder: 0 })
const salad = createFoodCategory({ name: 'Salad', sortOrder: 1 })
const options = listFoodOptions([oatmeal, salad])

it.each([['07:30', 'breakfast'], ['11:00', 'lunch'], ['16:00', 'snack'], ['19:00', 'dinner'], ['01:00', 'snack']])('treats %s as %s', (time, expected) => {
  expect(getMealAt(time)).toBe(expected)
})

it('counts only the given meal toward the usual food', () => {
  const breakfasts = [1, 2].map(() => createFood({ categoryId: oatmeal.id, meal: 'breakfast' }))
  const history = createHistory([...breakfasts, createFood({ categoryId: salad.id, meal: 'lunch' })])

  expect(findUsualFood(options, history, 'lunch', '2027-01-11').name).toBe('Salad')
})

it.each([['2026-12-13', 'Salad'], ['2026-12-12', 'Oatmeal']])('looks back 30 days: a salad on %s makes %s the usual food', (localDate, expected) => {
  const history = createHistory([createFood({ categoryId: salad.id, localDate })])

  expect(findUsualFood(options, history, 'lunch', '2027-01-11').name).toBe(expected)
})

it('finds every item of the latest such meal up to the given date', async () => {
  const history = createHistory([
    createFood({ localDate: '2027-01-02', kcal: 1 }),
    createFood({ localDate: '2027-01-05', kcal: 2 }),
    createFood({ localDate: '2027-01-05', kcal: 3 }),
    createFood({ localDate: '2027-01-06', kcal: 4, meal: 'dinner' }),
    createFood({ localDate: '2027-01-11', kcal: 5 }),
  ])

  const foods = await findLastMeal(history, 'lunch', '2027-01-10')

  expect(foods.map(food => food.kcal)).toEqual([2, 3])
})
