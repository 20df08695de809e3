import type { ReactElement } from 'react'
import type { CloudState } from './cloud-state'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusMessage } from '@/components/ui/status-message'
import { useFormatter, useServices, useStores } from '@/hooks/use-app-context'
import { useCloudStatusPolling, useDestinationStatus, useReplaceBackup } from '@/hooks/use-backup'
import { openMembership, useIsMember } from '@/hooks/use-membership'
import { describeCloudState } from './cloud-state'
import { RestoreButton } from './restore-button'

function CloudActions({ action }: Pick<CloudState, 'action'>): ReactElement {
  const { backup } = useStores()
  const { system } = useServices()
  const replaceBackup = useReplaceBackup('cloud')
  const backUp = (): Promise<void> => backup.getState().backUp('cloud')

  if (action === 'replace') {
    return (
      <>
        <RestoreButton />
        <Button label="Replace backup" variant="secondary" onPress={replaceBackup} />
      </>
    )
  }

  const buttonProps = {
    backUp: { label: 'Back up now', onPress: backUp },
    wait: { label: 'Backing up…', onPress: backUp, isLoading: true },
    retry: { label: 'Try again', onPress: backUp },
    openSettings: { label: 'Open Settings', onPress: system.openSettings },
    subscribe: { label: 'Become a member', onPress: () => openMembership('cloudBackup') },
  }[action]

  return (
    <>
      <Button {...buttonProps} />
      <RestoreButton variant="secondary" />
    </>
  )
}

export function CloudBackupCard(): ReactElement {
  const isSignedOut = useStore(useStores().backup, state => state.isSignedOut)
  const { action, ...statusProps } = describeCloudState({ ...useDestinationStatus('cloud'), isMember: useIsMember(), isSignedOut }, useFormatter())
  useCloudStatusPolling()

  return (
    <Card aria-live="polite">
      <StatusMessage {...statusProps}>
        <CloudActions action={action} />
      </StatusMessage>
    </Card>
  )
}
