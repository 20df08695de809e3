import { z } from 'zod'

export const volumeUnitSchema = z.enum(['ml', 'flOz'])
export const weightUnitSchema = z.enum(['kg', 'lb'])

export type VolumeUnit = z.infer<typeof volumeUnitSchema>
export type WeightUnit = z.infer<typeof weightUnitSchema>

/** How a displayed unit relates to the stored one (ml, kg or kcal). */
export interface Unit {
  label: string
  storedPerUnit: number
  storedFractionDigits: number
  displayFractionDigits: number
  /** True when "70.0" is displayed in place of "70". */
  hasFixedFraction: boolean
  inputFractionDigits: number
}

const INTEGER_UNIT = { storedPerUnit: 1, storedFractionDigits: 0, displayFractionDigits: 0, hasFixedFraction: false, inputFractionDigits: 0 }
const WEIGHT_UNIT = { storedFractionDigits: 2, displayFractionDigits: 1, hasFixedFraction: true, inputFractionDigits: 2 }
const ML_PER_US_FL_OZ = 29.5735295625
const LB_PER_KG = 2.20462

export const UNITS: Record<VolumeUnit | WeightUnit | 'kcal', Unit> = {
  ml: { ...INTEGER_UNIT, label: 'ml' },
  flOz: { ...INTEGER_UNIT, label: 'fl oz', storedPerUnit: ML_PER_US_FL_OZ, displayFractionDigits: 1, inputFractionDigits: 1 },
  kg: { ...WEIGHT_UNIT, label: 'kg', storedPerUnit: 1 },
  lb: { ...WEIGHT_UNIT, label: 'lb', storedPerUnit: 1 / LB_PER_KG },
  kcal: { ...INTEGER_UNIT, label: 'kcal' },
}

/** Converts a stored value to unit, without rounding. */
export function convertFromStored(storedValue: number, unit: Unit): number {
  return storedValue / unit.storedPerUnit
}
