import type { Settings } from '@/domain/settings/settings'
import type { LocalDate } from '@/domain/time/local-date'
import { addDays } from '@/domain/time/local-date'

export type WaterTargets = Pick<Settings, 'waterTargetMl' | 'previousWaterTargets'>

/** Absorbs the rounding of ounces to integer ml: 4 × 16 fl oz is 1892 ml and 64 fl oz is 1893 ml. */
const TARGET_TOLERANCE_ML = 5

export function getWaterTargetMl(targets: WaterTargets, localDate: LocalDate): number {
  return targets.previousWaterTargets.find(previous => localDate <= previous.untilDate)?.targetMl ?? targets.waterTargetMl
}

export function isTargetMet(totalMl: number, targetMl: number): boolean {
  return totalMl >= targetMl - TARGET_TOLERANCE_ML
}

/** Returns totalMl / targetMl as a ratio in [0, 1], which is 1 whenever the target is met. */
export function calculateWaterProgress(totalMl: number, targetMl: number): number {
  return isTargetMet(totalMl, targetMl) ? 1 : totalMl / targetMl
}

/** Returns progress, a ratio in [0, 1) of a missed target, as a whole percentage that never rounds up to 100. */
export function toMissedTargetPercent(progress: number): number {
  return Math.min(Math.round(progress * 100), 99)
}

/** Applies targetMl from today on. Earlier dates keep the target that they had. */
export function changeWaterTarget(targets: WaterTargets, targetMl: number, today: LocalDate): WaterTargets {
  if (targetMl === targets.waterTargetMl)
    return { waterTargetMl: targetMl, previousWaterTargets: targets.previousWaterTargets }

  const yesterday = addDays(today, -1)
  return {
    waterTargetMl: targetMl,
    previousWaterTargets: [
      ...targets.previousWaterTargets.filter(previous => previous.untilDate < yesterday),
      { untilDate: yesterday, targetMl: getWaterTargetMl(targets, yesterday) },
    ],
  }
}
