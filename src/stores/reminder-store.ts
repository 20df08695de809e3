import type { StoreApi } from 'zustand/vanilla'
import type { StoreDependencies } from './core-stores'
import type { ReminderConfig } from '@/domain/reminders/reminder-config'
import type { NotificationPermission, NotificationResponse } from '@/services/notifier/notifier'
import { createStore } from 'zustand/vanilla'
import { hasEnabledReminder } from '@/domain/reminders/reminder-plan'
import { createTaskQueue } from '@/domain/scheduling/task-queue'
import { HANDLED_RESPONSE_KEYS, HAS_OFFERED_REMINDERS } from '@/storage/reminder-values'
import { REMINDER_CONFIG } from '@/storage/stored-values'
import { createScheduleSynchronizer } from './schedule-synchronizer'

/** Android redelivers the response that created the activity, however many have followed it. */
const MAX_HANDLED_RESPONSE_COUNT = 200

export interface ReminderState {
  /** Its scheduledIds are not kept current; only the stored ones are. */
  config: ReminderConfig
  /** null until it is first read, and while the system's prompt is open. */
  permission: NotificationPermission | null
  hasSchedulingError: boolean
  isOfferVisible: boolean
  /** Reads the permission and updates the schedule, after any earlier call has ended. It never rejects. */
  refresh: () => Promise<void>
  /** Like refresh, but first shows the system's prompt when the permission is undecided. */
  requestPermission: () => Promise<void>
  /** Rejects only when the write fails; storage and store are then unchanged. A scheduling failure sets hasSchedulingError. */
  saveConfig: (config: ReminderConfig) => Promise<void>
  /** Keeps the offer from appearing after a later drink. */
  recordOfferShown: () => void
  dismissOffer: () => void
  /** Returns true for only the first call with response, across restarts. Throws when the write fails. */
  claimResponse: (response: NotificationResponse) => boolean
}

export type ReminderStore = StoreApi<ReminderState>

export function createReminderStore(dependencies: StoreDependencies): ReminderStore {
  const { services: { notifier }, database } = dependencies
  const synchronizeSchedule = createScheduleSynchronizer(dependencies)
  const runExclusively = createTaskQueue()

  const store = createStore<ReminderState>((set, get) => {
    function enqueueUpdate(readPermission: () => Promise<NotificationPermission>): Promise<void> {
      return runExclusively(async () => {
        try {
          const permission = await readPermission()
          set({ permission })
          await synchronizeSchedule(permission)
          set({ hasSchedulingError: false })
        }
        catch {
          set({ hasSchedulingError: true })
        }
      })
    }

    return {
      config: database.read(REMINDER_CONFIG),
      permission: null,
      hasSchedulingError: false,
      isOfferVisible: false,

      refresh: () => enqueueUpdate(notifier.getPermission),

      requestPermission() {
        if (get().permission === 'undecided')
          set({ permission: null })
        return enqueueUpdate(notifier.requestPermission)
      },

      async saveConfig(config) {
        database.write(REMINDER_CONFIG, { ...config, scheduledIds: database.read(REMINDER_CONFIG).scheduledIds })
        set({ config, isOfferVisible: false })
        await get().refresh()
      },

      recordOfferShown() {
        try {
          database.device.write(HAS_OFFERED_REMINDERS, true)
        }
        catch {
          // The offer then appears once more, after a later drink.
        }
      },

      dismissOffer: () => set({ isOfferVisible: false }),

      claimResponse({ id, deliveredAt, action }) {
        const responseKey = [id, deliveredAt, action].join('/')
        const handledKeys = database.device.read(HANDLED_RESPONSE_KEYS)
        if (handledKeys.includes(responseKey))
          return false
        database.device.write(HANDLED_RESPONSE_KEYS, [...handledKeys, responseKey].slice(-MAX_HANDLED_RESPONSE_COUNT))
        return true
      },
    }
  })

  subscribeToDependencies(store, dependencies)
  return store
}

function subscribeToDependencies(store: ReminderStore, { database, clock, settings, beverageCategories, entries }: StoreDependencies): void {
  const { refresh, requestPermission } = store.getState()

  database.subscribeToReplacement(() => {
    const config = database.read(REMINDER_CONFIG)
    store.setState({ config, isOfferVisible: false })
    // A restore can turn on the first reminder of a new phone, which has never been asked for permission.
    void (hasEnabledReminder(config) ? requestPermission() : refresh())
  })

  clock.subscribe((state, previousState) => {
    if (state.now.timeZone !== previousState.now.timeZone)
      void refresh()
  })

  // The log button's title names the first drink and its volume.
  beverageCategories.subscribe(refresh)
  settings.subscribe((state, previousState) => {
    if (state.settings.volumeUnit !== previousState.settings.volumeUnit)
      void refresh()
  })

  entries.subscribe(({ lastChange }) => {
    const isDrinkAdded = lastChange?.added?.some(({ table }) => table === 'drinkEntries')
    if (isDrinkAdded && !store.getState().config.waterEnabled && !database.device.read(HAS_OFFERED_REMINDERS))
      store.setState({ isOfferVisible: true })
  })
}
