export function HeartRateCard(): null {
  return null
}
