import { z } from 'zod'
import { kgSchema } from '@/domain/entries/entry-schemas'
import { localDateSchema } from '@/domain/time/local-date'
import { timestampSchema } from '@/domain/time/timestamp'

export const weightGoalSchema = z.object({
  targetKg: kgSchema,
  targetDate: localDateSchema.nullable(),
  startKg: kgSchema,
  setAt: timestampSchema,
})

export type WeightGoal = z.infer<typeof weightGoalSchema>
