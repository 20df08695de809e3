import type { StoreApi } from 'zustand/vanilla'
import type { ClockStore } from './clock-store'
import type { ColorSample } from '@/domain/heart-rate/color-sample'
import type { HeartRate } from '@/domain/heart-rate/estimate-heart-rate'
import type { ActivePhase, Measurement } from '@/domain/heart-rate/measurement'
import type { Signal } from '@/domain/heart-rate/signal'
import type { Timestamp } from '@/domain/time/timestamp'
import type { Capture, PulseCamera } from '@/services/pulse-camera/pulse-camera'
import type { AppState } from '@/services/system/system'
import { createStore } from 'zustand/vanilla'
import { estimateHeartRate } from '@/domain/heart-rate/estimate-heart-rate'
import { advanceMeasurement, getRemainingSeconds, INITIAL_MEASUREMENT, isFingerSettled } from '@/domain/heart-rate/measurement'
import { createWaveform, hasSteadyPulse } from '@/domain/heart-rate/waveform'

/** A camera that delivers no frame for this long has failed. It includes the time to open the camera. */
const FRAME_TIMEOUT_MS = 8000

export type ProblemStatus = 'denied' | 'unsupported' | 'noFinger' | 'unclear' | 'cameraError'
export type MeasurementStatus = 'checkingAccess' | 'ready' | 'requestingPermission' | ActivePhase | ProblemStatus | 'result'

export interface MeasurementResult extends HeartRate {
  /** When the measurement ended. */
  at: Timestamp
}

interface Progress {
  remainingSeconds: number
  isPulseSteady: boolean
  /** Changes with every frame, so subscribe to it outside React's render. The last one remains with the result. */
  waveform: Signal
}

interface MeasurementState extends Progress {
  status: MeasurementStatus
  /** Non-null exactly while status is 'result'. */
  result: MeasurementResult | null
  /** Asks for permission where needed, then turns on camera and torch. It never rejects. */
  start: () => Promise<void>
  /** Turns off camera and torch, discards any result and returns to 'ready'. */
  reset: () => void
  /** Reads the camera access without a dialog. It never rejects. */
  refreshAccess: () => Promise<void>
  /** Call it when the screen is hidden. Only an unsaved result is kept. */
  leaveScreen: () => void
  handleAppState: (appState: AppState) => void
}

export type MeasurementStore = StoreApi<MeasurementState>

const INITIAL_PROGRESS: Progress = { remainingSeconds: getRemainingSeconds(INITIAL_MEASUREMENT), isPulseSteady: false, waveform: [] }
const IDLE_STATUSES: MeasurementStatus[] = ['checkingAccess', 'ready', 'denied', 'unsupported']

function calculateProgress(measurement: Measurement, previous: Progress): Progress {
  const remainingSeconds = getRemainingSeconds(measurement)
  if (!isFingerSettled(measurement))
    return { ...INITIAL_PROGRESS, remainingSeconds }
  const waveform = createWaveform(measurement.samples)
  // Judged once a second, so that the hint does not flicker.
  const isPulseSteady = remainingSeconds === previous.remainingSeconds ? previous.isPulseSteady : hasSteadyPulse(waveform)
  return { remainingSeconds, isPulseSteady, waveform }
}

/** Starts camera, and calls onAdvance after each frame until the returned capture is stopped. */
function captureMeasurement(camera: PulseCamera, onAdvance: (measurement: Measurement) => void, onError: () => void): Pick<Capture, 'stop'> {
  let measurement = INITIAL_MEASUREMENT
  const capture = camera.startCapture({ onSample: handleSample, onError })
  let frameTimer = setTimeout(onError, FRAME_TIMEOUT_MS)

  function handleSample(sample: ColorSample): void {
    clearTimeout(frameTimer)
    frameTimer = setTimeout(onError, FRAME_TIMEOUT_MS)
    const wasSettled = isFingerSettled(measurement)
    measurement = advanceMeasurement(measurement, sample)
    if (isFingerSettled(measurement) !== wasSettled)
      capture.setExposureLocked(!wasSettled)
    onAdvance(measurement)
  }

  return {
    stop() {
      clearTimeout(frameTimer)
      capture.stop()
    },
  }
}

/** The state of the Measure screen. It stores nothing: the screen saves the result. */
export function createMeasurementStore(camera: PulseCamera, clock: ClockStore): MeasurementStore {
  let capture: Pick<Capture, 'stop'> | null = null
  /** Incremented by every start and stop, so that a start that awaits the camera notices that it is outdated. */
  let attemptId = 0

  return createStore<MeasurementState>((set, get) => {
    function stopWithStatus(status: MeasurementStatus, result: MeasurementResult | null = null): void {
      attemptId += 1
      capture?.stop()
      capture = null
      set({ status, result })
    }

    function completeMeasurement({ samples }: Measurement): void {
      const estimate = estimateHeartRate(samples)
      if (estimate.status === 'rejected')
        stopWithStatus('unclear')
      else
        stopWithStatus('result', { bpm: estimate.bpm, quality: estimate.quality, at: clock.getState().readNow().timestamp })
    }

    function publishMeasurement(measurement: Measurement): void {
      if (measurement.phase === 'complete')
        completeMeasurement(measurement)
      else if (measurement.phase === 'noFinger')
        stopWithStatus('noFinger')
      else
        set({ status: measurement.phase, ...calculateProgress(measurement, get()) })
    }

    async function startAttempt(isCurrent: () => boolean): Promise<void> {
      let access = await camera.getAccess()
      if (access === 'undetermined' && isCurrent()) {
        set({ status: 'requestingPermission', result: null })
        access = await camera.requestPermission() ? 'granted' : 'denied'
      }
      if (!isCurrent())
        return
      if (access === 'granted') {
        capture = captureMeasurement(camera, publishMeasurement, () => stopWithStatus('cameraError'))
        set({ status: 'waitingForFinger', result: null, ...INITIAL_PROGRESS })
      }
      else {
        stopWithStatus(access === 'unsupported' ? 'unsupported' : 'denied')
      }
    }

    return {
      ...INITIAL_PROGRESS,
      status: 'checkingAccess',
      result: null,

      async start() {
        if (capture || get().status === 'requestingPermission')
          return
        const ownAttemptId = ++attemptId
        const isCurrent = (): boolean => attemptId === ownAttemptId
        await startAttempt(isCurrent).catch(() => isCurrent() && stopWithStatus('cameraError'))
      },

      reset: () => stopWithStatus('ready'),

      async refreshAccess() {
        // When the check fails, Start repeats it and shows the error.
        const access = await camera.getAccess().catch(() => 'undetermined' as const)
        const { status } = get()
        // Android still reports 'undetermined' after the first refusal.
        if (!IDLE_STATUSES.includes(status) || (access === 'undetermined' && status === 'denied'))
          return
        set({ status: access === 'denied' || access === 'unsupported' ? access : 'ready' })
      },

      leaveScreen() {
        const { status, result } = get()
        stopWithStatus(status === 'result' || status === 'ready' ? status : 'checkingAccess', result)
      },

      handleAppState(appState) {
        const { status, result } = get()
        if (appState === 'active')
          void get().refreshAccess()
        // Android's permission dialog puts the app in the background.
        else if (appState === 'background' && status !== 'requestingPermission')
          stopWithStatus(capture ? 'ready' : status, result)
      },
    }
  })
}
