export function WeightGoalRow(): null {
  return null
}
