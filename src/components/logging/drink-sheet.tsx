import type { ReactElement } from 'react'
import type { DrinkEntry } from '@/domain/entries/entry-schemas'
import type { DrinkValues } from '@/domain/logging/entry-forms'
import type { DrinkOption } from '@/domain/logging/log-options'
import type { LocalDate } from '@/domain/time/local-date'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { AmountField } from '@/components/ui/amount-field'
import { RowCard } from '@/components/ui/card'
import { EntryTimeRow } from '@/components/ui/entry-time-row'
import { FormSheet } from '@/components/ui/sheet'
import { VOLUME_RANGE_ML } from '@/domain/entries/entry-schemas'
import { createTimeSelection } from '@/domain/entries/entry-time'
import { describeOption } from '@/domain/logging/describe-option'
import { createDrinkFormSchema } from '@/domain/logging/entry-forms'
import { getFirstDrinkOption, getStoredDrinkOption, listDrinkOptions, toDrinkOption } from '@/domain/logging/log-options'
import { UNITS } from '@/domain/units/units'
import { DRINK_STEPS } from '@/domain/units/volume-steps'
import { useAmountInput } from '@/hooks/use-amount-input'
import { useFormatter, useServices, useStores } from '@/hooks/use-app-context'
import { useBeverageCategories } from '@/hooks/use-categories'
import { useCategoryCreation } from '@/hooks/use-category-creation'
import { useClockReader } from '@/hooks/use-clock'
import { useSettings } from '@/hooks/use-settings'
import { useSheet } from '@/hooks/use-sheet'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { NoteRow } from './note-row'
import { OptionGrid } from './option-grid'

interface DrinkSheetProps {
  /** The entry to edit. Without it the sheet adds one. */
  storedDrink?: DrinkEntry
  localDate: LocalDate | null
  categoryId?: string
  /** Replaces the category's default amount. */
  presetMl?: number
  isAmountFocused: boolean
}

export function DrinkSheet({ storedDrink, localDate, categoryId, presetMl, isAmountFocused }: DrinkSheetProps): ReactElement {
  const stores = useStores()
  const { createId } = useServices()
  const formatter = useFormatter()
  const applyUndoableChange = useUndoableChange()
  const { volumeUnit } = useSettings()
  const amountInput = useAmountInput(UNITS[volumeUnit], VOLUME_RANGE_ML)
  const categories = useBeverageCategories()
  const options = listDrinkOptions(categories)
  const [selected, setSelected] = useState(() => {
    if (storedDrink)
      return getStoredDrinkOption(storedDrink, categories)
    const option = options.find(candidate => candidate.categoryId === categoryId) ?? getFirstDrinkOption(categories)
    return { ...option, volumeMl: presetMl ?? option.volumeMl }
  })

  const prefilledMl = storedDrink?.volumeMl ?? selected.volumeMl
  const readNow = useClockReader()
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(createDrinkFormSchema({ amountInput, readNow, storedEntry: storedDrink }, prefilledMl)),
    defaultValues: { volumeMl: amountInput.toText(prefilledMl), time: createTimeSelection(storedDrink, localDate), note: storedDrink?.note ?? '' },
  })
  const { isDirty, dirtyFields } = useFormState({ control })
  const isAmountChanged = dirtyFields.volumeMl === true
  const { commitWrite, saveError } = useSheet(isDirty)
  const removed = storedDrink ? [{ table: 'drinkEntries' as const, row: storedDrink }] : []

  function selectOption(option: DrinkOption): void {
    setSelected(option)
    if (!storedDrink && !isAmountChanged)
      resetField('volumeMl', { defaultValue: amountInput.toText(option.volumeMl) })
  }

  function saveDrink({ volumeMl, time, note }: DrinkValues): void {
    const row = { id: storedDrink?.id ?? createId(), ...time, categoryId: selected.categoryId, volumeMl, note }
    const description = describeOption({ ...selected, volumeMl }, formatter)
    applyUndoableChange({ removed, added: [{ table: 'drinkEntries', row }] }, `${description} ${storedDrink ? 'saved' : 'added'}`)
  }

  useCategoryCreation(stores.beverageCategories, category => selectOption(toDrinkOption(category)))

  return (
    <FormSheet
      title={storedDrink ? 'Edit drink' : 'Add drink'}
      saveError={saveError}
      onSave={handleSubmit(values => commitWrite(() => saveDrink(values)))}
      onDelete={storedDrink && (() => commitWrite(() => applyUndoableChange({ removed }, 'Drink deleted')))}
    >
      <OptionGrid options={options} selected={selected} onSelect={selectOption} />
      <AmountField control={control} name="volumeMl" label="Amount" input={amountInput} autoFocus={isAmountFocused} {...DRINK_STEPS[volumeUnit]} />
      <RowCard>
        <EntryTimeRow control={control} name="time" />
        <NoteRow control={control} name="note" />
      </RowCard>
    </FormSheet>
  )
}
