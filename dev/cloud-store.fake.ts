import type { CloudStore } from '@/services/cloud-store/cloud-store'
import { CloudStoreError } from '@/services/cloud-store/cloud-store'

export interface FakeCloudStoreOptions {}

export type FakeCloudStore = CloudStore

export function createFakeCloudStore(_options: FakeCloudStoreOptions = {}): FakeCloudStore {
  const files = new Map<string, string>()
  return {
    isSignedIn: async () => true,
    exists: async name => files.has(name),
    async read(name) {
      const text = files.get(name)
      if (text === undefined)
        throw new CloudStoreError('failed', `file does not exist: name=${name}`)
      return text
    },
    async write(name, json) {
      files.set(name, json)
    },
    getUploadStatus: async () => 'uploaded',
  }
}
