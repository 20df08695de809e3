import type { EntryTime, TimeSelection } from '@/domain/entries/entry-time'
import type { Now } from '@/domain/time/timestamp'
import type { AmountInput } from '@/domain/units/amount-input'
import { z } from 'zod'
import { noteSchema, portionSchema } from '@/domain/entries/entry-schemas'
import { createEntryTimeSchema } from '@/domain/entries/entry-time'
import { createOptionalTextFieldSchema } from '@/domain/text/text-schema'
import { createAmountSchema, createOptionalAmountSchema } from '@/domain/units/amount-input'

export interface DrinkFields {
  volumeMl: string
  time: TimeSelection
  note: string
}

export interface DrinkValues {
  volumeMl: number
  time: EntryTime
  note: string | null
}

export interface FoodFields {
  portion: string
  kcal: string
  time: TimeSelection
  note: string
}

export interface FoodValues {
  portion: string | null
  kcal: number | null
  time: EntryTime
  note: string | null
}

interface FormContext {
  amountInput: AmountInput
  readNow: () => Now
  storedEntry?: EntryTime
}

export function createDrinkFormSchema({ amountInput, readNow, storedEntry }: FormContext, prefilledMl: number): z.ZodType<DrinkValues, DrinkFields> {
  return z.object({
    volumeMl: createAmountSchema(amountInput, prefilledMl),
    time: createEntryTimeSchema(readNow, storedEntry),
    note: createOptionalTextFieldSchema(noteSchema),
  })
}

export function createFoodFormSchema({ amountInput, readNow, storedEntry }: FormContext): z.ZodType<FoodValues, FoodFields> {
  return z.object({
    portion: createOptionalTextFieldSchema(portionSchema),
    kcal: createOptionalAmountSchema(amountInput),
    time: createEntryTimeSchema(readNow, storedEntry),
    note: createOptionalTextFieldSchema(noteSchema),
  })
}
