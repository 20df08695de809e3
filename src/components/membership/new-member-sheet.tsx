import type { ReactElement, ReactNode } from 'react'
import { useNavigation } from 'expo-router'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { Sheet } from '@/components/ui/sheet'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useSettings } from '@/hooks/use-settings'
import { useSheet } from '@/hooks/use-sheet'

/** Offers automatic backup where it exists and is off. Every button returns to the screen that opened the sheet. */
export function NewMemberSheet({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation()
  const { settings } = useStores()
  const { commitWrite, saveError } = useSheet(false)
  const { cloudStore } = useServices()
  const { autoBackup } = useSettings()
  // Fixed at opening, so that accepting the offer does not change the closing sheet.
  const [isBackupOffered] = useState(cloudStore !== null && !autoBackup)

  function enableAutoBackup(): void {
    settings.getState().updateSettings({ autoBackup: true })
  }

  if (!isBackupOffered)
    return <Sheet title="Membership" footer={<Button label="Continue" onPress={() => navigation.goBack()} />}>{children}</Sheet>

  return (
    <Sheet
      title="Membership"
      footer={(
        <>
          <FieldError>{saveError}</FieldError>
          <Button label="Turn on automatic backup" onPress={() => commitWrite(enableAutoBackup)} />
          <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
        </>
      )}
    >
      {children}
      <Banner icon={RefreshCw} color="success" title="Back up automatically?" message="Once a day, to your own iCloud, so your history is there on your next phone." />
    </Sheet>
  )
}
