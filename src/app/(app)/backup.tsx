import type { ReactElement } from 'react'
import { AutoBackupCard } from '@/components/backup/auto-backup-card'
import { BackupNotice } from '@/components/backup/backup-notice'
import { CloudBackupCard } from '@/components/backup/cloud-backup-card'
import { DamagedDaysNotice } from '@/components/backup/damaged-days-notice'
import { FilesCard } from '@/components/backup/files-card'
import { Footnote } from '@/components/backup/footnote'
import { LocalBackupCard } from '@/components/backup/local-backup-card'
import { UndoRestoreCard } from '@/components/backup/undo-restore-card'
import { SectionTitle } from '@/components/ui/section-title'
import { StackScreen } from '@/components/ui/stack-screen'
import { useServices } from '@/hooks/use-app-context'

export default function BackupRoute(): ReactElement {
  const hasCloud = useServices().cloudStore !== null

  return (
    <StackScreen title="Backup">
      <BackupNotice destinationId="local" />
      <DamagedDaysNotice />
      {hasCloud ? <CloudBackupCard /> : <LocalBackupCard />}
      {hasCloud && <AutoBackupCard />}
      <UndoRestoreCard />
      <SectionTitle>Files</SectionTitle>
      <FilesCard />
      <Footnote>
        {hasCloud
          ? 'Backups go to your own iCloud. We never see them.\nA daily copy also stays on this phone.'
          : 'The daily copy is lost with this phone or the app. Export a backup file now and then, and keep it somewhere else.'}
      </Footnote>
    </StackScreen>
  )
}
