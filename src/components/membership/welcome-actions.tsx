import type { ReactElement } from 'react'
import { useNavigation } from 'expo-router'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useSettings } from '@/hooks/use-settings'
import { useSheet } from '@/hooks/use-sheet'

/** The footer for a new member. Every button returns to the screen that opened the sheet. */
export function WelcomeActions(): ReactElement {
  const navigation = useNavigation()
  const { settings, backup } = useStores()
  const { commit, saveError } = useSheet(false)
  const { cloudStore } = useServices()
  const { autoBackup } = useSettings()
  // The initial value holds, so that the buttons do not change while the sheet closes.
  const [isBackupOffered] = useState(cloudStore !== null && !autoBackup)

  function enableAutoBackup(): void {
    settings.getState().updateSettings({ autoBackup: true })
    void backup.getState().refresh()
  }

  if (!isBackupOffered)
    return <Button label="Continue" onPress={() => navigation.goBack()} />

  return (
    <>
      <AppText variant="secondary" color="textSecondary" isCentered>Back up to your own iCloud once a day, so a lost phone never costs you your history.</AppText>
      <FieldError>{saveError}</FieldError>
      <Button label="Turn on automatic backup" onPress={() => commit(enableAutoBackup)} />
      <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
    </>
  )
}
