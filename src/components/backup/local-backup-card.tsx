import type { ReactElement } from 'react'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusMessage } from '@/components/ui/status-message'
import { describeBackup } from '@/domain/backup/backup-text'
import { useFormatter } from '@/hooks/use-app-context'
import { useDestinationStatus } from '@/hooks/use-backup'
import { useExport } from '@/hooks/use-export'
import { RestoreButton } from './restore-button'

/** The main card of a phone without iCloud. */
export function LocalBackupCard(): ReactElement {
  const formatter = useFormatter()
  const { lastBackup } = useDestinationStatus('local')
  const { isExporting, exportFile } = useExport('backup')
  const message = lastBackup ? describeBackup(lastBackup, formatter) : 'Made once a day, when you open the app.'

  return (
    <Card>
      <StatusMessage icon={Smartphone} color={lastBackup ? 'success' : 'water'} title="Daily copy on this phone" message={message}>
        <Button label="Save a copy elsewhere" isLoading={isExporting} onPress={exportFile} />
        <RestoreButton variant="secondary" />
      </StatusMessage>
    </Card>
  )
}
