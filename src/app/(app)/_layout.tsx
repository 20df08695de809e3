import type { ReactElement } from 'react'
import { Stack } from 'expo-router'
import { PUSHED_SCREEN_OPTIONS, SHEET_OPTIONS } from '@/components/navigation/stack-options'
import { useReminderResponses } from '@/hooks/use-reminder-responses'

export const unstable_settings = { anchor: '(tabs)' }

export default function AppLayout(): ReactElement {
  useReminderResponses()

  return (
    <Stack screenOptions={({ route }) => route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : PUSHED_SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  )
}
