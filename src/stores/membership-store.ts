import type { StoreApi } from 'zustand/vanilla'
import type { StoreDependencies } from './core-stores'
import type { Entitlement, MembershipStatus, StoreEntitlement } from '@/domain/membership/entitlement'
import type { BillingErrorCode, Plan, PurchaseOutcome } from '@/services/billing/billing'
import { createStore } from 'zustand/vanilla'
import { getMembershipStatus, isEntitlementActive, mergeEntitlement } from '@/domain/membership/entitlement'
import { BillingError } from '@/services/billing/billing'
import { ENTITLEMENT } from '@/storage/stored-values'

/** 'unconfirmed' means that the store completed the purchase but has not reported its entitlement yet. */
export type PurchaseResult = PurchaseOutcome | BillingErrorCode | 'unconfirmed'
export type RestoreResult = 'restored' | 'notFound' | BillingErrorCode

interface EntitlementState {
  entitlement: Entitlement | null
  status: MembershipStatus
  isMember: boolean
}

/** No action rejects. */
export interface MembershipState extends EntitlementState {
  plans: Plan[] | 'loading' | 'unavailable'
  /** The running request. It outlives the sheet, so that reopening it cannot start a second purchase. */
  activeRequest: 'purchase' | 'restore' | null
  /** Asks the store for the entitlement; concurrent calls share one request. When it fails, the cached status holds. */
  refresh: () => Promise<void>
  loadPlans: () => Promise<void>
  purchase: (planId: string) => Promise<PurchaseResult>
  restore: () => Promise<RestoreResult>
}

export type MembershipStore = StoreApi<MembershipState>

export function createMembershipStore({ services: { billing }, database, clock }: StoreDependencies): MembershipStore {
  let activeRefresh: Promise<void> | null = null

  const store = createStore<MembershipState>((set, get) => ({
    ...deriveState(database.device.read(ENTITLEMENT)),
    plans: 'loading',
    activeRequest: null,
    refresh: refreshEntitlement,

    async loadPlans() {
      if (get().plans === 'unavailable')
        set({ plans: 'loading' })
      set({ plans: await billing.getPlans().catch(() => 'unavailable' as const) })
    },

    purchase: planId => runRequest('purchase', async () => {
      const outcome = await billing.purchase(planId)
      if (outcome !== 'purchased')
        return outcome
      await refreshAfterChange()
      return get().isMember ? 'purchased' : 'unconfirmed'
    }),

    restore: () => runRequest('restore', async () => {
      const reported = await billing.restore()
      // The answer of a running refresh may predate the restore, so it must not be the last one saved.
      await activeRefresh
      saveEntitlement(reported)
      return get().isMember ? 'restored' : 'notFound'
    }),
  }))

  function deriveState(entitlement: Entitlement | null): EntitlementState {
    const now = clock.getState().now.timestamp
    return { entitlement, status: getMembershipStatus(entitlement, now), isMember: isEntitlementActive(entitlement, now) }
  }

  function saveEntitlement(reported: StoreEntitlement): void {
    const entitlement = mergeEntitlement(store.getState().entitlement, reported, clock.getState().readNow().timestamp)
    try {
      database.device.write(ENTITLEMENT, entitlement)
    }
    catch {
      // The stored value is only a cache: a full disk must not lock out a member.
    }
    store.setState(deriveState(entitlement))
  }

  function refreshEntitlement(): Promise<void> {
    activeRefresh ??= billing.getEntitlement()
      // After a failure, the cached entitlement holds until expiresAt plus 3 days.
      .then(saveEntitlement, () => {})
      .finally(() => {
        activeRefresh = null
      })
    return activeRefresh
  }

  /** Starts a new request after the running one, whose answer may predate the change. */
  async function refreshAfterChange(): Promise<void> {
    await activeRefresh
    await refreshEntitlement()
  }

  async function runRequest<Result>(activeRequest: 'purchase' | 'restore', request: () => Promise<Result>): Promise<Result | BillingErrorCode> {
    store.setState({ activeRequest })
    try {
      return await request()
    }
    catch (error) {
      return error instanceof BillingError ? error.code : 'refused'
    }
    finally {
      store.setState({ activeRequest: null })
    }
  }

  clock.subscribe(() => store.setState(state => deriveState(state.entitlement)))
  billing.subscribeToUpdates(() => void refreshAfterChange())
  return store
}
