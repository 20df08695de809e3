import type { StorefrontDetails } from '@/domain/membership/storefronts'
import { useStore } from 'zustand'
import { describeMembershipStatus } from '@/domain/membership/membership-text'
import { STOREFRONTS } from '@/domain/membership/storefronts'
import { useFormatter, useServices, useStores } from './use-app-context'

export function useStorefront(): StorefrontDetails {
  return STOREFRONTS[useServices().billing.storefront]
}

export function useMembershipStatusText(): string {
  const { membership, clock } = useStores()
  const status = useStore(membership, state => state.status)
  const entitlement = useStore(membership, state => state.entitlement)
  const timeZone = useStore(clock, state => state.now.timeZone)
  const storefront = useStorefront()
  const { formatDate } = useFormatter()
  return describeMembershipStatus({ status, entitlement, storefront, timeZone, formatDate })
}
