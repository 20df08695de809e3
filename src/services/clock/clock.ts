import type { RegionalPreferences } from '@/domain/format/regional-preferences'

export interface Clock {
  getEpochMs: () => number
  /** Returns an IANA name or a fixed offset such as +05:30. */
  getTimeZone: () => string
  getRegionalPreferences: () => RegionalPreferences
}
