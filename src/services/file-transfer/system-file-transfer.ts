import type { DocumentPickerOptions, DocumentPickerResult } from 'expo-document-picker'
import type { Directory, File } from 'expo-file-system'
import type { SharingOptions } from 'expo-sharing'
import type { FileTransfer, OutgoingFile } from './file-transfer'

export interface FileTransferModules {
  getDocumentAsync: (options: DocumentPickerOptions) => Promise<DocumentPickerResult>
  shareAsync: (uri: string, options: SharingOptions) => Promise<void>
  exportDirectory: Pick<Directory, 'exists' | 'create' | 'delete'>
  openExportFile: (name: string) => Pick<File, 'uri' | 'write'>
  openPickedFile: (uri: string) => Pick<File, 'exists' | 'size' | 'bytes' | 'delete'>
}

const UNIFORM_TYPE_IDENTIFIERS: Record<OutgoingFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
}

function deleteTemporaryPath(path: Pick<File, 'exists' | 'delete'>): void {
  try {
    if (path.exists)
      path.delete()
  }
  catch {
    // The path is in the cache directory, which the system purges, so a failure must not fail an import or a launch.
  }
}

export function createSystemFileTransfer({ getDocumentAsync, shareAsync, exportDirectory, openExportFile, openPickedFile }: FileTransferModules): FileTransfer {
  return {
    // The file outlives the call, because on Android the receiving app can still be reading it.
    async shareFile({ name, mimeType, text }) {
      exportDirectory.create({ idempotent: true })
      const file = openExportFile(name)
      file.write(text)
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] })
    },

    async pickFile() {
      // Android's document providers can mislabel JSON, so every type is selectable.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
      const asset = assets?.[0]
      if (!asset)
        return null

      const file = openPickedFile(asset.uri)
      return {
        name: asset.name,
        sizeBytes: file.size,
        // Without fatal, invalid bytes would silently alter the user's notes.
        readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes()),
        release: () => deleteTemporaryPath(file),
      }
    },

    deleteSharedFiles: () => deleteTemporaryPath(exportDirectory),
  }
}
