import type { CloudErrorCode, CloudStore } from './cloud-store'
import { applyTimeout, waitForDuration } from '@/domain/scheduling/timeout'
import { getNativeErrorCode } from '@/services/native-error'
import { CloudStoreError } from './cloud-store'

export interface ICloudFileState {
  /** false proves nothing: a file that is not downloaded can be absent from disk. */
  isOnDisk: boolean
  /** The newest version that this device knows of is downloaded. */
  isCurrent: boolean
  isUploaded: boolean
  uploadErrorCode: number | null
}

/** modules/icloud-store */
export interface ICloudModule {
  hasIdentityToken: () => Promise<boolean>
  openContainer: () => Promise<void>
  listFileNames: () => Promise<string[]>
  getFileState: (name: string) => Promise<ICloudFileState>
  startDownload: (name: string) => Promise<void>
  readText: (name: string) => Promise<string>
  writeText: (name: string, text: string) => Promise<void>
}

const CALL_TIMEOUT_MS = 30_000
const DOWNLOAD_TIMEOUT_MS = 60_000
const POLL_INTERVAL_MS = 500

/** iCloud fills a newly opened container's listing in the background, and does not report when it is complete. */
const INITIAL_LISTING_DELAY_MS = 5000

/** NSUbiquitousFileNotUploadedDueToQuotaError */
const QUOTA_ERROR_CODE = 4354

/** Applies the timeout to a native call, and converts its rejection to a CloudStoreError. */
function awaitNativeCall<Value>(call: Promise<Value>, description: string, timeoutCode: CloudErrorCode = 'failed'): Promise<Value> {
  const convertedCall = call.catch((cause: unknown) => {
    const nativeCode = getNativeErrorCode(cause)
    // The container is unavailable when iCloud Drive is off, for the account or for this app.
    throw new CloudStoreError(nativeCode === 'ERR_CONTAINER_UNAVAILABLE' ? 'signedOut' : 'failed', `${description} failed: code=${nativeCode}`, { cause })
  })
  return applyTimeout(convertedCall, CALL_TIMEOUT_MS, new CloudStoreError(timeoutCode, `${description} timed out: timeoutMs=${CALL_TIMEOUT_MS}`))
}

export function createICloudStore(iCloud: ICloudModule, isOnline: () => Promise<boolean>): CloudStore {
  let initialListing: Promise<void> | null = null

  function isSignedIn(): Promise<boolean> {
    return awaitNativeCall(iCloud.hasIdentityToken(), 'hasIdentityToken()')
  }

  function getFileState(name: string): Promise<ICloudFileState> {
    return awaitNativeCall(iCloud.getFileState(name), `getFileState(${name})`)
  }

  /** Offline, the listing is stale and a write succeeds locally, so both are refused. */
  async function openContainer(): Promise<void> {
    if (!await isSignedIn())
      throw new CloudStoreError('signedOut', 'ubiquityIdentityToken is nil')
    if (!await awaitNativeCall(isOnline(), 'isOnline()'))
      throw new CloudStoreError('offline', 'device has no network connection')
    await awaitNativeCall(iCloud.openContainer(), 'openContainer()')
    initialListing ??= waitForDuration(INITIAL_LISTING_DELAY_MS)
  }

  /** The listing can lag behind this device's own write, so a file on disk counts too. */
  async function isFileKnown(name: string): Promise<boolean> {
    const names = await awaitNativeCall(iCloud.listFileNames(), 'listFileNames()', 'notDownloaded')
    return names.includes(name) || (await getFileState(name)).isOnDisk
  }

  async function checkExistence(name: string): Promise<boolean> {
    await openContainer()
    if (await isFileKnown(name))
      return true
    await initialListing
    return isFileKnown(name)
  }

  async function downloadFile(name: string): Promise<void> {
    if ((await getFileState(name)).isCurrent)
      return
    await awaitNativeCall(iCloud.startDownload(name), `startDownload(${name})`)
    for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      await waitForDuration(POLL_INTERVAL_MS)
      if ((await getFileState(name)).isCurrent)
        return
    }
    throw new CloudStoreError('notDownloaded', `download timed out: name=${name}, timeoutMs=${DOWNLOAD_TIMEOUT_MS}`)
  }

  return {
    isSignedIn,
    exists: checkExistence,

    async read(name) {
      if (!await checkExistence(name))
        throw new CloudStoreError('failed', `file does not exist: name=${name}`)
      await downloadFile(name)
      return awaitNativeCall(iCloud.readText(name), `readText(${name})`, 'notDownloaded')
    },

    async write(name, json) {
      await openContainer()
      await awaitNativeCall(iCloud.writeText(name, json), `writeText(${name})`)
    },

    async getUploadStatus(name) {
      const { isUploaded, uploadErrorCode } = await getFileState(name)
      if (uploadErrorCode === QUOTA_ERROR_CODE)
        return 'full'
      // iOS retries after any other upload error.
      return isUploaded ? 'uploaded' : 'waiting'
    },
  }
}
