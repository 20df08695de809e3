import { z } from 'zod'

export function countCodePoints(text: string): number {
  return Array.from(text).length
}

/** Returns the schema of a non-empty stored text of at most maxLength code points. */
export function createTextSchema(maxLength: number, emptyMessage = 'Enter some text'): z.ZodString {
  return z.string()
    .min(1, emptyMessage)
    .refine(text => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`)
}

/** Returns the schema of an optional text field: trimmed, null when blank, otherwise valid under storedSchema. */
export function createOptionalTextFieldSchema(storedSchema: z.ZodString): z.ZodType<string | null, string> {
  return z.string().transform(text => text.trim() || null).pipe(storedSchema.nullable())
}
