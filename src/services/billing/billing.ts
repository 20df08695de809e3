import type { PlanPeriod, StoreEntitlement } from '@/domain/membership/entitlement'
import type { Storefront } from '@/domain/membership/storefronts'

export interface Plan {
  id: string
  period: PlanPeriod
  localizedPrice: string
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending'

/** 'cancelled' means that the user dismissed the store's sign-in dialog. */
export type BillingErrorCode = 'unreachable' | 'refused' | 'cancelled'

export class BillingError extends Error {
  readonly code: BillingErrorCode

  constructor(code: BillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = 'BillingError'
    this.code = code
  }
}

/** Every request rejects when the store is unreachable or refuses it, with a BillingError where the cause is known. */
export interface Billing {
  storefront: Storefront
  /** Resolves to at least one plan, yearly first. */
  getPlans: () => Promise<Plan[]>
  /** For a member, it replaces the current plan from the next renewal. */
  purchase: (planId: string) => Promise<PurchaseOutcome>
  /** It may ask for the store password, so only a user action calls it. */
  restore: () => Promise<StoreEntitlement>
  getEntitlement: () => Promise<StoreEntitlement>
  /** Calls listener after a renewal, a refund or an approval. Returns the function that unsubscribes it. */
  subscribeToUpdates: (listener: () => void) => () => void
}
