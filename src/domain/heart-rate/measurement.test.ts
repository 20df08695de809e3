import { advanceMeasurement, getRemainingSeconds, INITIAL_MEASUREMENT, isFingerSettled } from './measurement'
import { splitAtGaps } from './signal'

const COLORS = { finger: { red: 220, green: 40, blue: 15 }, room: { red: 110, green: 118, blue: 104 } }
const FRAME_INTERVAL_MS = 25

/** Runs one frame every 25 ms. The first frame of a scene starts its time, so 1 s of a scene is 41 frames. */
function runScenes(...scenes: Array<[scene: keyof typeof COLORS, durationS: number]>) {
  return scenes
    .flatMap(([scene, durationS]) => Array.from({ length: Math.round(durationS * 1000 / FRAME_INTERVAL_MS) + 1 }, () => COLORS[scene]))
    .map((color, frameIndex) => ({ timestampMs: 5000 + frameIndex * FRAME_INTERVAL_MS, ...color }))
    .reduce(advanceMeasurement, INITIAL_MEASUREMENT)
}

it('does not count down before a finger arrives', () => {
  const measurement = runScenes(['room', 9.9])

  expect([measurement.phase, getRemainingSeconds(measurement)]).toEqual(['waitingForFinger', 20])
})

it('stops after 10 s without a finger', () => {
  expect(runScenes(['room', 10]).phase).toBe('noFinger')
})

it.each([[19.9, 'measuring'], [20, 'complete']])('after %f s with a finger is %s', (durationS, expectedPhase) => {
  expect(runScenes(['room', 3], ['finger', durationS]).phase).toBe(expectedPhase)
})

it('holds the countdown while the finger is away', () => {
  const measurement = runScenes(['finger', 6], ['room', 5])

  expect([measurement.phase, getRemainingSeconds(measurement)]).toEqual(['paused', 14])
})

it('continues the countdown when the finger returns', () => {
  expect(getRemainingSeconds(runScenes(['finger', 6], ['room', 5], ['finger', 4]))).toBe(10)
})

it('stops after a pause of 10 s', () => {
  expect(runScenes(['finger', 6], ['room', 10]).phase).toBe('noFinger')
})

it('restarts the timeout for each pause', () => {
  expect(runScenes(['room', 8], ['finger', 1], ['room', 8]).phase).toBe('paused')
})

it.each([[1.4, false], [1.5, true]])('after %f s with a finger, isFingerSettled is %s', (durationS, expected) => {
  expect(isFingerSettled(runScenes(['finger', durationS]))).toBe(expected)
})

it('records no sample until the finger has settled', () => {
  expect(runScenes(['finger', 2]).samples[0].timestampMs).toBe(6500)
})

it('splits the signal at a pause of a single frame', () => {
  expect(splitAtGaps(runScenes(['finger', 5], ['room', 0], ['finger', 5]).samples)).toHaveLength(2)
})

it('counts at most 500 ms of a gap between frames', () => {
  expect(advanceMeasurement(runScenes(['finger', 2]), { timestampMs: 60_000, ...COLORS.finger }).measuredDurationMs).toBe(2500)
})

it('ignores frames after it has ended', () => {
  expect(runScenes(['room', 10], ['finger', 1]).phase).toBe('noFinger')
})
