import type { AmountInput, AmountRange } from '@/domain/units/amount-input'
import type { Unit } from '@/domain/units/units'
import { createAmountInput } from '@/domain/units/amount-input'
import { useRegionalPreferences } from './use-clock'

export function useAmountInput(unit: Unit, range: AmountRange): AmountInput {
  return createAmountInput({ unit, range, separators: useRegionalPreferences().separators })
}
