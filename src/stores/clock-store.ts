import type { StoreApi } from 'zustand/vanilla'
import type { RegionalPreferences } from '@/domain/format/regional-preferences'
import type { LocalDate } from '@/domain/time/local-date'
import type { Now } from '@/domain/time/timestamp'
import type { Clock } from '@/services/clock/clock'
import { createStore } from 'zustand/vanilla'
import { createTimestamp, getLocalDate } from '@/domain/time/timestamp'

export interface ClockState {
  /** The last reading, at most a minute old. It is for display; a save calls readNow. */
  now: Now
  today: LocalDate
  preferences: RegionalPreferences
  /** Reads the device clock and time zone, and publishes the reading when its minute or zone differs. */
  readNow: () => Now
  refreshPreferences: () => void
}

export type ClockStore = StoreApi<ClockState>

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length

function readClock(clock: Clock): Now {
  const timeZone = clock.getTimeZone()
  return { timestamp: createTimestamp(clock.getEpochMs(), timeZone), timeZone }
}

function isSameMinute(first: Now, second: Now): boolean {
  return first.timeZone === second.timeZone && first.timestamp.startsWith(second.timestamp.slice(0, MINUTE_PREFIX_LENGTH))
}

export function createClockStore(clock: Clock): ClockStore {
  const initialNow = readClock(clock)

  return createStore<ClockState>((set, get) => ({
    now: initialNow,
    today: getLocalDate(initialNow.timestamp),
    preferences: clock.getRegionalPreferences(),

    readNow() {
      const now = readClock(clock)
      if (!isSameMinute(now, get().now))
        set({ now, today: getLocalDate(now.timestamp) })
      return now
    },

    refreshPreferences() {
      const preferences = clock.getRegionalPreferences()
      // A new object would re-render every screen.
      if (JSON.stringify(preferences) !== JSON.stringify(get().preferences))
        set({ preferences })
    },
  }))
}
