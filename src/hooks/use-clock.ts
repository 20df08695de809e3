import type { RegionalPreferences } from '@/domain/format/regional-preferences'
import type { LocalDate } from '@/domain/time/local-date'
import type { Now, Timestamp } from '@/domain/time/timestamp'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useToday(): LocalDate {
  return useStore(useStores().clock, state => state.today)
}

/** Returns the current time for display, and re-renders every minute. */
export function useCurrentTimestamp(): Timestamp {
  return useStore(useStores().clock, state => state.now.timestamp)
}

export function useRegionalPreferences(): RegionalPreferences {
  return useStore(useStores().clock, state => state.preferences)
}

/** Returns the function that reads the device clock, for validation and saving. */
export function useClockReader(): () => Now {
  return useStore(useStores().clock, state => state.readNow)
}
