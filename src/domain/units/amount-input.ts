import type { Unit } from './units'
import type { NumberSeparators } from '@/domain/format/number-format'
import { z } from 'zod'
import { formatNumber } from '@/domain/format/number-format'
import { clamp, roundTo } from '@/domain/numbers/arithmetic'
import { parseNumber } from '@/domain/numbers/parse-number'
import { convertFromStored } from './units'

/** Inclusive limits in the stored unit. */
export interface AmountRange {
  min: number
  max: number
}

/** The rules of one numeric field, between its text in unit and the stored value. */
export interface AmountInput {
  unit: Unit
  /** Returns the field text for storedValue. */
  toText: (storedValue: number) => string
  /** Returns the stored value for text, or null when text is not a number in range. */
  parse: (text: string) => number | null
  /** Returns text changed by delta, in unit, and kept in range. */
  step: (text: string, delta: number) => string
  errorMessage: string
}

interface AmountInputOptions {
  unit: Unit
  range: AmountRange
  separators: NumberSeparators
}

export function createAmountInput({ unit, range, separators }: AmountInputOptions): AmountInput {
  const smallestStep = 10 ** -unit.displayFractionDigits
  const toDisplayed = (storedValue: number): number => roundTo(convertFromStored(storedValue, unit), unit.displayFractionDigits)
  // A positive minimum stays positive: 1 ml rounds to 0.0 fl oz.
  const min = range.min > 0 ? Math.max(toDisplayed(range.min), smallestStep) : 0
  const max = toDisplayed(range.max)

  const formatText = (value: number): string => formatNumber(value, { ...separators, grouping: '' }, {
    maxFractionDigits: unit.displayFractionDigits,
    minFractionDigits: unit.hasFixedFraction ? unit.displayFractionDigits : 0,
  })
  const formatLimit = (value: number): string => formatNumber(value, separators, { maxFractionDigits: unit.displayFractionDigits })
  const precisionHint = ['', ', with up to one decimal', ', with up to two decimals'][unit.inputFractionDigits]

  return {
    unit,
    toText: storedValue => formatText(toDisplayed(storedValue)),
    parse(text) {
      const value = parseNumber(text, unit.inputFractionDigits)
      if (value === null || value < min || value > max)
        return null
      return clamp(roundTo(value * unit.storedPerUnit, unit.storedFractionDigits), range.min, range.max)
    },
    step: (text, delta) => formatText(clamp((parseNumber(text, unit.inputFractionDigits) ?? 0) + delta, min, max)),
    errorMessage: `Enter ${unit.inputFractionDigits === 0 ? 'a whole number from ' : ''}${formatLimit(min)} to ${formatLimit(max)} ${unit.label}${precisionHint}`,
  }
}

/**
 * Returns the schema from a field's text to its stored value.
 * While the text still shows prefilledValue, the result is prefilledValue itself, with no unit round trip.
 */
export function createAmountSchema(input: AmountInput, prefilledValue: number | null = null): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const isUntouched = prefilledValue !== null && text === input.toText(prefilledValue)
    const storedValue = isUntouched ? prefilledValue : input.parse(text)
    if (storedValue !== null)
      return storedValue
    context.addIssue({ code: 'custom', message: input.errorMessage })
    return z.NEVER
  })
}

/** Like createAmountSchema, with null for a blank field. */
export function createOptionalAmountSchema(input: AmountInput): z.ZodType<number | null, string> {
  return z.string().transform(text => text.trim() || null).pipe(createAmountSchema(input).nullable())
}
