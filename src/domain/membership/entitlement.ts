import type { Timestamp } from '@/domain/time/timestamp'
import { millisecondsInDay } from 'date-fns/constants'
import { z } from 'zod'
import { compareTimestamps, timestampSchema } from '@/domain/time/timestamp'

const OFFLINE_GRACE_MS = 3 * millisecondsInDay

export const entitlementSchema = z.object({
  status: z.enum(['none', 'active', 'expired']),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  expiresAt: timestampSchema.nullable(),
  lastCheckedAt: timestampSchema,
})

export type Entitlement = z.infer<typeof entitlementSchema>

/** An active status that the store has not renewed or revoked holds until expiresAt plus 3 days. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (entitlement?.status !== 'active')
    return false
  return entitlement.expiresAt === null || compareTimestamps(now, entitlement.expiresAt) <= OFFLINE_GRACE_MS
}
