import { roundTo } from '@/domain/numbers/arithmetic'

export interface NumberSeparators {
  decimal: string
  grouping: string
}

export interface NumberPrecision {
  minFractionDigits?: number
  maxFractionDigits?: number
}

/** Formats value with the device's separators, which users can set independently of any Intl locale. */
export function formatNumber(value: number, separators: NumberSeparators, precision: NumberPrecision = {}): string {
  const { minFractionDigits = 0, maxFractionDigits = minFractionDigits } = precision
  const magnitude = roundTo(Math.abs(value), maxFractionDigits)
  const [integerDigits = '', fractionDigits = ''] = String(magnitude).split('.')
  const sign = value < 0 && magnitude > 0 ? '−' : ''
  const integerPart = integerDigits.replace(/\B(?=(?:\d{3})+$)/g, separators.grouping)
  const fractionPart = fractionDigits.padEnd(minFractionDigits, '0')
  return sign + integerPart + (fractionPart && separators.decimal + fractionPart)
}
