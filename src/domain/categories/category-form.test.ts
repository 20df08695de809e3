import { z } from 'zod'
import { createBeverageCategory } from '../../../tests/support/category-factories'
import { createCategoryFormSchema } from './category-form'

function getNameError(name, otherCategories = []) {
  return createCategoryFormSchema(otherCategories, z.string()).safeParse({ name, icon: 'leaf', amount: '' }).error?.issues[0].message
}

it.each([' CAFÉ ', 'Cafe\u0301'])('rejects "%s" as a duplicate of "Café"', (name) => {
  expect(getNameError(name, [createBeverageCategory({ name: 'Café' })])).toBe('You already have a category with this name')
})

it('accepts the name of a deleted category', () => {
  expect(getNameError('Tea', [createBeverageCategory({ name: 'Tea', deletedAt: '2027-01-01T00:00:00Z' })])).toBeUndefined()
})

it('rejects a blank name', () => {
  expect(getNameError('  ')).toBe('Enter a name')
})

it('rejects a name of 31 characters', () => {
  expect(getNameError('a'.repeat(31))).toBe('Use 30 characters or fewer')
})
