import type { ReactElement } from 'react'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ToastHost } from '@/components/ui/toast-host'
import { useServices } from '@/hooks/use-app-context'
import { useSettings } from '@/hooks/use-settings'
import { AppProviders } from '@/providers/app-providers'
import { fontSources } from '@/theme/font-sources'

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'

function RootStack(): ReactElement {
  const hasAcceptedDisclaimer = useSettings().disclaimerAcceptedAt !== null

  useEffect(hideSplashScreen, [])

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasAcceptedDisclaimer}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasAcceptedDisclaimer}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  )
}

export default function RootLayout(): ReactElement | null {
  const services = useServices()
  const [areFontsLoaded, fontError] = useFonts(fontSources)
  if (!areFontsLoaded && !fontError)
    return null

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppProviders services={services}>
          <RootStack />
          <ToastHost />
        </AppProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
