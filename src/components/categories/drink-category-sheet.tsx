import type { ReactElement } from 'react'
import type { CategoryKindConfig } from './category-sheet'
import type { BeverageCategory } from '@/domain/categories/category-schemas'
import { AmountField } from '@/components/ui/amount-field'
import { VOLUME_RANGE_ML } from '@/domain/entries/entry-schemas'
import { PLAIN_WATER } from '@/domain/logging/log-options'
import { createAmountSchema } from '@/domain/units/amount-input'
import { UNITS } from '@/domain/units/units'
import { DRINK_STEPS } from '@/domain/units/volume-steps'
import { useAmountInput } from '@/hooks/use-amount-input'
import { useStores } from '@/hooks/use-app-context'
import { useSettings } from '@/hooks/use-settings'
import { CategorySheet } from './category-sheet'

export function DrinkCategorySheet({ id }: { id?: string }): ReactElement {
  const { volumeUnit } = useSettings()
  const input = useAmountInput(UNITS[volumeUnit], VOLUME_RANGE_ML)
  const config: CategoryKindConfig<BeverageCategory, number> = {
    kind: 'drink',
    store: useStores().beverageCategories,
    getInitialAmount: category => category?.defaultMl ?? PLAIN_WATER.volumeMl,
    toAmountText: input.toText,
    createAmountSchema: prefilledMl => createAmountSchema(input, prefilledMl),
    renderAmountField: control => <AmountField control={control} name="amount" label="Default amount" input={input} {...DRINK_STEPS[volumeUnit]} />,
    toFields: ({ name, icon, amount }) => ({ name, icon, defaultMl: amount }),
  }
  return <CategorySheet config={config} id={id} />
}
