import type { LucideIcon } from 'lucide-react-native'
import type { DestinationStatus, FailureCode } from '@/domain/backup/backup-status'
import type { Formatter } from '@/domain/format/formatter'
import type { ColorName } from '@/theme/colors'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { describeBackup, describeConflict, FAILURE_TEXTS } from '@/domain/backup/backup-text'

interface StateIcon {
  icon: LucideIcon
  color: ColorName
}

export interface CloudState extends StateIcon {
  title: string
  message: string
  /** The step that the card offers beside Restore. */
  action: 'backUp' | 'wait' | 'retry' | 'openSettings' | 'replace' | 'subscribe'
}

interface CloudStateInput extends DestinationStatus {
  isMember: boolean
  isSignedOut: boolean
}

export const FAILURE_ICONS: Record<FailureCode, StateIcon> = {
  signedOut: { icon: CloudOff, color: 'food' },
  offline: { icon: WifiOff, color: 'food' },
  notDownloaded: { icon: CloudDownload, color: 'water' },
  full: { icon: CloudAlert, color: 'error' },
  newerSchema: { icon: CloudAlert, color: 'food' },
  failed: { icon: CloudAlert, color: 'error' },
}

export const PAUSE_ICON: StateIcon = { icon: CirclePause, color: 'food' }

function describeFailure(code: FailureCode): CloudState {
  return { ...FAILURE_ICONS[code], ...FAILURE_TEXTS[code], action: code === 'signedOut' || code === 'full' ? 'openSettings' : 'retry' }
}

export function describeCloudState({ isMember, isSignedOut, isRunning, pause, failure, lastBackup }: CloudStateInput, formatter: Formatter): CloudState {
  const uploadIcon: StateIcon = { icon: CloudUpload, color: 'water' }
  if (!isMember)
    return { ...uploadIcon, title: 'iCloud backup is for members', message: 'Get every entry back if you lose your phone. Restoring a backup is always free.', action: 'subscribe' }
  if (isRunning)
    return { ...uploadIcon, title: 'Backing up to iCloud', message: 'You can keep logging meanwhile.', action: 'wait' }
  if (isSignedOut)
    return describeFailure('signedOut')
  if (failure)
    return describeFailure(failure.code)
  if (pause)
    return { ...PAUSE_ICON, title: 'Backup is paused', message: describeConflict(pause.conflict, 'cloud', formatter), action: 'replace' }
  if (!lastBackup)
    return { ...uploadIcon, title: 'Not backed up yet', message: 'Back up to iCloud, and get every entry back on a new phone.', action: 'backUp' }

  const message = describeBackup(lastBackup, formatter)
  return lastBackup.isUploaded
    ? { icon: CloudCheck, color: 'success', title: 'Backed up to iCloud', message, action: 'backUp' }
    : { ...uploadIcon, title: 'Waiting to upload', message, action: 'backUp' }
}
