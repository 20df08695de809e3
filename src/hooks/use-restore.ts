import type { BackupLocation } from '@/backup/backup-files'
import type { RestorePreview } from '@/backup/restore'
import type { Formatter } from '@/domain/format/formatter'
import type { ConfirmRestore } from '@/stores/restore-actions'
import { getFailureCode, InvalidBackupError } from '@/backup/backup-errors'
import { describeBackup, FAILURE_TEXTS, formatEntryCount } from '@/domain/backup/backup-text'
import { playHaptic } from './haptics'
import { runWithErrorToast, showErrorToast, showToast } from './toast'
import { useFormatter, useServices, useStores } from './use-app-context'

interface Restore {
  /** Shows a failure as a toast. */
  restoreBackup: (location: BackupLocation) => Promise<void>
  undoRestore: () => Promise<void>
  /** Resolves to the message of its failure, or to null. */
  importFile: () => Promise<string | null>
}

function describeRestore(preview: RestorePreview, formatter: Formatter): string {
  const { droppedEntryCount, localOnlyEntryCount, isUndoable } = preview
  const droppedEntries = droppedEntryCount > 0 ? `, including ${formatEntryCount(droppedEntryCount, formatter)} that the backup lacks` : ''
  return [
    describeBackup(preview, formatter),
    isUndoable && `This replaces everything on this phone${droppedEntries}. You can undo it.`,
    localOnlyEntryCount > 0 && `${formatEntryCount(localOnlyEntryCount, formatter)} kept only in this phone’s daily copy will be lost for good.`,
  ].filter(Boolean).join('\n\n')
}

function describeRestoreError(error: unknown): string {
  if (error instanceof InvalidBackupError)
    return `${error.reason} Nothing was changed.`
  const code = getFailureCode(error)
  return code === 'failed' ? 'Couldn’t restore, and nothing was changed. Check that your phone has free storage, then try again.' : FAILURE_TEXTS[code].title
}

/** Each action confirms first. onRestored runs as soon as the data has been replaced. */
export function useRestore(onRestored?: () => void): Restore {
  const { backup, membership, settings } = useStores()
  const { cloudStore, system } = useServices()
  const formatter = useFormatter()

  function createConfirm(title: string, confirmLabel: string): ConfirmRestore {
    return preview => system.confirm({ title, confirmLabel, message: describeRestore(preview, formatter), isDestructive: preview.droppedEntryCount + preview.localOnlyEntryCount > 0 })
  }

  async function undoRestore(): Promise<void> {
    const { lastRestore, restoreBackup } = backup.getState()
    if (!lastRestore)
      return
    await restoreBackup({ destinationId: 'local', fileName: lastRestore.preRestoreFileName }, createConfirm('Undo the restore?', 'Undo restore')).then(
      isRestored => isRestored && showToast({ message: 'Restore undone' }),
      (error: unknown) => showErrorToast(describeRestoreError(error)),
    )
  }

  async function offerAutoBackup(): Promise<void> {
    if (cloudStore === null || !membership.getState().isMember || settings.getState().settings.autoBackup)
      return
    const isAccepted = await system.confirm({
      title: 'Back up automatically?',
      message: 'Brimwell can back up to iCloud once a day, when you open the app.',
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
    })
    if (isAccepted)
      runWithErrorToast(() => settings.getState().updateSettings({ autoBackup: true }))
  }

  async function finishRestore(isRestored: boolean): Promise<null> {
    if (isRestored) {
      onRestored?.()
      playHaptic('success')
      showToast({ message: 'Backup restored', action: backup.getState().lastRestore ? { label: 'Undo', onPress: undoRestore } : undefined })
      await offerAutoBackup()
    }
    return null
  }

  const confirmRestore = createConfirm('Restore this backup?', 'Restore')
  return {
    undoRestore,
    importFile: () => backup.getState().importFile(confirmRestore).then(finishRestore, describeRestoreError),
    async restoreBackup(location) {
      await backup.getState().restoreBackup(location, confirmRestore).then(finishRestore, (error: unknown) => showErrorToast(describeRestoreError(error)))
    },
  }
}
