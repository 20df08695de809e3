export default function WeightRoute(): null {
  return null
}
