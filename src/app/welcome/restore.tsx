export default function FirstLaunchRestoreRoute(): null {
  return null
}
