import type { Clock } from './clock'
import { format } from 'date-fns/format'
import { getCalendars, getLocales } from 'expo-localization'

const timeZoneSupportCache = new Map<string, boolean>()

/** Hermes on iOS rejects some valid IANA names, such as Asia/Kolkata. */
function isSupportedTimeZone(timeZone: string): boolean {
  if (!timeZoneSupportCache.has(timeZone)) {
    try {
      new Intl.DateTimeFormat('en-US', { timeZone }).format()
      timeZoneSupportCache.set(timeZone, true)
    }
    catch {
      timeZoneSupportCache.set(timeZone, false)
    }
  }
  return timeZoneSupportCache.get(timeZone) === true
}

export function createDeviceClock(): Clock {
  return {
    getEpochMs: () => Date.now(),

    // Hermes caches the zone of Date's local getters until restart, so the platform is asked on every call.
    getTimeZone() {
      const { timeZone } = getCalendars()[0]
      return timeZone !== null && isSupportedTimeZone(timeZone) ? timeZone : format(new Date(), 'xxx')
    },

    getRegionalPreferences() {
      const { regionCode, decimalSeparator, digitGroupingSeparator } = getLocales()[0]
      const { uses24hourClock, firstWeekday } = getCalendars()[0]
      return {
        dateLocale: regionCode ? `en-${regionCode}` : 'en',
        uses24HourClock: uses24hourClock ?? false,
        // expo-localization numbers Sunday as 1.
        firstWeekday: (firstWeekday ?? 1) - 1,
        separators: { decimal: decimalSeparator ?? '.', grouping: digitGroupingSeparator ?? ',' },
      }
    },
  }
}
