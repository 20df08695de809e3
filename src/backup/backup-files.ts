import type { BackupContext } from './backup-context'
import type { BackupFile } from '@/domain/backup/backup-file'
import type { DestinationId } from '@/domain/backup/backup-status'
import type { ParsedBackupFile } from '@/domain/backup/parse-backup-file'
import type { CloudStore } from '@/services/cloud-store/cloud-store'
import type { PickedFile } from '@/services/file-transfer/file-transfer'
import { parseBackupFile } from '@/domain/backup/parse-backup-file'
import { openDestination } from './backup-context'
import { InvalidBackupError, NewerBackupError } from './backup-errors'

export const LATEST_FILE_NAME = 'brimwell-backup.json'
export const PREVIOUS_FILE_NAME = 'brimwell-backup.json.bak'
export const MAX_IMPORT_SIZE_BYTES = 50 * 1024 * 1024

export interface BackupLocation {
  destinationId: DestinationId
  fileName: string
}

/** Resolves to null only when the file is known to be absent. */
export async function readStoredFile(store: CloudStore, fileName: string): Promise<(ParsedBackupFile & { text: string }) | null> {
  if (!await store.exists(fileName))
    return null
  const text = await store.read(fileName)
  return { ...await parseBackupFile(text), text }
}

export async function findNewestValidFile(store: CloudStore): Promise<{ fileName: string, file: BackupFile } | null> {
  for (const fileName of [LATEST_FILE_NAME, PREVIOUS_FILE_NAME]) {
    const storedFile = await readStoredFile(store, fileName)
    if (storedFile?.status === 'valid')
      return { fileName, file: storedFile.file }
  }
  return null
}

function requireValidFile(parsedFile: ParsedBackupFile, fileName: string): BackupFile {
  if (parsedFile.status === 'newerSchema')
    throw new NewerBackupError(fileName)
  if (parsedFile.status === 'invalid')
    throw new InvalidBackupError(fileName, parsedFile.reason)
  return parsedFile.file
}

export async function loadStoredFile(context: BackupContext, { destinationId, fileName }: BackupLocation): Promise<BackupFile> {
  const storedFile = await readStoredFile(await openDestination(context, destinationId), fileName)
  return requireValidFile(storedFile ?? { status: 'invalid', reason: 'This backup is no longer there.' }, fileName)
}

export async function loadPickedFile({ name, sizeBytes, readText, release }: PickedFile): Promise<BackupFile> {
  try {
    if (sizeBytes > MAX_IMPORT_SIZE_BYTES)
      throw new InvalidBackupError(name, 'The file is larger than 50 MB, the most that Brimwell can import.')
    const text = await readText().catch((cause: unknown) => {
      throw new InvalidBackupError(name, 'The file couldn’t be read as UTF-8 text. Choose a backup file as Brimwell exported it.', { cause })
    })
    return requireValidFile(await parseBackupFile(text), name)
  }
  finally {
    release()
  }
}
