import type { CloudStore } from './cloud-store'
import type { ICloudFileState, ICloudModule } from './icloud-store'
import { createICloudStore } from './icloud-store'

const NAME = 'backup.json'
const ABSENT: ICloudFileState = { isOnDisk: false, isCurrent: false, isUploaded: false, uploadErrorCode: null }
const CURRENT: ICloudFileState = { isOnDisk: true, isCurrent: true, isUploaded: true, uploadErrorCode: null }

function createStore({ isOnline = true } = {}) {
  const iCloud = {
    hasIdentityToken: jest.fn(async (): Promise<boolean> => true),
    openContainer: jest.fn(async () => {}),
    listFileNames: jest.fn(async () => [NAME]),
    getFileState: jest.fn(async () => CURRENT),
    startDownload: jest.fn(async () => {}),
    readText: jest.fn(async () => '{"a":1}'),
    writeText: jest.fn(async () => {}),
  } satisfies ICloudModule
  return { iCloud, store: createICloudStore(iCloud, async () => isOnline) }
}

/** Runs every timer, and returns the value of request or the code of its error. */
async function settleRequest(request: Promise<unknown>) {
  const result = request.catch(error => ({ errorCode: error.code }))
  await jest.runAllTimersAsync()
  return result
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe.each<[string, (store: CloudStore) => Promise<unknown>]>([
  ['exists', store => store.exists(NAME)],
  ['read', store => store.read(NAME)],
  ['write', store => store.write(NAME, '{}')],
])('%s', (_methodName, callMethod) => {
  it('rejects as signedOut without an identity token', async () => {
    const { store, iCloud } = createStore()
    iCloud.hasIdentityToken.mockResolvedValue(false)

    expect(await settleRequest(callMethod(store))).toEqual({ errorCode: 'signedOut' })
  })

  it('rejects as signedOut when the container is unavailable', async () => {
    const { store, iCloud } = createStore()
    iCloud.openContainer.mockRejectedValue(Object.assign(new Error('native error'), { code: 'ERR_CONTAINER_UNAVAILABLE' }))

    expect(await settleRequest(callMethod(store))).toEqual({ errorCode: 'signedOut' })
  })

  it('rejects as offline without a connection', async () => {
    expect(await settleRequest(callMethod(createStore({ isOnline: false }).store))).toEqual({ errorCode: 'offline' })
  })

  it('rejects as failed when opening the container blocks', async () => {
    const { store, iCloud } = createStore()
    iCloud.openContainer.mockReturnValue(new Promise(() => {}))

    expect(await settleRequest(callMethod(store))).toEqual({ errorCode: 'failed' })
  })
})

describe('existence', () => {
  it('is true for a listed file that is not on disk', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue(ABSENT)

    expect(await settleRequest(store.exists(NAME))).toBe(true)
  })

  it('is true for a file on disk that is not listed yet', async () => {
    const { store, iCloud } = createStore()
    iCloud.listFileNames.mockResolvedValue([])

    expect(await settleRequest(store.exists(NAME))).toBe(true)
  })

  it('is true for a file that the listing gains 4 seconds after the container opens', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue(ABSENT)
    iCloud.listFileNames.mockResolvedValue([])
    setTimeout(() => iCloud.listFileNames.mockResolvedValue([NAME]), 4000)

    expect(await settleRequest(store.exists(NAME))).toBe(true)
  })

  it('is false for a file that is neither listed nor on disk', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue(ABSENT)

    expect(await settleRequest(store.exists('other.json'))).toBe(false)
  })

  it('is an error, not false, when the listing never finishes', async () => {
    const { store, iCloud } = createStore()
    iCloud.listFileNames.mockReturnValue(new Promise(() => {}))

    expect(await settleRequest(store.exists(NAME))).toEqual({ errorCode: 'notDownloaded' })
  })
})

describe('reading', () => {
  it('returns a current file without a download', async () => {
    const { store, iCloud } = createStore()

    expect(await settleRequest(store.read(NAME))).toBe('{"a":1}')
    expect(iCloud.startDownload).not.toHaveBeenCalled()
  })

  it('waits for a download of 59 seconds', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue(ABSENT)
    iCloud.startDownload.mockImplementation(async () => void setTimeout(() => iCloud.getFileState.mockResolvedValue(CURRENT), 59_000))

    expect(await settleRequest(store.read(NAME))).toBe('{"a":1}')
  })

  it('rejects as notDownloaded instead of returning an outdated local version', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue({ ...CURRENT, isCurrent: false })

    expect(await settleRequest(store.read(NAME))).toEqual({ errorCode: 'notDownloaded' })
  })

  it('rejects as failed for an absent file', async () => {
    const { store, iCloud } = createStore()
    iCloud.getFileState.mockResolvedValue(ABSENT)

    expect(await settleRequest(store.read('other.json'))).toEqual({ errorCode: 'failed' })
  })
})

describe('writing', () => {
  it('passes the text unchanged', async () => {
    const { store, iCloud } = createStore()
    await settleRequest(store.write(NAME, '{"note":"thé 🍵"}'))

    expect(iCloud.writeText).toHaveBeenCalledWith(NAME, '{"note":"thé 🍵"}')
  })

  it('rejects a native error as failed', async () => {
    const { store, iCloud } = createStore()
    iCloud.writeText.mockRejectedValue(new Error('native error'))

    expect(await settleRequest(store.write(NAME, '{}'))).toEqual({ errorCode: 'failed' })
  })
})

it.each([
  { isUploaded: true, uploadErrorCode: null, status: 'uploaded' },
  { isUploaded: false, uploadErrorCode: null, status: 'waiting' },
  { isUploaded: false, uploadErrorCode: 4355, status: 'waiting' },
  { isUploaded: false, uploadErrorCode: 4354, status: 'full' },
])('reports $status for isUploaded=$isUploaded and uploadErrorCode=$uploadErrorCode', async ({ status, ...fileState }) => {
  const { store, iCloud } = createStore()
  iCloud.getFileState.mockResolvedValue({ ...CURRENT, ...fileState })

  expect(await settleRequest(store.getUploadStatus(NAME))).toBe(status)
})
