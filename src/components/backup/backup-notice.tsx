import type { ReactElement } from 'react'
import type { DestinationId } from '@/domain/backup/backup-status'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { describeConflict, FAILURE_TEXTS } from '@/domain/backup/backup-text'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useDestinationStatus, useReplaceBackup } from '@/hooks/use-backup'
import { spacing } from '@/theme/metrics'
import { FAILURE_ICONS, PAUSE_ICON } from './cloud-state'
import { RestoreButton } from './restore-button'

interface BackupNoticeProps {
  destinationId: DestinationId
  isDismissible?: boolean
}

/** Renders nothing unless the backups of destinationId are paused or failing. */
export function BackupNotice({ destinationId, isDismissible }: BackupNoticeProps): ReactElement | null {
  const { backup } = useStores()
  const formatter = useFormatter()
  const { pause, failure, isRunning } = useDestinationStatus(destinationId)
  const replaceBackup = useReplaceBackup(destinationId)
  const isCloud = destinationId === 'cloud'
  const dismissButton = isDismissible && <Button label="Not now" variant="plain" size="small" style={styles.dismissButton} onPress={() => backup.getState().dismissNotice(destinationId)} />

  if (pause) {
    return (
      <Banner {...PAUSE_ICON} title={isCloud ? 'Backup is paused' : 'Is something missing?'} message={describeConflict(pause.conflict, destinationId, formatter)}>
        {dismissButton}
        <View style={styles.decisionButtons}>
          <Button label="Replace backup" variant="secondary" size="small" disabled={isRunning} onPress={replaceBackup} />
          <RestoreButton size="small" />
        </View>
      </Banner>
    )
  }
  if (!failure)
    return null

  const { title, message } = FAILURE_TEXTS[failure.code]
  const bannerProps = isCloud
    ? { ...FAILURE_ICONS[failure.code], title: `No backup since ${formatter.formatDate(failure.sinceDate, 'monthDay')}`, message: `${title}. ${message}` }
    : { icon: TriangleAlert, color: 'error' as const, title: 'The daily copy wasn’t saved', message }
  return (
    <Banner {...bannerProps}>
      {dismissButton}
      <Button label="Try again" variant="secondary" size="small" isLoading={isRunning} onPress={() => backup.getState().backUp(destinationId)} />
    </Banner>
  )
}

const styles = StyleSheet.create({
  dismissButton: { paddingHorizontal: spacing.xs },
  decisionButtons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
})
