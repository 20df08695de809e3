import type { Category } from './category-schemas'
import { z } from 'zod'
import { findActiveCategoryByName } from './category-rules'
import { categoryNameSchema } from './category-schemas'

export interface CategoryFormFields {
  name: string
  icon: string
  amount: string
}

export interface CategoryFormValues<Amount> {
  name: string
  icon: string
  /** The default volume in ml, or the default kcal. */
  amount: Amount
}

/** otherCategories are those of the same kind, without the one being edited. */
export function createCategoryFormSchema<Amount>(otherCategories: readonly Category[], amountSchema: z.ZodType<Amount, string>): z.ZodType<CategoryFormValues<Amount>, CategoryFormFields> {
  return z.object({
    name: z.string().trim().pipe(categoryNameSchema).refine(name => !findActiveCategoryByName(otherCategories, name), 'You already have a category with this name'),
    icon: z.string(),
    amount: amountSchema,
  }) as z.ZodType<CategoryFormValues<Amount>, CategoryFormFields>
}
