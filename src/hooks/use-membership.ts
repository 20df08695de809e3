import type { Gate } from '@/domain/membership/gates'
import { router } from 'expo-router'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useIsMember(): boolean {
  return useStore(useStores().membership, state => state.isMember)
}

/** Opens the Membership sheet above the current screen, which keeps its state. */
export function openMembership(gate?: Gate): void {
  router.push({ pathname: '/membership', params: gate ? { gate } : {} })
}
