import * as Notifications from 'expo-notifications'
import { createDeviceNotifier } from './notifier.device'

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const GRANTED_STATUS = { status: 'granted', granted: true, canAskAgain: true }

function mockNativePermission(permissionStatus: object, importance = Notifications.AndroidImportance.HIGH) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permissionStatus as Notifications.NotificationPermissionsStatus)
  jest.mocked(Notifications.setNotificationChannelAsync).mockResolvedValue({ importance } as Notifications.NotificationChannel)
}

describe('getPermission on Android', () => {
  // The statuses are those that NotificationPermissionsModule.kt of expo-notifications resolves to.
  it.each([
    ['granted', 'after the user has agreed', GRANTED_STATUS],
    ['undecided', 'before the first prompt', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', 'after the final refusal', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', 'with the permission held but notifications switched off', { status: 'denied', granted: true, canAskAgain: true }],
  ])('resolves to %s %s', async (expected, _condition, permissionStatus) => {
    mockNativePermission(permissionStatus)

    expect(await createDeviceNotifier().getPermission()).toBe(expected)
  })

  it('resolves to denied when the channel is blocked', async () => {
    mockNativePermission(GRANTED_STATUS, Notifications.AndroidImportance.NONE)

    expect(await createDeviceNotifier().getPermission()).toBe('denied')
  })
})

it('schedules a daily trigger on the channel, with the category of the log button', async () => {
  await createDeviceNotifier().schedule('water-0905', '09:05', { title: 'Title', body: 'Body', hasLogButton: true })

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'water-0905',
    content: { title: 'Title', body: 'Body', sound: true, categoryIdentifier: 'water' },
    trigger: { type: 'daily', hour: 9, minute: 5, channelId: 'reminders' },
  })
})

it('delivers the response that launched the app to a new listener', () => {
  const launchResponse = { actionIdentifier: 'log', notification: { date: 1000, request: { identifier: 'water-0905' } } }
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(launchResponse as Notifications.NotificationResponse)
  const listener = jest.fn()

  createDeviceNotifier().subscribeToResponses(listener)

  expect(listener.mock.calls).toEqual([[{ id: 'water-0905', deliveredAt: 1000, action: 'log' }]])
})
