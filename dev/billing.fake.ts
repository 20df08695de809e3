import type { Billing, StoreEntitlement } from '@/services/billing/billing'
import { z } from 'zod'

const optionsSchema = z.object({
  membership: z.enum(['none', 'active', 'expired']).default('none'),
})

export type FakeBillingOptions = z.input<typeof optionsSchema>

export interface FakeBilling extends Billing {
  setMembership: (status: StoreEntitlement['status']) => void
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  let { membership } = optionsSchema.parse(options)

  async function getEntitlement(): Promise<StoreEntitlement> {
    return { status: membership, plan: membership === 'none' ? null : 'yearly', expiresAt: null }
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => [{ id: 'yearly', period: 'yearly', localizedPrice: '$19.99' }, { id: 'monthly', period: 'monthly', localizedPrice: '$2.99' }],
    async purchase() {
      membership = 'active'
      return 'purchased'
    },
    setMembership(status) {
      membership = status
    },
  }
}
