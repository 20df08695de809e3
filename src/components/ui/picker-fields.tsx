import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import type { TimeOfDay } from '@/domain/time/timestamp'
import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker'
import { showErrorToast } from '@/hooks/toast'
import { useFormatter, useServices } from '@/hooks/use-app-context'
import { useRegionalPreferences, useToday } from '@/hooks/use-clock'
import { useColors } from '@/hooks/use-theme'
import { Chip } from './chip'

interface PickerFieldProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate' | 'onChange'> {
  label: string
  text: string
}

function PickerField({ label, text, ...pickerProps }: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices()
  const { uses24HourClock } = useRegionalPreferences()
  const colors = useColors()

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      accentColor={colors.water}
      uses24HourClock={uses24HourClock}
      onError={() => showErrorToast('Couldn’t open the picker. Try again.')}
      renderButton={openPicker => <Chip label={text} aria-label={`${label}, ${text}`} onPress={openPicker} />}
    />
  )
}

interface FieldProps<Value> {
  /** The spoken name. */
  label: string
  value: Value
  onChange: (value: Value) => void
}

export function DateField({ label, value, maximumDate, onChange }: FieldProps<LocalDate> & { maximumDate?: LocalDate }): ReactElement {
  const formatter = useFormatter()
  return (
    <PickerField
      mode="date"
      label={label}
      text={formatter.formatRelativeDate(value)}
      value={{ localDate: value, time: '12:00' }}
      maximumDate={maximumDate}
      onChange={picked => onChange(picked.localDate)}
    />
  )
}

export function TimeField({ label, value, onChange }: FieldProps<TimeOfDay>): ReactElement {
  const formatter = useFormatter()
  const today = useToday()
  return (
    <PickerField
      mode="time"
      label={label}
      text={formatter.formatTime(value)}
      value={{ localDate: today, time: value }}
      onChange={picked => onChange(picked.time)}
    />
  )
}
