import { createOptionalTextFieldSchema, createTextSchema } from './text-schema'

it('counts an emoji as one character', () => {
  expect(createTextSchema(3).safeParse('🍵🍵🍵').success).toBe(true)
})

it('names the limit of a text that is too long', () => {
  expect(createTextSchema(3).safeParse('abcd').error.issues[0].message).toBe('Use 3 characters or fewer')
})

it('stores a blank optional text as null', () => {
  expect(createOptionalTextFieldSchema(createTextSchema(3)).parse(' \n')).toBeNull()
})
