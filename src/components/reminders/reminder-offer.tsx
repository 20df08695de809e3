import type { ReactElement } from 'react'
import { router } from 'expo-router'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { formatInterval } from '@/domain/reminders/reminder-summary'
import { SAVE_ERROR_MESSAGE, showErrorToast, showToast } from '@/hooks/toast'
import { useFormatter, useStores } from '@/hooks/use-app-context'

function openReminders(): void {
  router.navigate('/reminders')
}

function OfferBanner(): ReactElement {
  const { reminders } = useStores()
  const formatter = useFormatter()
  const { config, recordOfferShown, dismissOffer, saveConfig, requestPermission } = useStore(reminders)

  useEffect(recordOfferShown, [recordOfferShown])

  async function enableWaterReminders(): Promise<void> {
    await Promise.all([requestPermission(), saveConfig({ ...config, waterEnabled: true })])
    const { permission, hasSchedulingError } = reminders.getState()
    // The Reminders sheet explains a refusal or a failure and has the next step.
    if (permission === 'granted' && !hasSchedulingError)
      showToast({ message: 'Water reminders are on', action: { label: 'Change', onPress: openReminders } })
    else
      openReminders()
  }

  return (
    <Banner
      icon={BellRing}
      color="water"
      title="Want a reminder to drink?"
      message={`Every ${formatInterval(config.intervalMin)} from ${formatter.formatTime(config.startTime)} to ${formatter.formatTime(config.endTime)}. You can change it any time.`}
    >
      <Button label="No thanks" variant="plain" size="small" onPress={dismissOffer} />
      <Button label="Turn on" size="small" onPress={() => enableWaterReminders().catch(() => showErrorToast(SAVE_ERROR_MESSAGE))} />
    </Banner>
  )
}

/** Appears once, after the first drink that is logged with water reminders off. */
export function ReminderOffer(): ReactElement | null {
  return useStore(useStores().reminders, state => state.isOfferVisible) ? <OfferBanner /> : null
}
