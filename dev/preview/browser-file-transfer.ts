import type { FileTransfer, PickedFile } from '@/services/file-transfer/file-transfer'

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
    release() {},
  }
}

/** Downloads a file in place of the share sheet, and picks one with the browser's file dialog. */
export const browserFileTransfer: FileTransfer = {
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
  },

  pickFile: () => new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  }),

  deleteSharedFiles() {},
}
