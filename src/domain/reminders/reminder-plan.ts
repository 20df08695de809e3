import type { ReminderConfig } from './reminder-config'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { fromMinuteOfDay, toMinuteOfDay } from '@/domain/time/minute-of-day'

/** The reminders that fire once a day. Each has the fields `<kind>Enabled` and `<kind>Time` in ReminderConfig. */
export const DAILY_REMINDER_KINDS = ['weight', 'heartRate', 'breakfast', 'lunch', 'dinner'] as const
const REMINDER_KINDS = ['water', ...DAILY_REMINDER_KINDS] as const

export type DailyReminderKind = typeof DAILY_REMINDER_KINDS[number]
export type ReminderKind = typeof REMINDER_KINDS[number]

export interface Reminder {
  /** `<kind>-<HHmm>`, so that scheduling a reminder again replaces it. */
  id: string
  kind: ReminderKind
  time: TimeOfDay
}

/** Returns the times in [startTime, endTime] at steps of intervalMin. The minimum intervalMin of 30 limits them to 48. */
export function listWaterTimes({ startTime, endTime, intervalMin }: Pick<ReminderConfig, 'startTime' | 'endTime' | 'intervalMin'>): TimeOfDay[] {
  const times: TimeOfDay[] = []
  for (let minuteOfDay = toMinuteOfDay(startTime); minuteOfDay <= toMinuteOfDay(endTime); minuteOfDay += intervalMin)
    times.push(fromMinuteOfDay(minuteOfDay))
  return times
}

export function listEnabledKinds(config: ReminderConfig): ReminderKind[] {
  return REMINDER_KINDS.filter(kind => config[`${kind}Enabled`])
}

export function hasEnabledReminder(config: ReminderConfig): boolean {
  return listEnabledKinds(config).length > 0
}

/** Returns one day of reminders, grouped by kind, with the water reminders first. */
export function planReminders(config: ReminderConfig): Reminder[] {
  return listEnabledKinds(config).flatMap((kind) => {
    const times = kind === 'water' ? listWaterTimes(config) : [config[`${kind}Time`]]
    return times.map(time => ({ id: `${kind}-${time.replace(':', '')}`, kind, time }))
  })
}

/** Returns null when planReminders did not create id. */
export function parseReminderKind(id: string): ReminderKind | null {
  return REMINDER_KINDS.find(kind => id.startsWith(`${kind}-`)) ?? null
}
