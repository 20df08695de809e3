export interface OutgoingFile {
  name: string
  mimeType: 'application/json' | 'text/csv'
  text: string
}

export interface PickedFile {
  name: string
  sizeBytes: number
  /** Decodes the file as UTF-8, without its byte order mark. */
  readText: () => Promise<string>
  /** Deletes the app's temporary copy. */
  release: () => void
}

export interface FileTransfer {
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile: (file: OutgoingFile) => Promise<void>
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>
  /** Deletes the temporary files of earlier shareFile calls. */
  deleteSharedFiles: () => void
}
