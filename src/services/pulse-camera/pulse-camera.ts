import type { ColorSample } from '@/domain/heart-rate/color-sample'

/** 'unsupported' is a device without a rear camera or without a torch. */
export type CameraAccess = 'unsupported' | 'undetermined' | 'denied' | 'granted'

/** Neither function is called during startCapture or after stop. */
export interface CaptureListener {
  /** Called for each frame once the torch is on, about 30 times a second. */
  onSample: (sample: ColorSample) => void
  /** The camera failed or was interrupted. The capture has stopped itself. */
  onError: (error: Error) => void
}

export interface Capture {
  /** Locks or releases exposure, white balance and focus, where the device allows it. */
  setExposureLocked: (isLocked: boolean) => void
  /** Turns off torch and camera. It is safe at any time, also before the first frame and repeatedly. */
  stop: () => void
}

/** The rear camera with its torch, reduced to one mean color a frame. */
export interface PulseCamera {
  /** Shows no dialog and turns nothing on. */
  getAccess: () => Promise<CameraAccess>
  /** Shows the system's permission dialog, and resolves to whether the user allowed access. */
  requestPermission: () => Promise<boolean>
  /** Requires access to be 'granted', and every earlier capture to be stopped. */
  startCapture: (listener: CaptureListener) => Capture
}
