import type { ReactElement } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import type { TimeSelection } from '@/domain/entries/entry-time'
import Clock from 'lucide-react-native/icons/clock'
import { useController } from 'react-hook-form'
import { resolveWallClock } from '@/domain/entries/entry-time'
import { useCurrentTimestamp, useToday } from '@/hooks/use-clock'
import { FormRow } from './form-row'
import { DateField, TimeField } from './picker-fields'

interface EntryTimeRowProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>
  name: FieldPathByValue<Fields, TimeSelection>
}

/** The date and time of an entry. Its field is validated by createEntryTimeSchema. */
export function EntryTimeRow<Fields extends FieldValues, Output>({ control, name }: EntryTimeRowProps<Fields, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const today = useToday()
  const shown = resolveWallClock(field.value, useCurrentTimestamp())

  return (
    <FormRow icon={Clock} label="Time" error={fieldState.error?.message}>
      <DateField label="Date" value={shown.localDate} maximumDate={today} onChange={localDate => field.onChange({ ...shown, localDate })} />
      <TimeField label="Time" value={shown.time} onChange={time => field.onChange({ ...shown, time })} />
    </FormRow>
  )
}
