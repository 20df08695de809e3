import type { ReactElement } from 'react'
import type { WeightEntry } from '@/domain/entries/entry-schemas'
import type { LocalDate } from '@/domain/time/local-date'
import type { WeightValues } from '@/domain/weight/weight-form'
import { zodResolver } from '@hookform/resolvers/zod'
import Weight from 'lucide-react-native/icons/weight'
import { useState } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { AmountField } from '@/components/ui/amount-field'
import { RowCard } from '@/components/ui/card'
import { EntryTimeRow } from '@/components/ui/entry-time-row'
import { ListRow } from '@/components/ui/list-row'
import { FormSheet } from '@/components/ui/sheet'
import { createTimeSelection } from '@/domain/entries/entry-time'
import { createWeightFormSchema, findOverwrittenWeight, WEIGHT_STEP } from '@/domain/weight/weight-form'
import { useFormatter, useServices, useStores } from '@/hooks/use-app-context'
import { useClockReader } from '@/hooks/use-clock'
import { useSheet } from '@/hooks/use-sheet'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { useLatestWeight, useWeightInput } from '@/hooks/use-weight'

interface WeightSheetProps {
  /** The date of a new weight; null follows the clock. */
  localDate: LocalDate | null
  /** The weight to edit. */
  storedEntry?: WeightEntry
}

export function WeightSheet({ localDate, storedEntry }: WeightSheetProps): ReactElement {
  const { createId, system } = useServices()
  const { entries } = useStores()
  const readNow = useClockReader()
  const formatter = useFormatter()
  const applyUndoableChange = useUndoableChange()
  const input = useWeightInput()
  // Saving changes the latest weight while the sheet is still closing.
  const [previousWeight] = useState(useLatestWeight())
  const initialWeight = storedEntry ?? previousWeight

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWeightFormSchema(input, readNow, storedEntry)),
    defaultValues: { weight: initialWeight ? input.toText(initialWeight.kg) : '', time: createTimeSelection(storedEntry, localDate) },
  })
  const { commitWrite, saveError } = useSheet(useFormState({ control }).isDirty)
  const removed = storedEntry && [{ table: 'weightEntries' as const, row: storedEntry }]

  function confirmOverwrite(overwritten: WeightEntry, row: WeightEntry): Promise<boolean> {
    const [oldText, newText] = [overwritten, row].map(weight => formatter.formatWeight(weight.kg).text)
    return system.confirm({
      title: 'Replace this day’s weight?',
      message: `${formatter.formatRelativeDate(row.localDate)} already has ${oldText}. It will be replaced with ${newText}.`,
      confirmLabel: 'Replace',
    })
  }

  async function saveWeight(values: WeightValues): Promise<boolean> {
    const row = { ...values, id: storedEntry?.id ?? createId() }
    const overwritten = findOverwrittenWeight(entries.getState().history, row)
    if (overwritten && !await confirmOverwrite(overwritten, row))
      return false
    applyUndoableChange({ removed, added: [{ table: 'weightEntries', row }] }, `${formatter.formatWeight(row.kg).text} saved`)
    return true
  }

  return (
    <FormSheet
      title={storedEntry ? 'Edit weight' : 'Add weight'}
      saveError={saveError}
      onSave={handleSubmit(values => commitWrite(() => saveWeight(values)))}
      onDelete={removed && (() => commitWrite(() => applyUndoableChange({ removed }, 'Weight deleted')))}
    >
      <AmountField control={control} name="weight" label="Weight" input={input} step={WEIGHT_STEP} autoFocus={!initialWeight} />
      <RowCard>
        <EntryTimeRow control={control} name="time" />
      </RowCard>
      {!storedEntry && previousWeight && (
        <RowCard>
          <ListRow
            icon={Weight}
            color="weight"
            title="Last weigh-in"
            subtitle={formatter.formatRelativeDate(previousWeight.localDate)}
            quantity={formatter.formatWeight(previousWeight.kg)}
          />
        </RowCard>
      )}
    </FormSheet>
  )
}
