import type { ReactElement } from 'react'
import { Stack } from 'expo-router'
import { PUSHED_SCREEN_OPTIONS } from '@/components/navigation/stack-options'

export const unstable_settings = { anchor: 'index' }

export default function WelcomeLayout(): ReactElement {
  return (
    <Stack screenOptions={PUSHED_SCREEN_OPTIONS}>
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  )
}
