import type { ReactElement } from 'react'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useState } from 'react'
import { useStore } from 'zustand'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useServices, useStores } from '@/hooks/use-app-context'

const OPEN_SETTINGS_ERROR_MESSAGE = 'Couldn’t open Settings. Open it from your home screen and allow notifications for Brimwell.'

/** An undecided permission matters only with a reminder on, as after a first refusal on Android, which can ask again. */
export function PermissionBanner({ hasEnabledReminder }: { hasEnabledReminder: boolean }): ReactElement | null {
  const { system } = useServices()
  const { reminders } = useStores()
  const permission = useStore(reminders, state => state.permission)
  const [hasOpenFailed, setHasOpenFailed] = useState(false)
  const canPrompt = permission === 'undecided' && hasEnabledReminder

  if (permission !== 'denied' && !canPrompt)
    return null
  return (
    <Banner
      icon={BellOff}
      color="error"
      title="Notifications are off"
      message={hasOpenFailed ? OPEN_SETTINGS_ERROR_MESSAGE : 'Reminders can’t reach you until you allow notifications for Brimwell.'}
    >
      {canPrompt && <Button label="Allow" size="small" onPress={() => reminders.getState().requestPermission()} />}
      <Button label="Open Settings" variant="secondary" size="small" onPress={() => system.openSettings().catch(() => setHasOpenFailed(true))} />
    </Banner>
  )
}
