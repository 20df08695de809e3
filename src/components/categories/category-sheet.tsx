import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import type { CategoryFormFields, CategoryFormValues } from '@/domain/categories/category-form'
import type { Category, CategoryKind } from '@/domain/categories/category-schemas'
import type { CategorySuggestion } from '@/domain/categories/category-suggestions'
import type { CategoryFields, CategoryStore } from '@/stores/category-store'
import { zodResolver } from '@hookform/resolvers/zod'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Tag from 'lucide-react-native/icons/tag'
import { useState } from 'react'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useStore } from 'zustand'
import { Banner } from '@/components/ui/banner'
import { RowCard } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import { FormSheet } from '@/components/ui/sheet'
import { TextFieldRow } from '@/components/ui/text-field-row'
import { createCategoryFormSchema } from '@/domain/categories/category-form'
import { getCategoryLabel, listActiveCategories } from '@/domain/categories/category-rules'
import { listCategorySuggestions } from '@/domain/categories/category-suggestions'
import { canCreateCategory, FREE_CATEGORY_LIMIT } from '@/domain/membership/gates'
import { showUndoToast } from '@/hooks/toast'
import { useServices } from '@/hooks/use-app-context'
import { openMembership, useIsMember } from '@/hooks/use-membership'
import { useSheet } from '@/hooks/use-sheet'
import { IconPicker } from './icon-picker'
import { SuggestionChips } from './suggestion-chips'

/** What differs between drink and food categories: the default amount and its field. */
export interface CategoryKindConfig<Row extends Category, Amount> {
  kind: CategoryKind
  store: CategoryStore<Row>
  getInitialAmount: (storedCategory?: Row) => Amount
  toAmountText: (amount: Amount) => string
  createAmountSchema: (prefilledAmount: Amount) => z.ZodType<Amount, string>
  renderAmountField: (control: Control<CategoryFormFields, unknown, CategoryFormValues<Amount>>) => ReactElement
  toFields: (values: CategoryFormValues<Amount>) => CategoryFields<Row>
}

interface CategorySheetProps<Row extends Category, Amount> {
  config: CategoryKindConfig<Row, Amount | number>
  /** The category to edit. Without it the sheet creates one. */
  id?: string
}

export function CategorySheet<Row extends Category, Amount>({ config, id }: CategorySheetProps<Row, Amount>): ReactElement {
  const { kind, store } = config
  const { system } = useServices()
  // Fixed at opening, so that saving does not change the closing sheet.
  const [categories] = useState(listActiveCategories(useStore(store, state => state.categories)))
  const storedCategory = categories.find(category => category.id === id)
  const isMember = useIsMember()
  const isGated = !storedCategory && !canCreateCategory(categories.length, isMember)
  const suggestions = storedCategory ? [] : listCategorySuggestions(kind, categories)
  const [prefilledAmount, setPrefilledAmount] = useState(config.getInitialAmount(storedCategory))

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createCategoryFormSchema(categories.filter(category => category.id !== id), config.createAmountSchema(prefilledAmount))),
    defaultValues: { name: storedCategory?.name ?? '', icon: (storedCategory ?? getCategoryLabel(kind, [], null)).icon, amount: config.toAmountText(prefilledAmount) },
  })
  const [typedName, icon] = useWatch({ control, name: ['name', 'icon'] })
  const { commitWrite, saveError } = useSheet(useFormState({ control }).isDirty)

  function applySuggestion(suggestion: CategorySuggestion): void {
    setPrefilledAmount(suggestion.amount)
    setValue('icon', suggestion.icon)
    setValue('amount', config.toAmountText(suggestion.amount), { shouldValidate: true })
    setValue('name', suggestion.name, { shouldDirty: true, shouldValidate: true })
  }

  function saveCategory(values: CategoryFormValues<Amount | number>): boolean {
    if (isGated)
      openMembership('categories')
    else if (storedCategory)
      store.getState().updateCategory(storedCategory.id, config.toFields(values))
    else
      store.getState().createCategory(config.toFields(values))
    return !isGated
  }

  async function deleteCategory(category: Row): Promise<boolean> {
    const message = 'Past entries stay in your history, shown as “(deleted category)”.'
    if (!await system.confirm({ title: `Delete ${category.name}?`, message, confirmLabel: 'Delete', isDestructive: true }))
      return false
    store.getState().deleteCategory(category.id)
    showUndoToast(`${category.name} deleted`, () => store.getState().undeleteCategory(category.id))
    return true
  }

  return (
    <FormSheet
      title={`${storedCategory ? 'Edit' : 'New'} ${kind} category`}
      saveError={saveError}
      onSave={handleSubmit(values => commitWrite(() => saveCategory(values)))}
      onDelete={storedCategory && (() => commitWrite(() => deleteCategory(storedCategory)))}
    >
      {isGated && <Banner icon={Sparkles} color="water" title="This one needs membership" message={`${FREE_CATEGORY_LIMIT} ${kind} categories are free. Members can have as many as they like.`} />}
      {suggestions.length > 0 && <SuggestionChips kind={kind} suggestions={suggestions} typedName={typedName} onSelect={applySuggestion} />}
      <RowCard>
        <TextFieldRow control={control} name="name" icon={Tag} label="Name" placeholder={kind === 'drink' ? 'Green tea' : 'Pasta'} />
      </RowCard>
      <SectionTitle>One tap logs</SectionTitle>
      {config.renderAmountField(control)}
      <SectionTitle>Icon</SectionTitle>
      <IconPicker kind={kind} value={icon} onChange={iconName => setValue('icon', iconName, { shouldDirty: true })} />
    </FormSheet>
  )
}
