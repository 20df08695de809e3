import type { Axis } from './chart'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import type { VolumeUnit } from '@/domain/units/units'
import { createQuantity } from '@/domain/format/formatter'
import { isTargetMet, toMissedTargetPercent } from '@/domain/water/water-target'
import { createValueAxis } from './axes'

const ML_PER_LITER = 1000
const MIN_AXIS_SPAN = 5

/** Formats a total of a liter or more in liters, for users of ml. */
export function formatLargeVolume(volumeMl: number, volumeUnit: VolumeUnit, formatter: Formatter): Quantity {
  if (volumeUnit !== 'ml' || volumeMl < ML_PER_LITER)
    return formatter.formatTotalVolume(volumeMl)
  return createQuantity(formatter.formatNumber(volumeMl / ML_PER_LITER, { maxFractionDigits: 1 }), 'L')
}

/** Returns an axis from 0 that contains values, which are in volumeUnit. */
export function createVolumeAxis(values: number[], volumeUnit: VolumeUnit, formatter: Formatter): Axis {
  function formatTick(value: number): string {
    return volumeUnit === 'ml' && value > 0 ? `${formatter.formatNumber(value / ML_PER_LITER, { maxFractionDigits: 2 })} L` : formatter.formatNumber(value)
  }
  return createValueAxis({ values: [0, ...values], minSpan: MIN_AXIS_SPAN, formatTick })
}

export function describeTargetResult(volumeMl: number, targetMl: number, formatter: Formatter): string {
  return isTargetMet(volumeMl, targetMl) ? 'Target met' : `${toMissedTargetPercent(volumeMl / targetMl)}% of ${formatter.formatTotalVolume(targetMl).text}`
}
