export default function WeightGoalRoute(): null {
  return null
}
