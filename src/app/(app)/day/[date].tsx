export default function DayRoute(): null {
  return null
}
