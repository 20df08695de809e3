import { createPulseSource, createRecording, createWhiteNoiseSource } from '../../../dev/sample-data/synthetic-pulse'
import { createWaveform, hasSteadyPulse } from './waveform'

const pulse = createRecording(createPulseSource(72))

it('createWaveform returns 5 s of a longer recording', () => {
  expect(createWaveform(pulse)).toHaveLength(150)
})

it('createWaveform starts again after a pause', () => {
  expect(createWaveform([...pulse, ...createRecording(createPulseSource(72), { startS: 22, durationS: 0.5 })])).toEqual([])
})

it.each([
  ['a pulse', pulse, true],
  ['a pulse with red clipped', pulse.map(sample => ({ ...sample, red: 255 })), true],
  ['3 s of a pulse', pulse.slice(0, 90), false],
  ['noise', createRecording(createWhiteNoiseSource(1)), false],
])('hasSteadyPulse judges the waveform of %s', (_, samples, expected) => {
  expect(hasSteadyPulse(createWaveform(samples))).toBe(expected)
})
