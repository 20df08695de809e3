import type { StoreApi } from 'zustand/vanilla'
import type { StoreDependencies } from './core-stores'
import type { Entitlement } from '@/domain/membership/entitlement'
import { createStore } from 'zustand/vanilla'
import { isEntitlementActive } from '@/domain/membership/entitlement'
import { ENTITLEMENT } from '@/storage/stored-values'

export interface MembershipState {
  entitlement: Entitlement | null
  isMember: boolean
  /** Asks the store for the entitlement. It never rejects: when the store is unreachable, the cached status holds. */
  refresh: () => Promise<void>
}

export type MembershipStore = StoreApi<MembershipState>

export function createMembershipStore({ services, database, clock }: StoreDependencies): MembershipStore {
  function readCachedState(): Pick<MembershipState, 'entitlement' | 'isMember'> {
    const entitlement = database.device.read(ENTITLEMENT)
    return { entitlement, isMember: isEntitlementActive(entitlement, clock.getState().now.timestamp) }
  }

  return createStore<MembershipState>(set => ({
    ...readCachedState(),

    async refresh() {
      try {
        const storeEntitlement = await services.billing.getEntitlement()
        database.device.write(ENTITLEMENT, { ...storeEntitlement, lastCheckedAt: clock.getState().readNow().timestamp })
      }
      catch {
        // The cached entitlement holds until expiresAt plus 3 days.
      }
      set(readCachedState())
    },
  }))
}
