import { VOLUME_RANGE_ML } from '@/domain/entries/entry-schemas'
import { createAmountInput, createAmountSchema, createOptionalAmountSchema } from './amount-input'
import { UNITS } from './units'

const separators = { decimal: '.', grouping: ',' }
const mlInput = createAmountInput({ unit: UNITS.ml, range: VOLUME_RANGE_ML, separators })
const flOzInput = createAmountInput({ unit: UNITS.flOz, range: VOLUME_RANGE_ML, separators })

it('stores ounces as integer ml', () => {
  expect(flOzInput.parse('16')).toBe(473)
})

it('displays every tenth of an ounce as typed', () => {
  const texts = Array.from({ length: 1014 }, (_, index) => String((index + 1) / 10))

  expect(texts.map(text => flOzInput.toText(flOzInput.parse(text)))).toEqual(texts)
})

it.each(['0', '3001'])('rejects %s ml as out of range', (text) => {
  expect(mlInput.parse(text)).toBeNull()
})

it('names the range in the displayed unit', () => {
  expect(flOzInput.errorMessage).toBe('Enter 0.1 to 101.4 fl oz, with up to one decimal')
})

it('keeps a step within the range', () => {
  expect(mlInput.step('2990', 50)).toBe('3000')
})

it('writes the device\'s decimal separator', () => {
  const input = createAmountInput({ unit: UNITS.flOz, range: VOLUME_RANGE_ML, separators: { decimal: ',', grouping: '.' } })

  expect(input.toText(250)).toBe('8,5')
})

it('returns prefilledValue for untouched text, with no unit round trip', () => {
  expect(createAmountSchema(flOzInput, 250).parse('8.5')).toBe(250)
})

it('returns null for a blank optional amount', () => {
  expect(createOptionalAmountSchema(mlInput).parse('  ')).toBeNull()
})
