import type { RegionalPreferences } from '@/domain/format/regional-preferences'
import type { Clock } from '@/services/clock/clock'
import { z } from 'zod'

const REGIONS = {
  US: { dateLocale: 'en-US', uses24HourClock: false, firstWeekday: 0, separators: { decimal: '.', grouping: ',' } },
  DE: { dateLocale: 'en-DE', uses24HourClock: true, firstWeekday: 1, separators: { decimal: ',', grouping: '.' } },
} satisfies Record<string, RegionalPreferences>

const optionsSchema = z.object({
  /** An ISO 8601 instant at which the clock stands still. Without it, the clock follows the real time. */
  now: z.iso.datetime({ offset: true }).optional(),
  timeZone: z.string().default(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
  region: z.enum(['US', 'DE']).default('US'),
})

export type FakeClockOptions = z.input<typeof optionsSchema>

export interface FakeClock extends Clock {
  setNow: (isoInstant: string) => void
  setTimeZone: (timeZone: string) => void
}

export function createFakeClock(options: FakeClockOptions = {}): FakeClock {
  const state = optionsSchema.parse(options)
  return {
    getEpochMs: () => state.now === undefined ? Date.now() : Date.parse(state.now),
    getTimeZone: () => state.timeZone,
    getRegionalPreferences: () => REGIONS[state.region],
    setNow(isoInstant) {
      state.now = isoInstant
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone
    },
  }
}
