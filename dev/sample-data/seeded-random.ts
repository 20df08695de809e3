/** Returns a deterministic generator of numbers in [0, 1): the Park-Miller linear congruential generator. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2_147_483_647
  let state = (Math.abs(seed) * 1_103_515 + 12_345) % (modulus - 1) + 1
  return () => {
    state = state * 48_271 % modulus
    return (state - 1) / (modulus - 1)
  }
}
