import { parseNumber } from './parse-number'

describe('parseNumber in a whole-number field', () => {
  it.each(['2000', '2,000', '2.000', '2 000', '2\u00A0000', '2\u202F000', '2’000', ' 2000 ', '02000', '２０００', '٢٠٠٠'])('reads "%s" as 2000', (text) => {
    expect(parseNumber(text, 0)).toBe(2000)
  })

  it.each(['', ' ', '2.5', '2,50', '0.500', '20,00', '-5', '1e3', '0x10', '25o', '.'])('rejects "%s"', (text) => {
    expect(parseNumber(text, 0)).toBeNull()
  })
})

describe('parseNumber in a decimal field', () => {
  it.each(['93.5', '93,5', '93.50', '٩٣٫٥'])('reads "%s" as 93.5', (text) => {
    expect(parseNumber(text, 2)).toBe(93.5)
  })

  it('accepts a missing integer part', () => {
    expect(parseNumber(',5', 1)).toBe(0.5)
  })

  it('accepts a trailing separator', () => {
    expect(parseNumber('70.', 1)).toBe(70)
  })

  it('rejects more fraction digits than maxFractionDigits instead of truncating', () => {
    expect(parseNumber('8.45', 1)).toBeNull()
  })
})
