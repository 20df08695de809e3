export default function RemindersRoute(): null {
  return null
}
