import type { FileTransfer } from '@/services/file-transfer/file-transfer'

export interface FakeFileTransferOptions {}

export type FakeFileTransfer = FileTransfer

export function createFakeFileTransfer(_options: FakeFileTransferOptions = {}): FakeFileTransfer {
  return { shareFile: async () => {}, pickFile: async () => null, deleteSharedFiles() {} }
}
