import type { ReactElement } from 'react'
import type { DateTimePickerProps } from './date-time-picker'
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'
import { MIN_LOCAL_DATE } from '@/domain/time/local-date'
import { getWallClock, toUtcDate } from '@/domain/time/timestamp'

/** The picker runs in UTC on wall-clock values, so neither the device's zone nor an entry's zone shifts them. */
export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximumDate, onChange, onError } = props
  const dateLimits = {
    minimumDate: toUtcDate({ localDate: MIN_LOCAL_DATE, time: '00:00' }),
    maximumDate: maximumDate ? toUtcDate({ localDate: maximumDate, time: '23:59' }) : undefined,
  }
  const pickerOptions = {
    mode,
    value: toUtcDate(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(getWallClock(date.toISOString())),
    ...(mode === 'date' ? dateLimits : {}),
  }

  if (Platform.OS === 'android')
    return props.renderButton(() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: props.uses24HourClock, onError }))

  return <NativeDateTimePicker {...pickerOptions} display="compact" accentColor={props.accentColor} accessibilityLabel={props.accessibilityLabel} />
}
