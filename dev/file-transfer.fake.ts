import type { FileTransfer, OutgoingFile, PickedFile } from '@/services/file-transfer/file-transfer'
import { z } from 'zod'
import { browserFileTransfer } from './preview/browser-file-transfer'

const optionsSchema = z.object({
  fileTransferOutcome: z.enum(['success', 'error']).default('success'),
})

export type FakeFileTransferOptions = z.input<typeof optionsSchema>

export interface FakeFileTransfer extends FileTransfer {
  /** The files shared since the last deleteSharedFiles. */
  sharedFiles: OutgoingFile[]
  /** Sets what pickFile resolves to; null is a cancelled picker. overrides replace the fields derived from text. */
  setPickedText: (text: string | null, overrides?: Partial<PickedFile>) => void
}

/** In a browser it also downloads the shared file, and opens the file dialog unless a text is set. */
export function createFakeFileTransfer(options: FakeFileTransferOptions = {}): FakeFileTransfer {
  const { fileTransferOutcome } = optionsSchema.parse(options)
  const browser = typeof document === 'undefined' ? null : browserFileTransfer
  const sharedFiles: OutgoingFile[] = []
  let pickedFile: PickedFile | null = null

  function throwInjectedFailure(): void {
    if (fileTransferOutcome === 'error')
      throw new Error('injected file transfer failure: fileTransferOutcome=error')
  }

  return {
    sharedFiles,
    async shareFile(file) {
      throwInjectedFailure()
      sharedFiles.push(file)
      await browser?.shareFile(file)
    },
    async pickFile() {
      throwInjectedFailure()
      return pickedFile ?? browser?.pickFile() ?? null
    },
    deleteSharedFiles() {
      sharedFiles.length = 0
    },
    setPickedText(text, overrides) {
      pickedFile = text === null
        ? null
        : { name: 'picked.json', sizeBytes: new TextEncoder().encode(text).length, readText: async () => text, release() {}, ...overrides }
    },
  }
}
