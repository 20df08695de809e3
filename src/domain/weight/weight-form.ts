import type { WeightEntry } from '@/domain/entries/entry-schemas'
import type { History } from '@/domain/entries/entry-tables'
import type { EntryTime, TimeSelection } from '@/domain/entries/entry-time'
import type { Now } from '@/domain/time/timestamp'
import type { AmountInput } from '@/domain/units/amount-input'
import { z } from 'zod'
import { createEntryTimeSchema } from '@/domain/entries/entry-time'
import { createAmountSchema } from '@/domain/units/amount-input'

/** The stepper's increment, in the displayed unit. */
export const WEIGHT_STEP = 0.1

export interface WeightFields {
  weight: string
  time: TimeSelection
}

export type WeightValues = EntryTime & Pick<WeightEntry, 'kg'>

export function createWeightFormSchema(input: AmountInput, readNow: () => Now, storedEntry?: WeightEntry): z.ZodType<WeightValues, WeightFields> {
  return z
    .object({ weight: createAmountSchema(input, storedEntry?.kg), time: createEntryTimeSchema(readNow, storedEntry) })
    .transform(({ weight, time }) => ({ ...time, kg: weight }))
}

/** Returns the other weight that saving entry would overwrite. */
export function findOverwrittenWeight(history: History, entry: WeightEntry): WeightEntry | undefined {
  return history.readDay(entry.localDate).weightEntries.find(stored => stored.id !== entry.id)
}
