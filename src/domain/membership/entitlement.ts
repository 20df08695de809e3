import type { Timestamp } from '@/domain/time/timestamp'
import { millisecondsInDay } from 'date-fns/constants'
import { z } from 'zod'
import { compareTimestamps, timestampSchema } from '@/domain/time/timestamp'

const OFFLINE_GRACE_MS = 3 * millisecondsInDay

const planPeriodSchema = z.enum(['monthly', 'yearly'])

export const entitlementSchema = z.object({
  status: z.enum(['none', 'active', 'expired']),
  plan: planPeriodSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  lastCheckedAt: timestampSchema,
})

export type PlanPeriod = z.infer<typeof planPeriodSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>

/** 'renewing' and 'unconfirmed' are past expiresAt without a known renewal: by at most 3 days, and by more. */
export type MembershipStatus = 'free' | 'active' | 'renewing' | 'unconfirmed' | 'expired'

export const NO_ENTITLEMENT: StoreEntitlement = { status: 'none', plan: null, expiresAt: null }

export function getMembershipStatus(entitlement: Entitlement | null, now: Timestamp): MembershipStatus {
  if (entitlement === null || entitlement.status === 'none')
    return 'free'
  if (entitlement.status === 'expired')
    return 'expired'
  const overdueMs = entitlement.expiresAt === null ? -Infinity : compareTimestamps(now, entitlement.expiresAt)
  if (overdueMs < 0)
    return 'active'
  return overdueMs <= OFFLINE_GRACE_MS ? 'renewing' : 'unconfirmed'
}

/** An active status that the store has not renewed or revoked holds until expiresAt plus 3 days. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Timestamp): boolean {
  const status = getMembershipStatus(entitlement, now)
  return status === 'active' || status === 'renewing'
}

/** Google Play keeps no purchase history, so 'none' after a cached membership means that it has expired. */
export function mergeEntitlement(cached: Entitlement | null, reported: StoreEntitlement, now: Timestamp): Entitlement {
  if (reported.status === 'none' && cached !== null && cached.status !== 'none')
    return { status: 'expired', plan: cached.plan, expiresAt: null, lastCheckedAt: now }
  return { ...reported, lastCheckedAt: now }
}
