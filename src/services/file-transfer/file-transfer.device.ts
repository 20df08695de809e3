import type { FileTransfer } from './file-transfer'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { createSystemFileTransfer } from './system-file-transfer'

export function createDeviceFileTransfer(): FileTransfer {
  const exportDirectory = new Directory(Paths.cache, 'exports')

  return createSystemFileTransfer({
    getDocumentAsync,
    shareAsync,
    exportDirectory,
    openExportFile: name => new File(exportDirectory, name),
    openPickedFile: uri => new File(uri),
  })
}
