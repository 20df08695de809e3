export type NotificationPermission = 'undecided' | 'granted' | 'denied'

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>
}
