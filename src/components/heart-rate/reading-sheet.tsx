import type { ReactElement } from 'react'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import type { ReadingValues } from '@/domain/heart-rate/readings'
import { zodResolver } from '@hookform/resolvers/zod'
import HeartOff from 'lucide-react-native/icons/heart-off'
import { useController, useForm, useFormState } from 'react-hook-form'
import { Card, RowCard } from '@/components/ui/card'
import { EntryTimeRow } from '@/components/ui/entry-time-row'
import { FormSheet, Sheet } from '@/components/ui/sheet'
import { StatusMessage } from '@/components/ui/status-message'
import { createTimeSelection } from '@/domain/entries/entry-time'
import { createReadingFormSchema, formatBpm } from '@/domain/heart-rate/readings'
import { useClockReader } from '@/hooks/use-clock'
import { useSheet } from '@/hooks/use-sheet'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { ContextPicker } from './context-picker'
import { ReadingSummary } from './reading-summary'

/** Edits the context and the time of storedReading. The measured value cannot be changed. */
export function ReadingSheet({ storedReading }: { storedReading: HeartRateReading }): ReactElement {
  const applyUndoableChange = useUndoableChange()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReadingFormSchema(useClockReader(), storedReading)),
    defaultValues: { context: storedReading.context, time: createTimeSelection(storedReading) },
  })
  const { field: contextField } = useController({ control, name: 'context' })
  const { commitWrite, saveError } = useSheet(useFormState({ control }).isDirty)
  const removed = [{ table: 'heartRateReadings' as const, row: storedReading }]

  function saveReading({ context, time }: ReadingValues): void {
    const row = { ...storedReading, ...time, context }
    applyUndoableChange({ removed, added: [{ table: 'heartRateReadings', row }] }, `${formatBpm(row.bpm).text} saved`)
  }

  return (
    <FormSheet
      title="Edit reading"
      saveError={saveError}
      onSave={handleSubmit(values => commitWrite(() => saveReading(values)))}
      onDelete={() => commitWrite(() => applyUndoableChange({ removed }, 'Reading deleted'))}
    >
      <ReadingSummary heartRate={storedReading} />
      <ContextPicker value={contextField.value} onChange={contextField.onChange} />
      <RowCard>
        <EntryTimeRow control={control} name="time" />
      </RowCard>
    </FormSheet>
  )
}

export function MissingReadingSheet(): ReactElement {
  return (
    <Sheet title="Edit reading">
      <Card>
        <StatusMessage icon={HeartOff} color="textSecondary" title="Reading not found" message="It was deleted or moved to another day. Look for it in Calendar." />
      </Card>
    </Sheet>
  )
}
