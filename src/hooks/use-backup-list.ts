import type { ListedBackup } from '@/backup/list-backups'
import type { DestinationId, FailureCode } from '@/domain/backup/backup-status'
import { useEffect, useState } from 'react'
import { getFailureCode } from '@/backup/backup-errors'
import { useStores } from './use-app-context'
import { useDestinationStatus } from './use-backup'

type BackupList
  = | { status: 'loading' }
    | { status: 'loaded', backups: ListedBackup[] }
    | { status: 'failed', code: FailureCode }

/** Loads the list on mount, and again after each backup to destinationId. */
export function useBackupList(destinationId: DestinationId): { list: BackupList, reloadList: () => void } {
  const { backup } = useStores()
  const { isRunning } = useDestinationStatus(destinationId)
  const [list, setList] = useState<BackupList>({ status: 'loading' })
  const [reloadCount, setReloadCount] = useState(0)

  useEffect(() => {
    if (isRunning)
      return
    let isCurrent = true
    backup.getState().listBackups(destinationId).then(
      backups => isCurrent && setList({ status: 'loaded', backups }),
      (error: unknown) => isCurrent && setList({ status: 'failed', code: getFailureCode(error) }),
    )
    return () => {
      isCurrent = false
    }
  }, [backup, destinationId, isRunning, reloadCount])

  function reloadList(): void {
    setList({ status: 'loading' })
    setReloadCount(reloadCount + 1)
  }

  return { list, reloadList }
}
