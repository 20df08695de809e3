import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

const HAPTICS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
}

export type HapticKind = keyof typeof HAPTICS

export function playHaptic(kind: HapticKind): void {
  // The promise rejects on a device without a vibration motor.
  HAPTICS[kind]().catch(() => {})
}
