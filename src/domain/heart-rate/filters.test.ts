import { applyBandPass, clipSteps, normalizeAmplitude, removeTrend } from './filters'

function createSine(frequencyHz: number, amplitude = 1) {
  return Array.from({ length: 1200 }, (_, index) => amplitude * Math.cos(2 * Math.PI * frequencyHz * (index - 600) / 30))
}

it('clipSteps limits a jump to 2.5 times the usual step', () => {
  const signal = [0, 1, 0, 1, 0, 1, 0, 1, 0, 1, 0, 1, 101, 100]

  expect(clipSteps(signal).slice(-3)).toEqual([1, 3.5, 2.5])
})

it('removeTrend removes a linear drift', () => {
  expect(removeTrend(Array.from({ length: 90 }, (_, index) => index))[45]).toBe(0)
})

it.each([[0.2, 0.01], [0.7, 0.5], [1.6, 0.93], [3.5, 0.5], [10, 0]])('applyBandPass scales the peak of a %f Hz sine to %f without moving it', (frequencyHz, expectedGain) => {
  expect(applyBandPass(createSine(frequencyHz))[600]).toBeCloseTo(expectedGain, 1)
})

it.each([0.1, 50])('normalizeAmplitude scales a sine of amplitude %f to a root mean square of 1', (amplitude) => {
  expect(normalizeAmplitude(createSine(1, amplitude))[600]).toBeCloseTo(1.41, 1)
})

it('normalizeAmplitude does not amplify rounding error', () => {
  expect(normalizeAmplitude(createSine(1, 0.001))[600]).toBe(0)
})
