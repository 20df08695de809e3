import type { EntryChange } from '@/domain/entries/entry-change'
import type { Day } from '@/domain/entries/entry-tables'
import type { Timestamp } from '@/domain/time/timestamp'
import { z } from 'zod'
import { dailyMessageSchema } from '@/domain/entries/entry-schemas'
import { createOptionalTextFieldSchema } from '@/domain/text/text-schema'

export const messageFormSchema = z.object({ text: createOptionalTextFieldSchema(dailyMessageSchema.shape.text) })

/** Returns the change that makes text the message of day, or null when it already is. A null text deletes the message. */
export function createMessageChange(day: Day, text: string | null, updatedAt: Timestamp): EntryChange | null {
  if (text === (day.dailyMessages[0]?.text ?? null))
    return null
  if (text === null)
    return { removed: day.dailyMessages.map(row => ({ table: 'dailyMessages', row })) }
  return { added: [{ table: 'dailyMessages', row: { localDate: day.localDate, text, updatedAt } }] }
}
