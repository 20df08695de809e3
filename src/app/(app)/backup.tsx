export default function BackupRoute(): null {
  return null
}
