import type { ReminderConfig } from './reminder-config'
import { minutesInHour } from 'date-fns/constants'
import { listEnabledKinds } from './reminder-plan'

/** Returns "90 min", or "2 h" for whole hours from two on. */
export function formatInterval(intervalMin: number): string {
  const hourCount = intervalMin / minutesInHour
  return Number.isInteger(hourCount) && hourCount >= 2 ? `${hourCount} h` : `${intervalMin} min`
}

/** Returns "Every 90 min" with water reminders on, otherwise "2 a day" or "Off". */
export function summarizeReminders(config: ReminderConfig): string {
  if (config.waterEnabled)
    return `Every ${formatInterval(config.intervalMin)}`
  const enabledCount = listEnabledKinds(config).length
  return enabledCount === 0 ? 'Off' : `${enabledCount} a day`
}
