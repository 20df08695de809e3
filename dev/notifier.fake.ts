import type { TimeOfDay } from '@/domain/time/timestamp'
import type { NotificationContent, NotificationPermission, NotificationResponse, Notifier } from '@/services/notifier/notifier'
import { z } from 'zod'

const optionsSchema = z.object({
  notificationPermission: z.enum(['undecided', 'granted', 'denied']).default('undecided'),
  /** The user's answer to the permission prompt. */
  notificationPromptAnswer: z.enum(['granted', 'denied']).default('granted'),
  /** schedule rejects while this many notifications are scheduled. iOS keeps 64. */
  maxScheduledCount: z.coerce.number<number>().int().min(0).default(64),
})

export type FakeNotifierOptions = z.input<typeof optionsSchema>

interface ScheduledNotification extends NotificationContent {
  id: string
  time: TimeOfDay
}

export interface FakeNotifier extends Notifier {
  /** Returns the scheduled notifications in order of time. */
  listScheduled: () => ScheduledNotification[]
  getLogButtonTitle: () => string | null
  getPromptCount: () => number
  dismissedIds: string[]
  setPermission: (permission: NotificationPermission) => void
  setMaxScheduledCount: (count: number) => void
  /** Delivers response to the current listeners, and again to every later one, as Android can after a restart. */
  emitResponse: (response: NotificationResponse) => void
}

export function createFakeNotifier(options: FakeNotifierOptions = {}): FakeNotifier {
  const state = optionsSchema.parse(options)
  const scheduledById = new Map<string, ScheduledNotification>()
  const listeners = new Set<(response: NotificationResponse) => void>()
  const dismissedIds: string[] = []
  let logButtonTitle: string | null = null
  let lastResponse: NotificationResponse | null = null
  let promptCount = 0

  return {
    getPermission: async () => state.notificationPermission,
    async requestPermission() {
      if (state.notificationPermission === 'undecided') {
        promptCount += 1
        state.notificationPermission = state.notificationPromptAnswer
      }
      return state.notificationPermission
    },
    async schedule(id, time, content) {
      if (!scheduledById.has(id) && scheduledById.size >= state.maxScheduledCount)
        throw new Error(`injected scheduling failure: id=${id}, maxScheduledCount=${state.maxScheduledCount}`)
      scheduledById.set(id, { id, time, ...content })
    },
    cancel: async ids => ids.forEach(id => scheduledById.delete(id)),
    listScheduledIds: async () => [...scheduledById.keys()],
    async setLogButtonTitle(title) {
      logButtonTitle = title
    },
    async dismiss(id) {
      dismissedIds.push(id)
    },
    subscribeToResponses(listener) {
      listeners.add(listener)
      if (lastResponse)
        listener(lastResponse)
      return () => listeners.delete(listener)
    },

    listScheduled: () => [...scheduledById.values()].sort((first, second) => first.time.localeCompare(second.time)),
    getLogButtonTitle: () => logButtonTitle,
    getPromptCount: () => promptCount,
    dismissedIds,
    setPermission(permission) {
      state.notificationPermission = permission
    },
    setMaxScheduledCount(count) {
      state.maxScheduledCount = count
    },
    emitResponse(response) {
      lastResponse = response
      listeners.forEach(listener => listener(response))
    },
  }
}
