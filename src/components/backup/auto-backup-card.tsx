import type { ReactElement } from 'react'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { RowCard } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { runWithErrorToast } from '@/hooks/toast'
import { useStores } from '@/hooks/use-app-context'
import { openMembership, useIsMember } from '@/hooks/use-membership'
import { useSettings } from '@/hooks/use-settings'

export function AutoBackupCard(): ReactElement {
  const { settings } = useStores()
  const { autoBackup } = useSettings()
  const isMember = useIsMember()

  function handleChange(isOn: boolean): void {
    if (isMember)
      runWithErrorToast(() => settings.getState().updateSettings({ autoBackup: isOn }))
    else
      openMembership('cloudBackup')
  }

  return (
    <RowCard>
      <SwitchRow icon={RefreshCw} color="water" title="Back up automatically" subtitle="Once a day, when you open the app" isOn={isMember && autoBackup} onChange={handleChange} />
    </RowCard>
  )
}
