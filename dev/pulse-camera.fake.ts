import type { MeanColor } from '@/domain/heart-rate/color-sample'
import type { CameraAccess, Capture, CaptureListener, PulseCamera } from '@/services/pulse-camera/pulse-camera'
import { z } from 'zod'
import { createFingerColor, createPulseSource, createUnevenPulseSource, createWhiteNoiseSource } from './sample-data/synthetic-pulse'

const FRAMES_PER_S = 30
const UNCOVERED_COLOR: MeanColor = { red: 110, green: 118, blue: 104 }

const optionsSchema = z.object({
  cameraAccess: z.enum(['unsupported', 'undetermined', 'denied', 'granted']).default('undetermined'),
  /** 'none' leaves the permission dialog open. */
  cameraPermissionAnswer: z.enum(['allow', 'deny', 'none']).default('allow'),
  /** 'unevenPulse' gives a fair reading at the default rate, 'noise' an unclear one, and 'stalled' no frames. */
  cameraScene: z.enum(['pulse', 'unevenPulse', 'noise', 'noFinger', 'stalled', 'error']).default('pulse'),
  cameraBpm: z.coerce.number<number>().positive().default(64),
  /** The finger leaves the lens after this many seconds of each capture. */
  cameraFingerLiftS: z.coerce.number<number>().min(0).optional(),
  /** Each capture delivers this many seconds of frames at once, then continues in real time. */
  cameraSkipS: z.coerce.number<number>().min(0).default(0),
})

export type FakePulseCameraOptions = z.input<typeof optionsSchema>
type CameraScene = z.output<typeof optionsSchema>['cameraScene']

export interface FakePulseCamera extends PulseCamera {
  getStatus: () => { isTorchOn: boolean, isExposureLocked: boolean, captureCount: number }
  /** Changes access as the Settings app does. */
  setAccess: (access: CameraAccess) => void
  /** Applies from the next frame. */
  setScene: (scene: CameraScene) => void
}

export function createFakePulseCamera(options: FakePulseCameraOptions = {}): FakePulseCamera {
  const { cameraAccess, cameraPermissionAnswer, cameraScene, cameraBpm, cameraFingerLiftS = Infinity, cameraSkipS } = optionsSchema.parse(options)
  const sources = { pulse: createPulseSource(cameraBpm), unevenPulse: createUnevenPulseSource(cameraBpm), noise: createWhiteNoiseSource(1) }
  const status = { isTorchOn: false, isExposureLocked: false, captureCount: 0 }
  let access = cameraAccess
  let scene = cameraScene

  function startCapture(listener: CaptureListener): Capture {
    if (access !== 'granted' || status.isTorchOn)
      throw new Error(`startCapture requires granted access and no running capture, received access ${access} and isTorchOn ${status.isTorchOn}`)
    Object.assign(status, { isTorchOn: true, captureCount: status.captureCount + 1 })
    const timer = setInterval(deliverFrames, 1000 / FRAMES_PER_S)
    let frameIndex = 0
    let isStopped = false

    function stopCapture(): void {
      if (isStopped)
        return
      isStopped = true
      clearInterval(timer)
      Object.assign(status, { isTorchOn: false, isExposureLocked: false })
    }

    function deliverFrame(timeS: number): void {
      if (scene === 'error') {
        stopCapture()
        listener.onError(new Error('cameraScene is error'))
      }
      else if (scene !== 'stalled') {
        const color = scene === 'noFinger' || timeS >= cameraFingerLiftS ? UNCOVERED_COLOR : createFingerColor(sources[scene](timeS))
        listener.onSample({ timestampMs: timeS * 1000, ...color })
      }
    }

    function deliverFrames(): void {
      const endIndex = Math.max(frameIndex + 1, cameraSkipS * FRAMES_PER_S)
      for (; frameIndex < endIndex; frameIndex += 1) {
        if (!isStopped)
          deliverFrame(frameIndex / FRAMES_PER_S)
      }
    }

    return {
      stop: stopCapture,
      setExposureLocked(isLocked) {
        status.isExposureLocked = isLocked
      },
    }
  }

  return {
    startCapture,
    getAccess: async () => access,
    getStatus: () => ({ ...status }),
    async requestPermission() {
      if (cameraPermissionAnswer === 'none')
        return new Promise(() => {})
      access = cameraPermissionAnswer === 'allow' ? 'granted' : 'denied'
      return access === 'granted'
    },
    setAccess(nextAccess) {
      access = nextAccess
    },
    setScene(nextScene) {
      scene = nextScene
    },
  }
}
