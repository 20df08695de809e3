import type { FakeClockOptions } from './clock.fake'
import type { CloudStore } from '@/services/cloud-store/cloud-store'
import { z } from 'zod'
import { LATEST_FILE_NAME, PREVIOUS_FILE_NAME } from '@/backup/backup-files'
import { createTimestamp } from '@/domain/time/timestamp'
import { CloudStoreError } from '@/services/cloud-store/cloud-store'
import { createFakeClock } from './clock.fake'
import { createSampleBackups } from './sample-data/sample-backup'

const SLOW_CALL_DURATION_MS = 10_000

/** With 'waiting' and 'full' a write succeeds, as on a phone, and only getUploadStatus reports the state. */
const cloudStateSchema = z.enum(['available', 'signedOut', 'offline', 'notDownloaded', 'failed', 'slow', 'waiting', 'full'])

const optionsSchema = z.object({
  cloudState: cloudStateSchema.default('available'),
  /** Seeds the two files of another phone with that many days of entries. */
  cloudBackupDayCount: z.coerce.number<number>().int().min(1).optional(),
  /** Alters the latest of the seeded files. */
  cloudBackupFault: z.enum(['none', 'truncated', 'newerSchema']).default('none'),
})

type CloudState = z.infer<typeof cloudStateSchema>
export type FakeCloudStoreOptions = z.input<typeof optionsSchema>

export interface FakeCloudStore extends CloudStore {
  /** The text of each file by name. */
  files: Map<string, string>
  /** Also ends failAfterCalls. */
  setState: (state: CloudState) => void
  /** Lets successCount more file operations succeed, and fails every later one. */
  failAfterCalls: (successCount: number) => void
}

function createSeededFiles(options: FakeCloudStoreOptions & FakeClockOptions): Map<string, string> {
  const { cloudBackupDayCount, cloudBackupFault } = optionsSchema.parse(options)
  if (cloudBackupDayCount === undefined)
    return new Map()

  const clock = createFakeClock(options)
  const { latestText, previousText } = createSampleBackups(cloudBackupDayCount, createTimestamp(clock.getEpochMs(), clock.getTimeZone()))
  const latestTexts = {
    none: latestText,
    truncated: latestText.slice(0, latestText.length / 2),
    newerSchema: JSON.stringify({ ...JSON.parse(latestText), schemaVersion: 2 }),
  }
  return new Map([[LATEST_FILE_NAME, latestTexts[cloudBackupFault]], [PREVIOUS_FILE_NAME, previousText]])
}

export function createFakeCloudStore(options: FakeCloudStoreOptions & FakeClockOptions = {}): FakeCloudStore {
  const files = createSeededFiles(options)
  let state = optionsSchema.parse(options).cloudState
  let remainingCallCount = Infinity

  async function reachFile(name: string): Promise<void> {
    if (state === 'slow')
      await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DURATION_MS))
    if (state === 'signedOut' || state === 'offline' || state === 'notDownloaded' || state === 'failed')
      throw new CloudStoreError(state, `injected cloud failure: state=${state}, name=${name}`)
    if (remainingCallCount <= 0)
      throw new CloudStoreError('failed', `injected cloud failure: remainingCallCount=0, name=${name}`)
    remainingCallCount -= 1
  }

  return {
    files,
    isSignedIn: async () => state !== 'signedOut',
    async exists(name) {
      await reachFile(name)
      return files.has(name)
    },
    async read(name) {
      await reachFile(name)
      const text = files.get(name)
      if (text === undefined)
        throw new CloudStoreError('failed', `file does not exist: name=${name}`)
      return text
    },
    async write(name, json) {
      await reachFile(name)
      files.set(name, json)
    },
    async getUploadStatus(name) {
      await reachFile(name)
      return state === 'waiting' || state === 'full' ? state : 'uploaded'
    },
    setState(nextState) {
      state = nextState
      remainingCallCount = Infinity
    },
    failAfterCalls(successCount) {
      remainingCallCount = successCount
    },
  }
}
