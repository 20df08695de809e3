import type { NumberSeparators } from './number-format'

export interface RegionalPreferences {
  /** English with the device's region, such as en-GB: the words are English and the field order is regional. */
  dateLocale: string
  uses24HourClock: boolean
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number
  separators: NumberSeparators
}
