import type { BackupContext } from './backup-context'
import type { BackupLocation } from './backup-files'
import type { EntryIndex } from '@/domain/backup/backup-file'
import type { DestinationId } from '@/domain/backup/backup-status'
import type { Timestamp } from '@/domain/time/timestamp'
import type { CloudStore } from '@/services/cloud-store/cloud-store'
import { indexEntries, listMissingKeys } from '@/domain/backup/backup-file'
import { PRE_RESTORE_FILE_NAMES } from '@/storage/backup-values'
import { openDestination } from './backup-context'
import { LATEST_FILE_NAME, PREVIOUS_FILE_NAME, readStoredFile } from './backup-files'

interface BackupSummary {
  createdAt: Timestamp
  entryCount: number
  /** Entries that are on the phone and not in the file. */
  droppedEntryCount: number
}

type FileDescription = ({ status: 'valid' } & BackupSummary) | { status: 'invalid' | 'newerSchema' }

export type ListedBackup = FileDescription & { location: BackupLocation, kind: 'latest' | 'previous' | 'preRestore' }

async function describeFile(store: CloudStore, fileName: string, phoneEntries: EntryIndex): Promise<FileDescription | null> {
  const storedFile = await readStoredFile(store, fileName)
  if (storedFile?.status !== 'valid')
    return storedFile && { status: storedFile.status }

  const fileEntries = await indexEntries(storedFile.file.tables)
  const droppedEntryCount = listMissingKeys(phoneEntries.keys(), fileEntries).length
  return { status: 'valid', createdAt: storedFile.file.createdAt, entryCount: fileEntries.size, droppedEntryCount }
}

/** Validates the files of destinationId one at a time, so that only one is in memory. */
export async function listBackups(context: BackupContext, destinationId: DestinationId, phoneEntries: EntryIndex): Promise<ListedBackup[]> {
  const store = await openDestination(context, destinationId)
  const preRestoreFileNames = destinationId === 'local' ? context.database.device.read(PRE_RESTORE_FILE_NAMES) : []
  const candidates: Array<[string, ListedBackup['kind']]> = [
    [LATEST_FILE_NAME, 'latest'],
    [PREVIOUS_FILE_NAME, 'previous'],
    ...preRestoreFileNames.map((fileName): [string, 'preRestore'] => [fileName, 'preRestore']),
  ]

  const backups: ListedBackup[] = []
  for (const [fileName, kind] of candidates) {
    const description = await describeFile(store, fileName, phoneEntries)
    if (description)
      backups.push({ ...description, kind, location: { destinationId, fileName } })
  }
  return backups
}
