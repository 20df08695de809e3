import type { ReactElement } from 'react'
import { hasBackupNotice } from '@/domain/backup/backup-status'
import { useDestinationStatus } from '@/hooks/use-backup'
import { useToday } from '@/hooks/use-clock'
import { useIsMember } from '@/hooks/use-membership'
import { useSettings } from '@/hooks/use-settings'
import { BackupNotice } from './backup-notice'

/** Today's one notice about backups. Missing data on this phone comes before iCloud. */
export function BackupBanner(): ReactElement | null {
  const today = useToday()
  const isMember = useIsMember()
  const { autoBackup } = useSettings()
  const localStatus = useDestinationStatus('local')
  const cloudStatus = useDestinationStatus('cloud')

  if (hasBackupNotice(localStatus, today))
    return <BackupNotice destinationId="local" isDismissible />
  if (isMember && autoBackup && hasBackupNotice(cloudStatus, today))
    return <BackupNotice destinationId="cloud" isDismissible />
  return null
}
