export default function ReadingRoute(): null {
  return null
}
