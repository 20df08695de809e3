import type { ColorSample } from './color-sample'
import { createPulseSource, createRandomWalkSource, createRecording, createUnevenPulseSource, createWhiteNoiseSource } from '../../../dev/sample-data/synthetic-pulse'
import { estimateHeartRate, gradeIntervals } from './estimate-heart-rate'

function listIntegers(first: number, last: number, step = 1) {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step)
}

function estimateBpm(samples: ColorSample[]) {
  const estimate = estimateHeartRate(samples)
  return estimate.status === 'measured' ? estimate.bpm : null
}

const CAPTURE_CONDITIONS = [
  ['at 30 fps', {}],
  ['at 24 fps', { framesPerS: 24 }],
  ['with 10% of frames dropped', { droppedFrameRatio: 0.1 }],
  ['at 24 fps with 10% of frames dropped', { framesPerS: 24, droppedFrameRatio: 0.1 }],
] as const

describe('estimateHeartRate', () => {
  it('returns the rate and good quality for a steady pulse', () => {
    expect(estimateHeartRate(createRecording(createPulseSource(72)))).toEqual({ status: 'measured', bpm: 72, quality: 'good' })
  })

  it('returns fair quality when every sixth beat is early', () => {
    expect(estimateHeartRate(createRecording(createUnevenPulseSource(64)))).toMatchObject({ status: 'measured', quality: 'fair' })
  })

  it.each(CAPTURE_CONDITIONS)('reads 42 to 175 bpm with a dicrotic wave within 3 bpm %s', (_, options) => {
    const misreadBpms = listIntegers(42, 175).filter((bpm) => {
      const estimatedBpm = estimateBpm(createRecording(createPulseSource(bpm), { ...options, seed: bpm }))
      return estimatedBpm === null || Math.abs(estimatedBpm - bpm) > 3
    })

    expect(misreadBpms).toEqual([])
  })

  it.each(CAPTURE_CONDITIONS)('reads 176 to 300 bpm within 3 bpm or rejects it %s', (_, options) => {
    const misreadBpms = listIntegers(176, 300, 2).filter((bpm) => {
      const estimatedBpm = estimateBpm(createRecording(createPulseSource(bpm), { ...options, seed: bpm }))
      return estimatedBpm !== null && Math.abs(estimatedBpm - bpm) > 3
    })

    expect(misreadBpms).toEqual([])
  })

  it.each([30, 34, 38])('rejects %i bpm, which is below the accepted range', (bpm) => {
    expect(estimateBpm(createRecording(createPulseSource(bpm)))).toBeNull()
  })

  it('does not double a slow pulse whose dicrotic wave lies midway between beats', () => {
    const getBeat = createPulseSource(46, 0)
    const getBloodVolume = (timeS: number) => getBeat(timeS) + 0.6 * getBeat(timeS + 30 / 46)

    expect([null, 46]).toContain(estimateBpm(createRecording(getBloodVolume)))
  })

  it.each([['white', createWhiteNoiseSource], ['random-walk', createRandomWalkSource]])('accepts at most 2 of 400 recordings of %s noise', (_, createSource) => {
    const acceptedSeeds = listIntegers(1, 400).filter(seed => estimateBpm(createRecording(createSource(seed))) !== null)

    expect(acceptedSeeds.length).toBeLessThanOrEqual(2)
  })

  it.each([
    ['no samples', []],
    ['one sample', createRecording(createPulseSource(72)).slice(0, 1)],
    ['a constant color', createRecording(() => 0.3)],
    ['a steady drift', createRecording(timeS => timeS / 10)],
    ['8 s of a pulse', createRecording(createPulseSource(72), { durationS: 8 })],
    ['a constant timestamp', createRecording(createPulseSource(72)).map(sample => ({ ...sample, timestampMs: 0 }))],
    ['NaN channels', createRecording(() => Number.NaN)],
  ])('rejects %s', (_, samples) => {
    expect(estimateHeartRate(samples)).toEqual({ status: 'rejected' })
  })

  it('uses only the final 15 s', () => {
    const samples = [...createRecording(createPulseSource(120), { durationS: 25 }), ...createRecording(createPulseSource(60), { startS: 25, durationS: 15 })]

    expect(estimateBpm(samples)).toBe(60)
  })

  it('uses green when red is clipped', () => {
    expect(estimateBpm(createRecording(createPulseSource(72)).map(sample => ({ ...sample, red: 255 })))).toBe(72)
  })

  it('reads through an exposure jump', () => {
    const samples = createRecording(createPulseSource(72)).map(sample => ({ ...sample, red: sample.red - (sample.timestampMs > 12_000 ? 60 : 0), green: 0 }))

    expect(estimateHeartRate(samples)).toEqual({ status: 'measured', bpm: 72, quality: 'good' })
  })

  it('forms no interval across a pause', () => {
    const samples = [0, 8.4, 17.9].flatMap(startS => createRecording(createPulseSource(72), { startS, durationS: 6 }))

    expect(estimateHeartRate(samples)).toEqual({ status: 'measured', bpm: 72, quality: 'good' })
  })

  it('rejects a pulse that pauses leave with intervals for under 60% of the time', () => {
    const samples = listIntegers(0, 9).flatMap(index => createRecording(createPulseSource(60), { startS: 4 * index, durationS: 2 }))

    expect(estimateBpm(samples)).toBeNull()
  })
})

describe('gradeIntervals', () => {
  it.each([
    [[0.86, 1.14], 'good'],
    [[0.84, 1.16], 'fair'],
    [[0.76, 1.24], 'fair'],
    [[0.74, 1.26], null],
  ])('grades %j as %s', (intervalsS, expectedQuality) => {
    expect(gradeIntervals(intervalsS)).toBe(expectedQuality)
  })
})
