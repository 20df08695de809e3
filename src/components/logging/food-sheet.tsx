import type { ReactElement } from 'react'
import type { FoodEntry } from '@/domain/entries/entry-schemas'
import type { EntryTime } from '@/domain/entries/entry-time'
import type { FoodValues } from '@/domain/logging/entry-forms'
import type { FoodOption } from '@/domain/logging/log-options'
import type { LocalDate } from '@/domain/time/local-date'
import type { FoodPreset } from '@/hooks/use-food-selection'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useFormState } from 'react-hook-form'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { FormSheet } from '@/components/ui/sheet'
import { KCAL_RANGE } from '@/domain/entries/entry-schemas'
import { createTimeSelection } from '@/domain/entries/entry-time'
import { MEAL_LABELS } from '@/domain/entries/labels'
import { describeOption } from '@/domain/logging/describe-option'
import { createFoodFormSchema } from '@/domain/logging/entry-forms'
import { toFoodOption } from '@/domain/logging/log-options'
import { UNITS } from '@/domain/units/units'
import { useAmountInput } from '@/hooks/use-amount-input'
import { useFormatter, useServices, useStores } from '@/hooks/use-app-context'
import { useCategoryCreation } from '@/hooks/use-category-creation'
import { useClockReader, useToday } from '@/hooks/use-clock'
import { useFoodSelection } from '@/hooks/use-food-selection'
import { DISCARD_CONFIRMATION, useSheet } from '@/hooks/use-sheet'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { FoodFieldsCard } from './food-fields-card'
import { OptionGrid } from './option-grid'
import { RepeatMealCard } from './repeat-meal-card'

interface FoodSheetProps extends FoodPreset {
  localDate: LocalDate | null
  isAmountFocused: boolean
}

export function FoodSheet({ localDate, isAmountFocused, ...preset }: FoodSheetProps): ReactElement {
  const { storedFood } = preset
  const { createId, system } = useServices()
  const formatter = useFormatter()
  const today = useToday()
  const applyUndoableChange = useUndoableChange()
  const amountInput = useAmountInput(UNITS.kcal, KCAL_RANGE)
  const { options, selected, setSelected, meal, setMeal } = useFoodSelection(preset)

  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(createFoodFormSchema({ amountInput, readNow: useClockReader(), storedEntry: storedFood })),
    defaultValues: { portion: storedFood?.portion ?? '', kcal: String(selected.kcal ?? ''), time: createTimeSelection(storedFood, localDate), note: storedFood?.note ?? '' },
  })
  const { isDirty, dirtyFields } = useFormState({ control })
  const isKcalChanged = dirtyFields.kcal === true
  const hasTypedText = [dirtyFields.portion, dirtyFields.kcal, dirtyFields.note].includes(true)
  const { commitWrite, saveError } = useSheet(isDirty)
  const removed = storedFood ? [{ table: 'foodEntries' as const, row: storedFood }] : []

  function selectOption(option: FoodOption): void {
    setSelected(option)
    if (!storedFood && !isKcalChanged)
      resetField('kcal', { defaultValue: String(option.kcal ?? '') })
  }

  function saveFood({ time, ...values }: FoodValues): void {
    const row = { id: storedFood?.id ?? createId(), ...time, ...values, categoryId: selected.categoryId, meal }
    const description = describeOption({ ...selected, kcal: row.kcal }, formatter)
    applyUndoableChange({ removed, added: [{ table: 'foodEntries', row }] }, `${description} ${storedFood ? 'saved' : 'added'}`)
  }

  async function repeatMeal(foods: FoodEntry[], time: EntryTime): Promise<boolean> {
    if (hasTypedText && !await system.confirm(DISCARD_CONFIRMATION))
      return false
    const added = foods.map(food => ({ table: 'foodEntries' as const, row: { ...food, ...time, id: createId(), note: null } }))
    applyUndoableChange({ added }, `${MEAL_LABELS[meal]}, ${formatter.formatCount(added.length, 'item')} added`)
    return true
  }

  useCategoryCreation(useStores().foodCategories, category => selectOption(toFoodOption(category)))

  return (
    <FormSheet
      title={storedFood ? 'Edit food' : 'Add food'}
      saveError={saveError}
      onSave={handleSubmit(values => commitWrite(() => saveFood(values)))}
      onDelete={storedFood && (() => commitWrite(() => applyUndoableChange({ removed }, 'Food deleted')))}
    >
      <SegmentedControl label="Meal" options={MEAL_LABELS} value={meal} onChange={setMeal} />
      {!storedFood && <RepeatMealCard meal={meal} localDate={localDate ?? today} onRepeat={foods => handleSubmit(({ time }) => commitWrite(() => repeatMeal(foods, time)))()} />}
      <OptionGrid options={options} selected={selected} onSelect={selectOption} />
      <FoodFieldsCard control={control} isAmountFocused={isAmountFocused} />
    </FormSheet>
  )
}
