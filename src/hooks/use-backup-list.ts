import type { ListedBackup } from '@/backup/list-backups'
import type { DestinationId, FailureCode } from '@/domain/backup/backup-status'
import { useEffect, useState } from 'react'
import { getFailureCode } from '@/backup/backup-errors'
import { useStores } from './use-app-context'

type BackupList
  = | { status: 'loading' }
    | { status: 'loaded', backups: ListedBackup[] }
    | { status: 'failed', code: FailureCode }

export function useBackupList(destinationId: DestinationId): { list: BackupList, reloadList: () => void } {
  const { backup } = useStores()
  const [list, setList] = useState<BackupList>({ status: 'loading' })
  const isLoading = list.status === 'loading'

  useEffect(() => {
    if (!isLoading)
      return
    backup.getState().listBackups(destinationId).then(
      backups => setList({ status: 'loaded', backups }),
      (error: unknown) => setList({ status: 'failed', code: getFailureCode(error) }),
    )
  }, [backup, destinationId, isLoading])

  return { list, reloadList: () => setList({ status: 'loading' }) }
}
