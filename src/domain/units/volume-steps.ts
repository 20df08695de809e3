import type { VolumeUnit } from './units'

/** The stepper's increment and the presets of a field, in the displayed unit. */
type VolumeSteps = Record<VolumeUnit, { step: number, presets: number[] }>

export const DRINK_STEPS: VolumeSteps = {
  ml: { step: 50, presets: [150, 250, 330, 500, 750] },
  flOz: { step: 1, presets: [8, 12, 16, 20, 32] },
}

export const WATER_TARGET_STEPS: VolumeSteps = {
  ml: { step: 100, presets: [1500, 2000, 2500, 3000] },
  flOz: { step: 4, presets: [48, 64, 80, 100] },
}
