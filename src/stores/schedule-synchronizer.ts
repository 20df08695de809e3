import type { StoreDependencies } from './core-stores'
import type { Reminder } from '@/domain/reminders/reminder-plan'
import type { NotificationPermission } from '@/services/notifier/notifier'
import { createFormatter } from '@/domain/format/formatter'
import { describeOption } from '@/domain/logging/describe-option'
import { getFirstDrinkOption } from '@/domain/logging/log-options'
import { planReminders } from '@/domain/reminders/reminder-plan'
import { getReminderText } from '@/domain/reminders/reminder-text'
import { REMINDER_CONFIG } from '@/storage/stored-values'

/** Makes the system's schedule match the stored config. Calls must not overlap. */
type SynchronizeSchedule = (permission: NotificationPermission) => Promise<void>

export function createScheduleSynchronizer({ services: { notifier }, database, clock, settings, beverageCategories }: StoreDependencies): SynchronizeSchedule {
  /** Identifies the schedule that this process built; null at launch and after a failure. */
  let builtScheduleKey: string | null = null

  function formatLogButtonTitle(): string {
    const { preferences, today } = clock.getState()
    const formatter = createFormatter({ ...settings.getState().settings, preferences, today })
    return `Log ${describeOption(getFirstDrinkOption(beverageCategories.getState().categories), formatter)}`
  }

  /** Replaces by id and cancels only the rest, so that a process that dies midway does not leave the user without reminders. */
  async function rebuildSchedule(reminders: Reminder[]): Promise<void> {
    const scheduledIds = await notifier.listScheduledIds()
    await notifier.cancel(scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id)))
    for (const [planIndex, reminder] of reminders.entries())
      await notifier.schedule(reminder.id, reminder.time, { ...getReminderText(reminder, planIndex), hasLogButton: reminder.kind === 'water' })
  }

  async function storeScheduledIds(): Promise<void> {
    const scheduledIds = (await notifier.listScheduledIds()).sort()
    const config = database.read(REMINDER_CONFIG)
    if (scheduledIds.join() !== config.scheduledIds.join())
      database.write(REMINDER_CONFIG, { ...config, scheduledIds })
  }

  return async (permission) => {
    const reminders = permission === 'granted' ? planReminders(database.read(REMINDER_CONFIG)) : []
    // Android's alarms keep their old instants after a time zone change.
    const scheduleKey = JSON.stringify([clock.getState().now.timeZone, reminders])
    try {
      // An unchanged schedule is left alone: rescheduling drops an inexact Android alarm that is due but not yet delivered.
      if (scheduleKey !== builtScheduleKey) {
        builtScheduleKey = null
        await rebuildSchedule(reminders)
        builtScheduleKey = scheduleKey
      }
      await notifier.setLogButtonTitle(formatLogButtonTitle())
    }
    finally {
      await storeScheduledIds()
    }
  }
}
