import type { ReactElement } from 'react'
import type { CategoryKindConfig } from './category-sheet'
import type { FoodCategory } from '@/domain/categories/category-schemas'
import Flame from 'lucide-react-native/icons/flame'
import { RowCard } from '@/components/ui/card'
import { TextFieldRow } from '@/components/ui/text-field-row'
import { KCAL_RANGE } from '@/domain/entries/entry-schemas'
import { createOptionalAmountSchema } from '@/domain/units/amount-input'
import { UNITS } from '@/domain/units/units'
import { useAmountInput } from '@/hooks/use-amount-input'
import { useStores } from '@/hooks/use-app-context'
import { CategorySheet } from './category-sheet'

export function FoodCategorySheet({ id }: { id?: string }): ReactElement {
  const input = useAmountInput(UNITS.kcal, KCAL_RANGE)
  const config: CategoryKindConfig<FoodCategory, number | null> = {
    kind: 'food',
    store: useStores().foodCategories,
    getInitialAmount: category => category?.defaultKcal ?? null,
    toAmountText: kcal => String(kcal ?? ''),
    createAmountSchema: () => createOptionalAmountSchema(input),
    renderAmountField: control => (
      <RowCard>
        <TextFieldRow control={control} name="amount" icon={Flame} label="Calories" unit="kcal" placeholder="Optional" inputMode="numeric" selectTextOnFocus />
      </RowCard>
    ),
    toFields: ({ name, icon, amount }) => ({ name, icon, defaultKcal: amount }),
  }
  return <CategorySheet config={config} id={id} />
}
