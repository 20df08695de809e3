export function BackupBanner(): null {
  return null
}
