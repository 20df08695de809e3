const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,'’ ]\d{3})+$/
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/
const EASTERN_ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g

/** Maps what keypads of other scripts produce (full-width and Arabic digits, no-break spaces) to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .trim()
}

/**
 * Parses a typed non-negative number, or returns null. Both "," and "." are decimal separators.
 * With maxFractionDigits 0 they are grouping separators instead, and must precede exactly three digits.
 */
export function parseNumber(text: string, maxFractionDigits: number): number | null {
  const normalized = normalizeDigits(text)
  if (maxFractionDigits === 0 && GROUPED_INTEGER_PATTERN.test(normalized))
    return Number(normalized.replace(/\D/g, ''))

  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(normalized) ?? []
  if (integerDigits + fractionDigits === '' || fractionDigits.length > maxFractionDigits)
    return null
  return Number(`${integerDigits}.${fractionDigits}`)
}
