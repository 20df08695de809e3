import type { OutgoingFile } from '@/services/file-transfer/file-transfer'
import { useState } from 'react'
import { serializeBackup } from '@/domain/backup/backup-file'
import { createSpreadsheet } from '@/domain/backup/spreadsheet'
import { getLocalDate } from '@/domain/time/timestamp'
import { showErrorToast } from './toast'
import { useServices, useStores } from './use-app-context'

export type ExportFormat = 'backup' | 'spreadsheet'

/** It reports no success, because the share sheet also resolves when the user cancels. */
export function useExport(format: ExportFormat): { isExporting: boolean, exportFile: () => Promise<void> } {
  const { backup, clock } = useStores()
  const { fileTransfer } = useServices()
  const [isExporting, setIsExporting] = useState(false)

  async function createFile(): Promise<OutgoingFile> {
    const tables = await backup.getState().readTables()
    const { readNow, preferences } = clock.getState()
    const { timestamp } = readNow()
    return format === 'backup'
      ? { name: `brimwell-backup-${getLocalDate(timestamp)}.json`, mimeType: 'application/json', text: serializeBackup(tables, timestamp) }
      : { name: `brimwell-${getLocalDate(timestamp)}.csv`, mimeType: 'text/csv', text: await createSpreadsheet(tables, preferences.separators.decimal) }
  }

  async function exportFile(): Promise<void> {
    setIsExporting(true)
    await createFile().then(fileTransfer.shareFile).catch(() => showErrorToast('Couldn’t export. Check that your phone has free storage, then try again.'))
    setIsExporting(false)
  }

  return { isExporting, exportFile }
}
