import type { NotificationPermission, NotificationResponse, Notifier } from './notifier'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { parseTimeOfDay } from '@/domain/time/minute-of-day'

// Importing expo-notifications only reads a local flag. It registers for push and contacts a server
// once getExpoPushTokenAsync or setAutoServerRegistrationEnabledAsync has set that flag, so never call either.

const CHANNEL_ID = 'reminders'
const LOG_CATEGORY_ID = 'water'
const LOG_ACTION_ID = 'log'

/** Android prompts only after a channel exists. Creating it again keeps the user's changes, and returns them. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android')
    return null
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH, showBadge: false })
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel()
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return 'denied'

  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === Notifications.PermissionStatus.GRANTED)
    return 'granted'
  // Android 13+ reports the status 'denied' before any prompt, and with granted true when notifications are switched off.
  return canAskAgain && !granted ? 'undecided' : 'denied'
}

function toResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): NotificationResponse {
  return { id: notification.request.identifier, deliveredAt: notification.date, action: actionIdentifier === LOG_ACTION_ID ? 'log' : 'open' }
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground. Android shows no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  })

  return {
    getPermission,

    async requestPermission() {
      await ensureChannel()
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      return getPermission()
    },

    async schedule(id, time, { title, body, hasLogButton }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, ...(hasLogButton ? { categoryIdentifier: LOG_CATEGORY_ID } : {}) },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, ...parseTimeOfDay(time), channelId: CHANNEL_ID },
      })
    },

    async cancel(ids) {
      for (const id of ids)
        await Notifications.cancelScheduledNotificationAsync(id)
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return requests.map(request => request.identifier)
    },

    async setLogButtonTitle(buttonTitle) {
      // With opensAppToForeground false, a terminated app would never receive the response.
      await Notifications.setNotificationCategoryAsync(LOG_CATEGORY_ID, [{ identifier: LOG_ACTION_ID, buttonTitle, options: { opensAppToForeground: true } }])
    },

    dismiss: Notifications.dismissNotificationAsync,

    subscribeToResponses(listener) {
      function deliverResponse(response: Notifications.NotificationResponse): void {
        listener(toResponse(response))
        Notifications.clearLastNotificationResponse()
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse)
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse)
        deliverResponse(launchResponse)
      return () => subscription.remove()
    },
  }
}
