import type { Signal } from './signal'
import { SAMPLE_RATE_HZ } from './signal'

/** A second-order filter: each output is a weighted sum of the last three inputs and the last two outputs. */
interface Biquad {
  inputWeights: [number, number, number]
  outputWeights: [number, number]
}

/** Returns the Butterworth filter, by the bilinear transform, that passes the frequencies on one side of cutoffHz. */
export function createButterworth(kind: 'lowPass' | 'highPass', cutoffHz: number): Biquad {
  const cutoff = Math.tan(Math.PI * cutoffHz / SAMPLE_RATE_HZ)
  const scale = 1 + Math.SQRT2 * cutoff + cutoff ** 2
  const gain = (kind === 'lowPass' ? cutoff ** 2 : 1) / scale
  return {
    inputWeights: [gain, kind === 'lowPass' ? 2 * gain : -2 * gain, gain],
    outputWeights: [2 * (1 - cutoff ** 2) / scale, (Math.SQRT2 * cutoff - 1 - cutoff ** 2) / scale],
  }
}

export function runBiquad({ inputWeights, outputWeights }: Biquad, input: Signal): Signal {
  const output: Signal = []
  for (let index = 0; index < input.length; index += 1) {
    const inputSum = inputWeights[0] * input[index]! + inputWeights[1] * (input[index - 1] ?? 0) + inputWeights[2] * (input[index - 2] ?? 0)
    const outputSum = outputWeights[0] * (output[index - 1] ?? 0) + outputWeights[1] * (output[index - 2] ?? 0)
    output.push(inputSum + outputSum)
  }
  return output
}
