import type { CameraController, CameraDevice, CameraSession, PermissionStatus } from 'react-native-vision-camera'
import type { CameraAccess, Capture, CaptureListener, PulseCamera } from './pulse-camera'
import type { SampleOutput } from './sample-output.device'
import { Platform } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'
import { SAMPLE_RATE_HZ } from '@/domain/heart-rate/signal'
import { createSampleOutput } from './sample-output.device'

const ACCESS_BY_PERMISSION: Record<PermissionStatus, CameraAccess> = {
  'not-determined': 'undetermined',
  'authorized': 'granted',
  'denied': 'denied',
  'restricted': 'denied',
}

interface Pipeline {
  session: CameraSession
  output: SampleOutput
}

/** For calls that fail once the camera has closed, or on a device that lacks the feature. */
function ignoreError(): void {}

async function findTorchCamera(): Promise<CameraDevice | null> {
  const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back')
  return device?.hasTorch ? device : null
}

async function configureSession({ session, output }: Pipeline): Promise<CameraController> {
  const device = await findTorchCamera()
  if (!device)
    throw new Error('no rear camera with a torch is available')
  const [controller] = await session.configure([{
    input: device,
    outputs: [{ output: output.frameOutput, mirrorMode: 'off' }],
    constraints: [{ fps: SAMPLE_RATE_HZ }],
  }])
  if (!controller)
    throw new Error('session.configure returned no controller')
  return controller
}

async function lockExposure(controller: CameraController): Promise<void> {
  // Android implements none of the lockCurrent methods.
  if (Platform.OS === 'android') {
    await controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), { adaptiveness: 'locked', autoResetAfter: null })
    return
  }
  const { device } = controller
  await Promise.all([
    device.supportsExposureLocking && controller.lockCurrentExposure(),
    device.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
    device.supportsFocusLocking && controller.lockCurrentFocus(),
  ])
}

/** resetFocus also returns exposure and white balance to automatic. */
async function unlockExposure(controller: CameraController): Promise<void> {
  await controller.resetFocus()
}

async function closeCamera(session: CameraSession, controller: CameraController): Promise<void> {
  // iOS keeps a lock on the device, so the next capture would start with it.
  unlockExposure(controller).catch(ignoreError)
  await controller.setTorchMode('off').catch(ignoreError)
  await session.stop()
}

/** Returns the capture, and a promise that resolves when it has released the camera. That promise never rejects. */
function runCapture(pipelinePromise: Promise<Pipeline>, listener: CaptureListener): { capture: Capture, released: Promise<void> } {
  const abortController = new AbortController()
  const { signal } = abortController
  const stopped = new Promise<void>(resolve => signal.addEventListener('abort', () => resolve()))
  let activeController: CameraController | null = null

  function failCapture(error: Error): void {
    if (signal.aborted)
      return
    abortController.abort()
    listener.onError(error)
  }

  async function streamUntilStopped(pipeline: Pipeline): Promise<void> {
    const { session, output } = pipeline
    const controller = await configureSession(pipeline)
    if (signal.aborted)
      return

    const subscriptions = [
      session.addOnErrorListener(failCapture),
      session.addOnInterruptionStartedListener(reason => failCapture(new Error(`camera session interrupted, reason ${reason}`))),
    ]
    const started = new Promise<void>(resolve => subscriptions.push(session.addOnStartedListener(resolve)))
    try {
      await session.start()
      // On Android start resolves before the camera opens, and the torch rejects until then.
      if (!session.isRunning)
        await Promise.race([started, stopped])
      if (signal.aborted)
        return
      await controller.setTorchMode('on')
      activeController = controller
      output.setListener({ onSample: sample => signal.aborted || listener.onSample(sample), onError: failCapture })
      await stopped
    }
    finally {
      output.setListener(null)
      subscriptions.forEach(subscription => subscription.remove())
      await closeCamera(session, controller)
    }
  }

  return {
    capture: {
      setExposureLocked(isLocked) {
        if (activeController && !signal.aborted)
          (isLocked ? lockExposure(activeController) : unlockExposure(activeController)).catch(ignoreError)
      },
      stop: () => abortController.abort(),
    },
    released: pipelinePromise.then(streamUntilStopped).catch(failCapture),
  }
}

export function createDevicePulseCamera(): PulseCamera {
  let pipeline: Pipeline | null = null
  let lastCaptureReleased = Promise.resolve()

  async function getPipeline(): Promise<Pipeline> {
    pipeline ??= { session: await VisionCamera.createCameraSession(false), output: createSampleOutput() }
    return pipeline
  }

  return {
    getAccess: async () => await findTorchCamera() ? ACCESS_BY_PERMISSION[VisionCamera.cameraPermissionStatus] : 'unsupported',
    requestPermission: () => VisionCamera.requestCameraPermission(),

    startCapture(listener) {
      // Without this order, the previous capture could turn off the torch of this one.
      const { capture, released } = runCapture(lastCaptureReleased.then(getPipeline), listener)
      lastCaptureReleased = released
      return capture
    },
  }
}
