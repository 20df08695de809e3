import { z } from 'zod'
import { localDateSchema } from '@/domain/time/local-date'
import { timestampSchema } from '@/domain/time/timestamp'
import { volumeUnitSchema, weightUnitSchema } from '@/domain/units/units'

export const WATER_TARGET_RANGE_ML = { min: 500, max: 10_000 }

const waterTargetMlSchema = z.int().min(WATER_TARGET_RANGE_ML.min).max(WATER_TARGET_RANGE_ML.max)

export const settingsSchema = z.object({
  waterTargetMl: waterTargetMlSchema,
  /** In ascending order of untilDate, the last date on which targetMl applied. */
  previousWaterTargets: z.array(z.object({ untilDate: localDateSchema, targetMl: waterTargetMlSchema })),
  volumeUnit: volumeUnitSchema,
  weightUnit: weightUnitSchema,
  appearance: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  autoBackup: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  waterTargetMl: 2000,
  previousWaterTargets: [],
  volumeUnit: 'ml',
  weightUnit: 'kg',
  appearance: 'system',
  disclaimerAcceptedAt: null,
  autoBackup: false,
  lastBackupAt: null,
}
