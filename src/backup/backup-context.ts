import type { DestinationId } from '@/domain/backup/backup-status'
import type { Timestamp } from '@/domain/time/timestamp'
import type { CloudStore } from '@/services/cloud-store/cloud-store'
import type { Services } from '@/services/services'
import type { Database } from '@/storage/database'
import { CloudStoreError } from '@/services/cloud-store/cloud-store'

/** The dependencies of the backup and restore procedures. The caller runs one procedure at a time. */
export interface BackupContext extends Pick<Services, 'cloudStore' | 'localFileStore'> {
  database: Database
  readTimestamp: () => Timestamp
}

/** Rejects with the code 'signedOut' when destinationId is iCloud and it has no account. */
export async function openDestination({ cloudStore, localFileStore }: BackupContext, destinationId: DestinationId): Promise<CloudStore> {
  if (destinationId === 'local')
    return localFileStore
  if (!cloudStore || !await cloudStore.isSignedIn())
    throw new CloudStoreError('signedOut', `no account is signed in: destinationId=${destinationId}`)
  return cloudStore
}
