import type { ReactElement } from 'react'
import type { ListedBackup } from '@/backup/list-backups'
import type { DestinationId } from '@/domain/backup/backup-status'
import Cloud from 'lucide-react-native/icons/cloud'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { FAILURE_TEXTS, formatBackupTime, formatEntryCount } from '@/domain/backup/backup-text'
import { useFormatter, useServices } from '@/hooks/use-app-context'
import { useIsRestoring } from '@/hooks/use-backup'
import { useBackupList } from '@/hooks/use-backup-list'
import { useRestore } from '@/hooks/use-restore'
import { BusyRow } from './busy-row'
import { FAILURE_ICONS } from './cloud-state'

const DESTINATIONS = {
  cloud: { icon: Cloud, color: 'water', latest: 'Latest backup', previous: 'Previous backup', emptyTitle: 'No backup in iCloud', emptySubtitle: 'Use the same Apple Account as on your old phone' },
  local: { icon: Smartphone, color: 'success', latest: 'Daily copy', previous: 'Previous daily copy', emptyTitle: 'No copy on this phone yet', emptySubtitle: 'One is made each day you open the app' },
} as const

const UNREADABLE_TEXT = { title: 'Couldn’t read the backups', message: 'Nothing was changed. Try again in a moment.' }

interface BackupListProps {
  destinationId: DestinationId
  onRestored?: () => void
}

function BackupListRow({ backup, onRestored }: { backup: ListedBackup, onRestored?: () => void }): ReactElement {
  const formatter = useFormatter()
  const isRestoring = useIsRestoring()
  const { restoreBackup } = useRestore(onRestored)
  const [isChosen, setIsChosen] = useState(false)
  const destination = DESTINATIONS[backup.location.destinationId]
  const { icon, color, label } = backup.kind === 'preRestore'
    ? { icon: Undo2, color: 'weight' as const, label: 'Before a restore' }
    : { ...destination, label: destination[backup.kind] }

  async function handlePress(): Promise<void> {
    setIsChosen(true)
    await restoreBackup(backup.location)
    setIsChosen(false)
  }

  if (backup.status !== 'valid') {
    const subtitle = backup.status === 'invalid' ? 'This file is damaged and can’t be restored' : FAILURE_TEXTS.newerSchema.title
    return <ListRow icon={TriangleAlert} color="food" title={label} subtitle={subtitle} />
  }

  const droppedEntries = backup.droppedEntryCount > 0 ? `\nLacks ${formatEntryCount(backup.droppedEntryCount, formatter)} from this phone` : ''
  const subtitle = `${label} · ${formatEntryCount(backup.entryCount, formatter)}${droppedEntries}`
  return <BusyRow icon={icon} color={color} title={formatBackupTime(backup.createdAt, formatter)} subtitle={subtitle} isBusy={isChosen} disabled={isRestoring} onPress={handlePress} />
}

export function BackupList({ destinationId, onRestored }: BackupListProps): ReactElement {
  const { system } = useServices()
  const { list, reloadList } = useBackupList(destinationId)
  const { icon, color, emptyTitle, emptySubtitle } = DESTINATIONS[destinationId]

  if (list.status === 'failed') {
    return (
      <Banner {...FAILURE_ICONS[list.code]} {...(list.code === 'failed' ? UNREADABLE_TEXT : FAILURE_TEXTS[list.code])}>
        {list.code === 'signedOut' && <Button label="Open Settings" variant="secondary" size="small" onPress={system.openSettings} />}
        <Button label="Try again" variant="secondary" size="small" onPress={reloadList} />
      </Banner>
    )
  }
  if (list.status === 'loading')
    return <RowCard><BusyRow icon={icon} color={color} title="Looking for backups…" isBusy /></RowCard>
  if (list.backups.length === 0) {
    // On a new phone, iCloud's listing can arrive late.
    const reloadButton = destinationId === 'cloud' && <IconButton icon={RefreshCw} label="Check again" onPress={reloadList} />
    return <RowCard><ListRow icon={icon} color="textSecondary" title={emptyTitle} subtitle={emptySubtitle} trailing={reloadButton} /></RowCard>
  }
  return <RowCard>{list.backups.map(backup => <BackupListRow key={backup.location.fileName} backup={backup} onRestored={onRestored} />)}</RowCard>
}
