import { sumBy } from '@/domain/numbers/arithmetic'

export function calculateSum(values: readonly number[]): number {
  return sumBy(values, value => value)
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length
}

export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values)
  return Math.sqrt(calculateMean(values.map(value => (value - mean) ** 2)))
}

/** fraction is in [0, 1]; 0.5 gives the median. Returns NaN when values is empty. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort()
  const index = (values.length - 1) * fraction
  const lower = sortedValues[Math.floor(index)] ?? Number.NaN
  const upper = sortedValues[Math.ceil(index)] ?? Number.NaN
  return lower + (upper - lower) * (index % 1)
}

/** Returns each value minus its predecessor. */
export function calculateDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!)
}

/** Returns 0 followed by the sum up to each value. */
export function calculateRunningTotals(values: readonly number[]): number[] {
  const runningTotals = [0]
  let total = 0
  for (const value of values) {
    total += value
    runningTotals.push(total)
  }
  return runningTotals
}
