import type { FailureCode } from '@/domain/backup/backup-status'
import { CloudStoreError } from '@/services/cloud-store/cloud-store'

export class NewerBackupError extends Error {
  constructor(fileName: string) {
    super(`schemaVersion is newer than BACKUP_SCHEMA_VERSION: fileName=${fileName}`)
    this.name = 'NewerBackupError'
  }
}

export class InvalidBackupError extends Error {
  /** A sentence for the user. */
  readonly reason: string

  constructor(fileName: string, reason: string, options?: ErrorOptions) {
    super(`backup file is invalid: fileName=${fileName}, reason=${reason}`, options)
    this.name = 'InvalidBackupError'
    this.reason = reason
  }
}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof NewerBackupError)
    return 'newerSchema'
  return error instanceof CloudStoreError ? error.code : 'failed'
}
