export default function SetupRoute(): null {
  return null
}
