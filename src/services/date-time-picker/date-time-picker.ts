import type { ComponentType, ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import type { WallClock } from '@/domain/time/timestamp'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  value: WallClock
  /** A hint for the picker only; the form validates the result. */
  maximumDate?: LocalDate
  accessibilityLabel: string
  accentColor: string
  uses24HourClock: boolean
  onChange: (value: WallClock) => void
  onError: () => void
  /** Renders the app's own button, for platforms whose picker is a dialog. */
  renderButton: (openPicker: () => void) => ReactElement
}

export type DateTimePicker = ComponentType<DateTimePickerProps>
