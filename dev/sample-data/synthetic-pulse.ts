import type { ColorSample, MeanColor } from '@/domain/heart-rate/color-sample'
import { createSeededRandom } from './seeded-random'

/** Returns the blood volume in the fingertip at timeS, in about [0, 1]. */
type BloodVolumeSource = (timeS: number) => number

function calculateBell(phase: number, center: number, width: number): number {
  const distance = Math.abs(phase - center)
  return Math.exp(-((Math.min(distance, 1 - distance) / width) ** 2) / 2)
}

/** Each beat is a main peak and a dicrotic wave of dicroticRatio times its height. */
export function createPulseSource(bpm: number, dicroticRatio = 0.4): BloodVolumeSource {
  return (timeS) => {
    const phase = timeS * bpm / 60 % 1
    return calculateBell(phase, 0.2, 0.1) + dicroticRatio * calculateBell(phase, 0.55, 0.11)
  }
}

/** A pulse in which every sixth beat comes early, so that its intervals vary enough for a fair reading. */
export function createUnevenPulseSource(bpm: number): BloodVolumeSource {
  const beatStarts = [0, 1, 2, 3, 4, 4.55, 6]
  const getBloodVolume = createPulseSource(bpm)
  return (timeS) => {
    const position = timeS * bpm / 60 % 6
    const [start = 0, end = 1] = beatStarts.slice(beatStarts.findIndex(beatStart => beatStart > position) - 1)
    return getBloodVolume((position - start) / (end - start) * 60 / bpm)
  }
}

export function createWhiteNoiseSource(seed: number): BloodVolumeSource {
  return createSeededRandom(seed)
}

export function createRandomWalkSource(seed: number): BloodVolumeSource {
  const getRandom = createSeededRandom(seed)
  let position = 0
  return () => {
    position += getRandom() - 0.5
    return position
  }
}

export function createFingerColor(bloodVolume: number): MeanColor {
  return { red: 220 - 4 * bloodVolume, green: 40 - bloodVolume, blue: 15 }
}

interface RecordingOptions {
  startS?: number
  durationS?: number
  framesPerS?: number
  droppedFrameRatio?: number
  seed?: number
}

export function createRecording(getBloodVolume: BloodVolumeSource, options: RecordingOptions = {}): ColorSample[] {
  const { startS = 0, durationS = 20, framesPerS = 30, droppedFrameRatio = 0, seed = 1 } = options
  const getRandom = createSeededRandom(seed)
  return Array.from({ length: Math.round(durationS * framesPerS) }, (_, frameIndex) => startS + frameIndex / framesPerS)
    .filter(() => getRandom() >= droppedFrameRatio)
    .map(timeS => ({ timestampMs: timeS * 1000, ...createFingerColor(getBloodVolume(timeS)) }))
}
