import type { FakeOptions } from '../../dev/create-fake-services'
import { createTestStores } from '../../tests/support/test-services'
import { createMeasurementStore } from './measurement-store'

function createFixture(options: FakeOptions = {}) {
  const { services, stores } = createTestStores(options)
  const store = createMeasurementStore(services.pulseCamera, stores.clock)
  return { camera: services.pulseCamera, getState: store.getState }
}

async function measureFor(durationMs: number, options: FakeOptions = {}) {
  const fixture = createFixture(options)
  await fixture.getState().start()
  jest.advanceTimersByTime(durationMs)
  return fixture
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe('access', () => {
  it.each([['undetermined', 'ready'], ['granted', 'ready'], ['denied', 'denied'], ['unsupported', 'unsupported']] as const)(
    'shows access %s as %s without starting the camera',
    async (cameraAccess, expectedStatus) => {
      const { camera, getState } = createFixture({ cameraAccess })

      await getState().refreshAccess()

      expect([getState().status, camera.getStatus().captureCount]).toEqual([expectedStatus, 0])
    },
  )

  it('does not start the camera when the user refuses permission', async () => {
    const { camera, getState } = await measureFor(100, { cameraPermissionAnswer: 'deny' })

    expect([getState().status, camera.getStatus().captureCount]).toEqual(['denied', 0])
  })

  it('stays denied after a refusal that the system still reports as undetermined', async () => {
    const { camera, getState } = await measureFor(0, { cameraPermissionAnswer: 'deny' })
    camera.setAccess('undetermined')

    await getState().refreshAccess()

    expect(getState().status).toBe('denied')
  })

  it.each(['inactive', 'background'] as const)('starts after a permission dialog that made the app %s', async (appState) => {
    const { camera, getState } = createFixture()
    const { requestPermission } = camera
    camera.requestPermission = () => {
      getState().handleAppState(appState)
      return requestPermission()
    }

    await getState().start()

    expect(camera.getStatus().isTorchOn).toBe(true)
  })

  it('shows a camera error when the access check fails on start', async () => {
    const { camera, getState } = createFixture()
    camera.getAccess = () => Promise.reject(new Error('camera service unavailable'))

    await getState().start()

    expect(getState().status).toBe('cameraError')
  })
})

describe('outcome', () => {
  it('holds the rate and the end time after 20 s of a pulse', async () => {
    const { getState } = await measureFor(20_500, { cameraBpm: 72 })

    expect(getState().result).toEqual({ bpm: 72, quality: 'good', at: expect.stringMatching(/^2027-01-11T15:10/) })
  })

  it.each([
    ['pulse', 'result'],
    ['noise', 'unclear'],
    ['noFinger', 'noFinger'],
    ['error', 'cameraError'],
    ['stalled', 'cameraError'],
  ] as const)('ends scene %s as %s with the torch off and no timer left', async (cameraScene, expectedStatus) => {
    const { camera, getState } = await measureFor(20_500, { cameraScene })

    expect([getState().status, camera.getStatus().isTorchOn, jest.getTimerCount()]).toEqual([expectedStatus, false, 0])
  })

  it('measures correctly across a pause', async () => {
    const { camera, getState } = await measureFor(11_000, { cameraBpm: 72 })
    camera.setScene('noFinger')
    jest.advanceTimersByTime(2400)
    camera.setScene('pulse')
    jest.advanceTimersByTime(10_000)

    expect(getState().result).toMatchObject({ bpm: 72, quality: 'good' })
  })

  it.each([['pulse', true], ['noise', false]] as const)('for scene %s, isPulseSteady is %s', async (cameraScene, expected) => {
    expect((await measureFor(9000, { cameraScene })).getState().isPulseSteady).toBe(expected)
  })

  it('starts a retry with a full countdown and no result', async () => {
    const { getState } = await measureFor(20_500)

    await getState().start()

    expect(getState()).toMatchObject({ status: 'waitingForFinger', remainingSeconds: 20, waveform: [], result: null })
  })
})

describe('exposure', () => {
  it.each([[1000, false], [2000, true], [6000, false]])('with a finger for 5 s, after %i ms isExposureLocked is %s', async (durationMs, expected) => {
    expect((await measureFor(durationMs, { cameraFingerLiftS: 5 })).camera.getStatus().isExposureLocked).toBe(expected)
  })
})

describe('interruption', () => {
  it('starts one capture for a double tap', async () => {
    const { camera, getState } = createFixture({ cameraAccess: 'granted' })

    await Promise.all([getState().start(), getState().start()])

    expect([getState().status, camera.getStatus().captureCount]).toEqual(['waitingForFinger', 1])
  })

  it('does not start the camera when the screen is left before the access check ends', async () => {
    const { camera, getState } = createFixture({ cameraAccess: 'granted' })

    const started = getState().start()
    getState().leaveScreen()
    await started

    expect(camera.getStatus().captureCount).toBe(0)
  })

  it('keeps measuring while the app is inactive', async () => {
    const { getState } = await measureFor(3000)

    getState().handleAppState('inactive')

    expect(getState().status).toBe('measuring')
  })

  it('keeps an unsaved result when the app is backgrounded and the screen is left', async () => {
    const { getState } = await measureFor(20_500)

    getState().handleAppState('background')
    getState().leaveScreen()
    await getState().refreshAccess()

    expect(getState()).toMatchObject({ status: 'result', result: { bpm: 64 } })
  })
})
