import type { System } from './system'
import { openSettings, openURL } from 'expo-linking'
import { Alert, Appearance, AppState } from 'react-native'

export function createDeviceSystem(): System {
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ] as const
      Alert.alert(title, message, [...buttons], { cancelable: true, onDismiss: () => resolve(false) })
    }),

    openSettings,

    async openUrl(url) {
      await openURL(url)
    },

    setAppearance: appearance => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        listener(status === 'active' || status === 'background' ? status : 'inactive')
      })
      return () => subscription.remove()
    },
  }
}
