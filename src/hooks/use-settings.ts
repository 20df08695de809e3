import type { Settings } from '@/domain/settings/settings'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useSettings(): Settings {
  return useStore(useStores().settings, state => state.settings)
}
