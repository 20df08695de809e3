import type { CloudStore } from './cloud-store'
import { CloudStoreError } from './cloud-store'

/** The files of one directory. */
export interface LocalDirectory {
  hasFile: (name: string) => boolean
  readText: (name: string) => Promise<string>
  /** Not atomic: an interruption leaves a truncated file. */
  writeText: (name: string, text: string) => void
  /** Deletes destinationName, then renames sourceName. Only the rename is atomic. */
  moveFile: (sourceName: string, destinationName: string) => void
}

/**
 * A write fills <name>.partial, renames it to <name>.complete and moves that over <name>.
 * The rename commits the write: every operation first finishes the move of a remaining <name>.complete.
 */
export function createLocalFileStore(directory: LocalDirectory): CloudStore {
  function finishCommittedWrite(name: string): void {
    if (directory.hasFile(`${name}.complete`))
      directory.moveFile(`${name}.complete`, name)
  }

  async function accessFile<Value>(name: string, operation: () => Value | Promise<Value>): Promise<Value> {
    try {
      finishCommittedWrite(name)
      return await operation()
    }
    catch (cause) {
      throw new CloudStoreError('failed', `local file access failed: name=${name}`, { cause })
    }
  }

  return {
    isSignedIn: async () => true,
    getUploadStatus: async () => 'uploaded',
    exists: name => accessFile(name, () => directory.hasFile(name)),
    read: name => accessFile(name, () => directory.readText(name)),
    write: (name, json) => accessFile(name, () => {
      directory.writeText(`${name}.partial`, json)
      directory.moveFile(`${name}.partial`, `${name}.complete`)
      finishCommittedWrite(name)
    }),
  }
}
