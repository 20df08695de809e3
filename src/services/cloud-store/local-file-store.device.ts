import type { CloudStore } from './cloud-store'
import { Directory, File, Paths } from 'expo-file-system'
import { createLocalFileStore } from './local-file-store'

export function createDeviceLocalFileStore(): CloudStore {
  const directory = new Directory(Paths.document, 'backups')

  return createLocalFileStore({
    hasFile: name => new File(directory, name).exists,
    readText: name => new File(directory, name).text(),
    writeText(name, text) {
      directory.create({ idempotent: true })
      new File(directory, name).write(text)
    },
    moveFile: (sourceName, destinationName) => new File(directory, sourceName).moveSync(new File(directory, destinationName), { overwrite: true }),
  })
}
