import type { ReactElement } from 'react'
import { Stack, useIsFocused } from 'expo-router'
import { useState } from 'react'
import { PUSHED_SCREEN_OPTIONS } from './stack-options'

/** Native tabs mount every tab at launch. This delays a screen's content until its first focus. */
function MountOnFocus({ children }: { children: ReactElement }): ReactElement | null {
  const isFocused = useIsFocused()
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused)
  if (isFocused && !hasBeenFocused)
    setHasBeenFocused(true)
  return hasBeenFocused ? children : null
}

export function TabStack(): ReactElement {
  return (
    <Stack screenOptions={PUSHED_SCREEN_OPTIONS} screenLayout={({ children }) => <MountOnFocus>{children}</MountOnFocus>}>
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  )
}
