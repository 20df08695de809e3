import type { DocumentPickerResult } from 'expo-document-picker'
import { createSystemFileTransfer } from './system-file-transfer'

const PICKED: DocumentPickerResult = { canceled: false, assets: [{ name: 'backup.json', uri: 'file:///cache/copy.json', lastModified: 0 }] }

function createTransfer(bytes = new Uint8Array(), pickerResult: DocumentPickerResult = PICKED) {
  const sharedFiles: unknown[] = []
  const exportedTexts = new Map<string, string | Uint8Array>()
  const pickedFile = { exists: true, size: bytes.length, bytes: jest.fn(async () => bytes), delete: jest.fn() }
  const transfer = createSystemFileTransfer({
    getDocumentAsync: async () => pickerResult,
    shareAsync: async (uri, options) => void sharedFiles.push({ text: exportedTexts.get(uri), ...options }),
    exportDirectory: { exists: true, create() {}, delete: () => exportedTexts.clear() },
    openExportFile: name => ({ uri: `file:///cache/${name}`, write: text => void exportedTexts.set(`file:///cache/${name}`, text) }),
    openPickedFile: () => pickedFile,
  })
  return { transfer, sharedFiles, exportedTexts, pickedFile }
}

it('writes the file before it opens the share sheet', async () => {
  const { transfer, sharedFiles } = createTransfer()
  await transfer.shareFile({ name: 'log.csv', mimeType: 'text/csv', text: 'a,b' })

  expect(sharedFiles).toEqual([{ text: 'a,b', mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }])
})

it('keeps a shared file until deleteSharedFiles', async () => {
  const { transfer, exportedTexts } = createTransfer()
  await transfer.shareFile({ name: 'backup.json', mimeType: 'application/json', text: '{}' })
  expect(exportedTexts.size).toBe(1)

  transfer.deleteSharedFiles()
  expect(exportedTexts.size).toBe(0)
})

it('resolves to null when the user cancels the picker', async () => {
  expect(await createTransfer(undefined, { canceled: true, assets: null }).transfer.pickFile()).toBeNull()
})

it('reports the size without reading the file, also when the picker omits it', async () => {
  const { transfer, pickedFile } = createTransfer(new Uint8Array(12))

  expect(await transfer.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 12 })
  expect(pickedFile.bytes).not.toHaveBeenCalled()
})

it('decodes UTF-8 without its byte order mark', async () => {
  const file = await createTransfer(new TextEncoder().encode('\uFEFFthé 🍵')).transfer.pickFile()

  expect(await file?.readText()).toBe('thé 🍵')
})

it('rejects bytes that are not UTF-8', async () => {
  const file = await createTransfer(Uint8Array.of(0x74, 0x68, 0xE9, 0x22)).transfer.pickFile()

  await expect(file?.readText()).rejects.toMatchObject({ name: 'TypeError' })
})

it('deletes the temporary copy on release', async () => {
  const { transfer, pickedFile } = createTransfer()
  const file = await transfer.pickFile()
  file?.release()

  expect(pickedFile.delete).toHaveBeenCalledTimes(1)
})
