import { createBeverageCategory, createFoodCategory } from '../../../tests/support/category-factories'
import { listDrinkOptions, listFoodOptions } from './log-options'
import { listQuickTiles } from './quick-tiles'

function listTileNames(drinks, foods = [], usualFoodId = null) {
  return listQuickTiles(listDrinkOptions(drinks), listFoodOptions(foods), usualFoodId).map(tile => tile.name)
}

it('offers plain Water at 250 and 500 ml without any category', () => {
  expect(listQuickTiles(listDrinkOptions([]), [], null).map(tile => tile.volumeMl)).toEqual([250, 500])
})

it('puts the usual food after three drinks, and the rest after it', () => {
  const drinks = ['Tea', 'Coffee', 'Juice'].map((name, sortOrder) => createBeverageCategory({ name, sortOrder }))
  const foods = ['Oatmeal', 'Salad'].map((name, sortOrder) => createFoodCategory({ name, sortOrder }))

  expect(listTileNames(drinks, foods, foods[1].id)).toEqual(['Water', 'Tea', 'Coffee', 'Salad', 'Juice', 'Oatmeal'])
})

it('omits plain Water when a category has that name', () => {
  const drinks = [createBeverageCategory({ name: 'water', sortOrder: 1 }), createBeverageCategory({ name: 'Tea', sortOrder: 0 })]

  expect(listTileNames(drinks)).toEqual(['Tea', 'water'])
})

it('omits a deleted category', () => {
  const drinks = [createBeverageCategory({ name: 'Tea' }), createBeverageCategory({ name: 'Soda', deletedAt: '2027-01-01T00:00:00Z' })]

  expect(listTileNames(drinks)).toEqual(['Water', 'Tea'])
})
