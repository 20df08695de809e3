import type { ReminderText } from '@/domain/reminders/reminder-text'
import type { TimeOfDay } from '@/domain/time/timestamp'

/** 'undecided' means that requestPermission can show the system's prompt. */
export type NotificationPermission = 'undecided' | 'granted' | 'denied'

export interface NotificationContent extends ReminderText {
  hasLogButton: boolean
}

export interface NotificationResponse {
  /** The id that was passed to schedule. */
  id: string
  /** Distinguishes the daily deliveries of one id. Its unit depends on the platform. */
  deliveredAt: number
  action: 'open' | 'log'
}

/** Local notifications that repeat daily. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>
  /** Shows the system's prompt when the permission is undecided. */
  requestPermission: () => Promise<NotificationPermission>
  /** Replaces a scheduled notification with the same id. */
  schedule: (id: string, time: TimeOfDay, content: NotificationContent) => Promise<void>
  cancel: (ids: string[]) => Promise<void>
  listScheduledIds: () => Promise<string[]>
  /** Also applies to notifications that are already scheduled. */
  setLogButtonTitle: (title: string) => Promise<void>
  /** Removes a delivered notification from the notification list. Its schedule stays. */
  dismiss: (id: string) => Promise<void>
  /**
   * Calls listener with the response that launched the app, if any, and with every later one.
   * A response can arrive more than once, also in a later process. Returns the function that unsubscribes listener.
   */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void
}
