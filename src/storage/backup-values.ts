import type { ValueDefinition } from './value-store'
import type { BackupFailure, DestinationId, LastBackup } from '@/domain/backup/backup-status'
import { z } from 'zod'
import { backupFailureSchema, lastBackupSchema } from '@/domain/backup/backup-status'
import { timestampSchema } from '@/domain/time/timestamp'

const answeredFilesSchema = z.enum(['none', 'previous', 'both'])
const lastRestoreSchema = z.object({ restoredAt: timestampSchema, preRestoreFileName: z.string() })

export type LastRestore = z.infer<typeof lastRestoreSchema>

// Values of the data instance. They are lost together with the entries, which makes the next backup ask.

/** The last iCloud backup, apart from its createdAt, which is Settings.lastBackupAt. */
export const CLOUD_BACKUP_DETAILS: ValueDefinition<Omit<LastBackup, 'createdAt'>> = {
  key: 'cloudBackupDetails',
  schema: lastBackupSchema.omit({ createdAt: true }),
  defaultValue: { entryCount: null, isUploaded: false },
}

export const LAST_LOCAL_BACKUP: ValueDefinition<LastBackup | null> = { key: 'lastLocalBackup', schema: lastBackupSchema.nullable(), defaultValue: null }

/** The local backup files that the user has agreed to replace, by confirming a restore or "Replace backup". */
export const ANSWERED_LOCAL_FILES: ValueDefinition<z.infer<typeof answeredFilesSchema>> = { key: 'answeredLocalFiles', schema: answeredFilesSchema, defaultValue: 'none' }

/** The restore that "Undo restore" reverts. */
export const LAST_RESTORE: ValueDefinition<LastRestore | null> = { key: 'lastRestore', schema: lastRestoreSchema.nullable(), defaultValue: null }

// Values of the device instance.

export const BACKUP_FAILURES: Record<DestinationId, ValueDefinition<BackupFailure | null>> = {
  cloud: { key: 'cloudBackupFailure', schema: backupFailureSchema.nullable(), defaultValue: null },
  local: { key: 'localBackupFailure', schema: backupFailureSchema.nullable(), defaultValue: null },
}

/** The names of the three pre-restore files, most recently written first. */
export const PRE_RESTORE_FILE_NAMES: ValueDefinition<string[]> = {
  key: 'preRestoreFileNames',
  schema: z.array(z.string()).length(3),
  defaultValue: ['pre-restore-3.json', 'pre-restore-2.json', 'pre-restore-1.json'],
}
