import type { ValueDefinition } from './value-store'
import { z } from 'zod'

// Values of the device instance, which a restore keeps.

export const HAS_OFFERED_REMINDERS: ValueDefinition<boolean> = { key: 'hasOfferedReminders', schema: z.boolean(), defaultValue: false }

/** The keys of the latest notification responses that the app has acted on, oldest first. */
export const HANDLED_RESPONSE_KEYS: ValueDefinition<string[]> = { key: 'handledResponseKeys', schema: z.array(z.string()), defaultValue: [] }
