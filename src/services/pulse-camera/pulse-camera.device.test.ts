import type { Frame } from 'react-native-vision-camera'
import { Platform } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'
import { provider } from 'react-native-vision-camera-worklets'
import { createFrame } from '../../../tests/support/camera-frames'
import { createDevicePulseCamera } from './pulse-camera.device'

jest.mock('react-native', () => ({ Platform: {} }))
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {}, CommonResolutions: {} }))
jest.mock('react-native-vision-camera-worklets', () => ({ provider: {} }))
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, argument) => callback(argument) }))

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve))
}

/** A stand-in for VisionCamera that records its calls. On Android the camera opens only with emitEvent('started'). */
function createFixture(platform: 'ios' | 'android' = 'ios') {
  const calls: string[] = []
  const recordCall = (name: string) => jest.fn(async (_?: unknown) => void calls.push(name))
  const listeners = new Map<string, (argument?: unknown) => void>()
  const addListener = (event: string) => (listener) => {
    listeners.set(event, listener)
    return { remove: () => listeners.delete(event) }
  }
  const device = { hasTorch: true, supportsExposureLocking: true, supportsWhiteBalanceLocking: true, supportsFocusLocking: false }
  const controller = {
    device,
    setTorchMode: jest.fn(async (mode: string) => void calls.push(`torch ${mode}`)),
    resetFocus: recordCall('resetFocus'),
    focusTo: recordCall('focusTo'),
    lockCurrentExposure: recordCall('lockCurrentExposure'),
    lockCurrentWhiteBalance: recordCall('lockCurrentWhiteBalance'),
    lockCurrentFocus: recordCall('lockCurrentFocus'),
  }
  const session = {
    isRunning: platform === 'ios',
    configure: async () => [controller],
    start: recordCall('start'),
    stop: recordCall('stop'),
    addOnStartedListener: addListener('started'),
    addOnErrorListener: addListener('error'),
    addOnInterruptionStartedListener: addListener('interruption'),
  }
  Object.assign(Platform, { OS: platform })
  Object.assign(provider, { createRuntimeForThread: jest.fn(() => ({ setOnFrameCallback: (_, onFrame) => listeners.set('frame', onFrame) })) })
  Object.assign(VisionCamera, {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
    createCameraSession: async () => session,
    createFrameOutput: () => ({}),
    createNormalizedMeteringPoint: (x: number, y: number) => ({ x, y }),
  })

  const camera = createDevicePulseCamera()
  const listener = { onSample: jest.fn(), onError: jest.fn() }

  async function startCapture() {
    const capture = camera.startCapture(listener)
    await flushPromises()
    return capture
  }

  async function emitEvent(event: 'started' | 'error' | 'interruption' | 'frame', argument?: Error | string | Frame) {
    listeners.get(event)?.(argument)
    await flushPromises()
  }

  return { camera, calls, controller, device, listener, startCapture, emitEvent }
}

describe('getAccess', () => {
  it.each([['not-determined', 'undetermined'], ['authorized', 'granted'], ['denied', 'denied'], ['restricted', 'denied']])('maps %s to %s', async (permission, expected) => {
    const { camera } = createFixture()
    Object.assign(VisionCamera, { cameraPermissionStatus: permission })

    expect(await camera.getAccess()).toBe(expected)
  })

  it('is unsupported without a torch', async () => {
    const { camera, device } = createFixture()
    device.hasTorch = false

    expect(await camera.getAccess()).toBe('unsupported')
  })
})

describe('start and stop', () => {
  it('turns the torch on after the session starts, and off before it stops', async () => {
    const { calls, startCapture } = createFixture()
    const capture = await startCapture()

    capture.stop()
    await flushPromises()

    expect(calls).toEqual(['start', 'torch on', 'resetFocus', 'torch off', 'stop'])
  })

  it('turns the torch on only when the Android camera has opened', async () => {
    const { calls, startCapture, emitEvent } = createFixture('android')
    await startCapture()
    expect(calls).toEqual(['start'])

    await emitEvent('started')

    expect(calls).toEqual(['start', 'torch on'])
  })

  it('stops the session when stopped before the Android camera opens', async () => {
    const { calls, startCapture, emitEvent } = createFixture('android')
    const capture = await startCapture()

    capture.stop()
    await emitEvent('started')

    expect(calls).toEqual(['start', 'resetFocus', 'torch off', 'stop'])
  })

  it('does not start the session when stopped at once', async () => {
    const { camera, calls, listener } = createFixture()

    camera.startCapture(listener).stop()
    await flushPromises()

    expect(calls).toEqual([])
  })

  it('releases the camera before the next capture starts', async () => {
    const { calls, startCapture } = createFixture()
    const capture = await startCapture()

    capture.stop()
    await startCapture()

    expect(calls.slice(-4)).toEqual(['torch off', 'stop', 'start', 'torch on'])
  })

  it('creates one worklet runtime for all captures', async () => {
    const { startCapture } = createFixture()
    const capture = await startCapture()

    capture.stop()
    await startCapture()

    expect(provider.createRuntimeForThread).toHaveBeenCalledTimes(1)
  })
})

describe('failure', () => {
  it.each([['error', new Error('camera disconnected')], ['interruption', 'unknown']] as const)('reports a session %s and stops', async (event, argument) => {
    const { calls, listener, startCapture, emitEvent } = createFixture()
    await startCapture()

    await emitEvent(event, argument)

    expect([listener.onError.mock.calls.length, calls.slice(-2)]).toEqual([1, ['torch off', 'stop']])
  })

  it('reports a torch that rejects and still stops the session', async () => {
    const { calls, controller, listener, startCapture } = createFixture()
    controller.setTorchMode.mockRejectedValue(new Error('torch unavailable'))

    await startCapture()

    expect([listener.onError.mock.calls.length, calls.at(-1)]).toEqual([1, 'stop'])
  })
})

describe('frames', () => {
  it('delivers the color of a frame and disposes it', async () => {
    const { listener, startCapture, emitEvent } = createFixture()
    const frame = createFrame('ios', { timestamp: 2 })
    await startCapture()

    await emitEvent('frame', frame)

    expect(listener.onSample).toHaveBeenCalledWith({ timestampMs: 2000, red: 200, green: 40, blue: 10 })
    expect(frame.dispose).toHaveBeenCalledTimes(1)
  })

  it('reports an unreadable frame and disposes it', async () => {
    const { listener, startCapture, emitEvent } = createFixture()
    const frame = { ...createFrame('ios'), pixelFormat: 'unknown' as const }
    await startCapture()

    await emitEvent('frame', frame)

    expect(listener.onError).toHaveBeenCalledTimes(1)
    expect(frame.dispose).toHaveBeenCalledTimes(1)
  })

  it('delivers no frame after stop', async () => {
    const { listener, startCapture, emitEvent } = createFixture()
    const capture = await startCapture()

    capture.stop()
    await emitEvent('frame', createFrame('ios'))

    expect(listener.onSample).not.toHaveBeenCalled()
  })
})

describe('setExposureLocked', () => {
  it('applies only the locks that an iOS device supports', async () => {
    const { calls, startCapture } = createFixture()
    const capture = await startCapture()

    capture.setExposureLocked(true)

    expect(calls.slice(2)).toEqual(['lockCurrentExposure', 'lockCurrentWhiteBalance'])
  })

  it('locks by metering the center on Android', async () => {
    const { controller, startCapture, emitEvent } = createFixture('android')
    const capture = await startCapture()
    await emitEvent('started')

    capture.setExposureLocked(true)

    expect(controller.focusTo).toHaveBeenCalledWith({ x: 0.5, y: 0.5 }, { adaptiveness: 'locked', autoResetAfter: null })
  })

  it('keeps capturing when a lock throws', async () => {
    const { controller, listener, startCapture, emitEvent } = createFixture()
    controller.lockCurrentExposure.mockImplementation(() => {
      throw new Error('not supported')
    })
    const capture = await startCapture()

    capture.setExposureLocked(true)
    await emitEvent('frame', createFrame('ios'))

    expect([listener.onSample.mock.calls.length, listener.onError.mock.calls.length]).toEqual([1, 0])
  })
})
