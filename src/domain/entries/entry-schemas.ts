import { z } from 'zod'
import { createTextSchema } from '@/domain/text/text-schema'
import { localDateSchema } from '@/domain/time/local-date'
import { timestampSchema } from '@/domain/time/timestamp'

export const VOLUME_RANGE_ML = { min: 1, max: 3000 }
export const KCAL_RANGE = { min: 0, max: 5000 }
export const WEIGHT_RANGE_KG = { min: 20, max: 300 }
export const BPM_RANGE = { min: 40, max: 200 }
export const MAX_MESSAGE_LENGTH = 1000

export const idSchema = z.guid()
export const volumeMlSchema = z.int().min(VOLUME_RANGE_ML.min).max(VOLUME_RANGE_ML.max)
export const kcalSchema = z.int().min(KCAL_RANGE.min).max(KCAL_RANGE.max)
export const kgSchema = z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max)
export const noteSchema = createTextSchema(200)
export const portionSchema = createTextSchema(60)
export const mealSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack'])

const timedRowSchema = z.object({ id: idSchema, at: timestampSchema, localDate: localDateSchema })

export const drinkEntrySchema = timedRowSchema.extend({
  categoryId: idSchema.nullable(),
  volumeMl: volumeMlSchema,
  note: noteSchema.nullable(),
})

export const foodEntrySchema = timedRowSchema.extend({
  categoryId: idSchema.nullable(),
  meal: mealSchema,
  portion: portionSchema.nullable(),
  kcal: kcalSchema.nullable(),
  note: noteSchema.nullable(),
})

export const weightEntrySchema = timedRowSchema.extend({ kg: kgSchema })

export const heartRateReadingSchema = timedRowSchema.extend({
  bpm: z.int().min(BPM_RANGE.min).max(BPM_RANGE.max),
  quality: z.enum(['good', 'fair']),
  context: z.enum(['resting', 'exercise', 'other']),
  durationS: z.int().positive(),
})

export const dailyMessageSchema = z.object({
  localDate: localDateSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  updatedAt: timestampSchema,
})

export type Meal = z.infer<typeof mealSchema>
export type DrinkEntry = z.infer<typeof drinkEntrySchema>
export type FoodEntry = z.infer<typeof foodEntrySchema>
export type WeightEntry = z.infer<typeof weightEntrySchema>
export type HeartRateReading = z.infer<typeof heartRateReadingSchema>
export type DailyMessage = z.infer<typeof dailyMessageSchema>
