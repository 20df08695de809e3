import type { PlanPeriod, StoreEntitlement } from '@/domain/membership/entitlement'
import type { Billing } from '@/services/billing/billing'
import { z } from 'zod'
import { NO_ENTITLEMENT } from '@/domain/membership/entitlement'
import { estimateNextRenewal } from '@/domain/membership/renewal'
import { waitForDuration } from '@/domain/scheduling/timeout'
import { timestampSchema } from '@/domain/time/timestamp'
import { BillingError } from '@/services/billing/billing'
import { createPlans, findPlanPeriod } from '@/services/billing/products'

const PRICES: Record<PlanPeriod, string> = { yearly: '$19.99', monthly: '$2.99' }

/** 'cancel' and 'error' affect purchase and restore, 'pending' affects purchase, 'offline' and 'delayed' every request. */
const outcomeSchema = z.enum(['success', 'cancel', 'pending', 'error', 'offline', 'delayed'])

const optionsSchema = z.object({
  membership: z.enum(['none', 'active', 'expired']).default('none'),
  /** Without it, an active membership expires one period after now, and an expired one at now. */
  expiresAt: timestampSchema.optional(),
  billingOutcome: outcomeSchema.default('success'),
  billingDelayMs: z.coerce.number<number>().default(3000),
  now: timestampSchema.optional(),
  operatingSystem: z.enum(['ios', 'android']).default('ios'),
})

export type FakeBillingOptions = z.input<typeof optionsSchema>

export interface FakeBilling extends Billing {
  /** Like setExpiresAt, it sends no update: the app sees the change at its next check. */
  setMembership: (status: StoreEntitlement['status']) => void
  setExpiresAt: (expiresAt: string) => void
  setOutcome: (outcome: z.infer<typeof outcomeSchema>) => void
  /** Notifies subscribers, as the store does after a renewal, a refund or an approval. */
  emitUpdate: () => void
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const state = optionsSchema.parse(options)
  const listeners = new Set<() => void>()
  let plan: PlanPeriod = 'yearly'

  function readEntitlement(): StoreEntitlement {
    if (state.membership === 'none')
      return NO_ENTITLEMENT
    const nowMs = state.now === undefined ? Date.now() : Date.parse(state.now)
    const defaultExpiresAt = state.membership === 'active' ? estimateNextRenewal(nowMs, plan, nowMs) : new Date(nowMs).toISOString()
    return { status: state.membership, plan, expiresAt: state.expiresAt ?? defaultExpiresAt }
  }

  async function simulateNetwork(): Promise<void> {
    if (state.billingOutcome === 'offline')
      throw new BillingError('unreachable', 'injected failure: billingOutcome=offline')
    if (state.billingOutcome === 'delayed')
      await waitForDuration(state.billingDelayMs)
  }

  async function simulateStoreDialog(): Promise<void> {
    await simulateNetwork()
    if (state.billingOutcome === 'error')
      throw new BillingError('refused', 'injected failure: billingOutcome=error')
  }

  return {
    storefront: state.operatingSystem === 'ios' ? 'appStore' : 'googlePlay',

    async getPlans() {
      await simulateNetwork()
      return createPlans(({ period }) => PRICES[period])
    },

    async getEntitlement() {
      const entitlement = readEntitlement()
      await simulateNetwork()
      return entitlement
    },

    async purchase(planId) {
      await simulateStoreDialog()
      const period = findPlanPeriod(planId)
      if (period === null)
        throw new BillingError('refused', `unknown product: planId=${planId}`)
      if (state.billingOutcome === 'cancel')
        return 'cancelled'
      plan = period
      if (state.billingOutcome === 'pending')
        return 'pending'
      state.membership = 'active'
      state.expiresAt = undefined
      return 'purchased'
    },

    async restore() {
      await simulateStoreDialog()
      if (state.billingOutcome === 'cancel')
        throw new BillingError('cancelled', 'injected failure: billingOutcome=cancel')
      return readEntitlement()
    },

    subscribeToUpdates(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    setMembership(status) {
      state.membership = status
    },
    setExpiresAt(expiresAt) {
      state.expiresAt = expiresAt
    },
    setOutcome(outcome) {
      state.billingOutcome = outcome
    },
    emitUpdate: () => listeners.forEach(listener => listener()),
  }
}
