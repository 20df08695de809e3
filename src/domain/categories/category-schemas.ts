import { z } from 'zod'
import { idSchema, kcalSchema, volumeMlSchema } from '@/domain/entries/entry-schemas'
import { createTextSchema } from '@/domain/text/text-schema'
import { timestampSchema } from '@/domain/time/timestamp'

export const categoryNameSchema = createTextSchema(30, 'Enter a name')

const categorySchema = z.object({
  id: idSchema,
  name: categoryNameSchema,
  icon: createTextSchema(40),
  sortOrder: z.int(),
  deletedAt: timestampSchema.nullable(),
})

export const beverageCategorySchema = categorySchema.extend({ defaultMl: volumeMlSchema })
export const foodCategorySchema = categorySchema.extend({ defaultKcal: kcalSchema.nullable() })

export type Category = z.infer<typeof categorySchema>
export type BeverageCategory = z.infer<typeof beverageCategorySchema>
export type FoodCategory = z.infer<typeof foodCategorySchema>
export type CategoryKind = 'drink' | 'food'
