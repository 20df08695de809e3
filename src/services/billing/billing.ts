import type { Entitlement } from '@/domain/membership/entitlement'

export interface Plan {
  id: string
  period: 'monthly' | 'yearly'
  localizedPrice: string
}

export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending'

/** Every method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  getPlans: () => Promise<Plan[]>
  purchase: (planId: string) => Promise<PurchaseOutcome>
  restore: () => Promise<StoreEntitlement>
  getEntitlement: () => Promise<StoreEntitlement>
}
