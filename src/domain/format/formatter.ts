import type { DateStyle } from './date-format'
import type { NumberPrecision } from './number-format'
import type { RegionalPreferences } from './regional-preferences'
import type { LocalDate } from '@/domain/time/local-date'
import type { TimeOfDay } from '@/domain/time/timestamp'
import type { Unit, VolumeUnit, WeightUnit } from '@/domain/units/units'
import { convertFromStored, UNITS } from '@/domain/units/units'
import { formatDate, formatRelativeDate, formatTime } from './date-format'
import { formatNumber } from './number-format'

/** A number and its unit, separately for styling and joined in text. */
export interface Quantity {
  value: string
  unit: string
  text: string
}

export interface Formatter {
  formatNumber: (value: number, precision?: NumberPrecision) => string
  /** Returns, for example, "1 drink" or "1,200 drinks". */
  formatCount: (count: number, singular: string, plural?: string) => string
  formatVolume: (volumeMl: number) => Quantity
  /** Formats a sum or a target, which shows whole ounces. */
  formatTotalVolume: (volumeMl: number) => Quantity
  formatWeight: (kg: number) => Quantity
  formatKcal: (kcal: number) => Quantity
  formatDate: (localDate: LocalDate, style: DateStyle) => string
  formatRelativeDate: (localDate: LocalDate) => string
  formatTime: (time: TimeOfDay) => string
}

interface FormatterOptions {
  preferences: RegionalPreferences
  volumeUnit: VolumeUnit
  weightUnit: WeightUnit
  today: LocalDate
}

export function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` }
}

export function createFormatter({ preferences, volumeUnit, weightUnit, today }: FormatterOptions): Formatter {
  function formatQuantity(storedValue: number, unit: Unit, maxFractionDigits = unit.displayFractionDigits): Quantity {
    const precision = { maxFractionDigits, minFractionDigits: unit.hasFixedFraction ? maxFractionDigits : 0 }
    return createQuantity(formatNumber(convertFromStored(storedValue, unit), preferences.separators, precision), unit.label)
  }

  return {
    formatNumber: (value, precision) => formatNumber(value, preferences.separators, precision),
    formatCount: (count, singular, plural = `${singular}s`) => `${formatNumber(count, preferences.separators)} ${count === 1 ? singular : plural}`,
    formatVolume: volumeMl => formatQuantity(volumeMl, UNITS[volumeUnit]),
    formatTotalVolume: volumeMl => formatQuantity(volumeMl, UNITS[volumeUnit], 0),
    formatWeight: kg => formatQuantity(kg, UNITS[weightUnit]),
    formatKcal: kcal => formatQuantity(kcal, UNITS.kcal),
    formatDate: (localDate, style) => formatDate(localDate, style, preferences),
    formatRelativeDate: localDate => formatRelativeDate(localDate, today, preferences),
    formatTime: time => formatTime(time, preferences),
  }
}
