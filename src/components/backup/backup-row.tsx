import type { ReactElement } from 'react'
import type { DestinationStatus } from '@/domain/backup/backup-status'
import type { Formatter } from '@/domain/format/formatter'
import { router } from 'expo-router'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { ListRow } from '@/components/ui/list-row'
import { getLocalDate } from '@/domain/time/timestamp'
import { useFormatter, useServices } from '@/hooks/use-app-context'
import { useDestinationStatus } from '@/hooks/use-backup'
import { useIsMember } from '@/hooks/use-membership'

function describeCloudStatus({ pause, failure, lastBackup }: DestinationStatus, isMember: boolean, formatter: Formatter): string {
  if (isMember && pause)
    return 'Paused'
  if (isMember && failure)
    return 'Needs attention'
  return lastBackup ? formatter.formatRelativeDate(getLocalDate(lastBackup.createdAt)) : 'Not yet'
}

export function BackupRow(): ReactElement {
  const hasCloud = useServices().cloudStore !== null
  const cloudStatus = describeCloudStatus(useDestinationStatus('cloud'), useIsMember(), useFormatter())
  const rowProps = hasCloud ? { icon: CloudUpload, value: cloudStatus } : { icon: ArchiveRestore }
  return <ListRow {...rowProps} color="water" title="Backup" onPress={() => router.navigate('/backup')} />
}
