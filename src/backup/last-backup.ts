import type { DestinationId, LastBackup } from '@/domain/backup/backup-status'
import type { ValueStore } from '@/storage/value-store'
import { CLOUD_BACKUP_DETAILS, LAST_LOCAL_BACKUP } from '@/storage/backup-values'
import { SETTINGS } from '@/storage/stored-values'

/** Returns the backup that this phone last wrote to destinationId, or restored from it. */
export function readLastBackup(values: ValueStore, destinationId: DestinationId): LastBackup | null {
  if (destinationId === 'local')
    return values.read(LAST_LOCAL_BACKUP)
  const { lastBackupAt } = values.read(SETTINGS)
  return lastBackupAt === null ? null : { ...values.read(CLOUD_BACKUP_DETAILS), createdAt: lastBackupAt }
}

export function writeLastBackup(values: ValueStore, destinationId: DestinationId, lastBackup: LastBackup | null): void {
  if (destinationId === 'local') {
    values.write(LAST_LOCAL_BACKUP, lastBackup)
    return
  }
  values.write(CLOUD_BACKUP_DETAILS, lastBackup ?? CLOUD_BACKUP_DETAILS.defaultValue)
  values.write(SETTINGS, { ...values.read(SETTINGS), lastBackupAt: lastBackup?.createdAt ?? null })
}
