import type { RegionalPreferences } from './regional-preferences'
import type { LocalDate } from '@/domain/time/local-date'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { countDaysBetween, MIN_LOCAL_DATE } from '@/domain/time/local-date'
import { toUtcDate } from '@/domain/time/timestamp'

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  monthShort: { month: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

/** Constructing an Intl.DateTimeFormat costs milliseconds on Hermes. */
const intlFormatCache = new Map<string, Intl.DateTimeFormat>()

function getIntlFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options)
  const intlFormat = intlFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })
  intlFormatCache.set(cacheKey, intlFormat)
  return intlFormat
}

export function formatDate(localDate: LocalDate, style: DateStyle, preferences: RegionalPreferences): string {
  return getIntlFormat(preferences.dateLocale, DATE_STYLES[style]).format(new Date(localDate))
}

/** Returns "Today", "Yesterday", or a short date that includes the year when it is not today's. */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate, preferences: RegionalPreferences): string {
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4)
  return ['Today', 'Yesterday'][countDaysBetween(localDate, today)]
    ?? formatDate(localDate, isThisYear ? 'monthDay' : 'monthDayYear', preferences)
}

export function formatTime(time: TimeOfDay, preferences: RegionalPreferences): string {
  if (preferences.uses24HourClock)
    return time
  return getIntlFormat(preferences.dateLocale, { hour: 'numeric', minute: '2-digit', hour12: true })
    .format(toUtcDate({ localDate: MIN_LOCAL_DATE, time }))
}
