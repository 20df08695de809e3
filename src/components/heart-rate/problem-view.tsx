import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ProblemStatus } from '@/stores/measurement-store'
import type { ColorName } from '@/theme/colors'
import Activity from 'lucide-react-native/icons/activity'
import Armchair from 'lucide-react-native/icons/armchair'
import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import Feather from 'lucide-react-native/icons/feather'
import Pointer from 'lucide-react-native/icons/pointer'
import Thermometer from 'lucide-react-native/icons/thermometer'
import ZapOff from 'lucide-react-native/icons/zap-off'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FeatureRow } from '@/components/ui/feature-row'
import { StatusMessage } from '@/components/ui/status-message'
import { NO_FINGER_TIMEOUT_S } from '@/domain/heart-rate/measurement'
import { showErrorToast } from '@/hooks/toast'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/hooks/use-app-context'
import { spacing } from '@/theme/metrics'

const PROBLEMS: Record<ProblemStatus, { icon: LucideIcon, color: ColorName, title: string, message: string }> = {
  denied: {
    icon: Camera,
    color: 'heartRate',
    title: 'Camera access is off',
    message: 'Brimwell needs the camera to see your pulse in your fingertip. No picture or video is kept.',
  },
  unsupported: {
    icon: ZapOff,
    color: 'textSecondary',
    title: 'Not supported on this device',
    message: 'Measuring needs a rear camera with a flash. Everything else in Brimwell works here.',
  },
  noFinger: {
    icon: Pointer,
    color: 'heartRate',
    title: 'No finger detected',
    message: `The measurement stopped after ${NO_FINGER_TIMEOUT_S} seconds, and nothing was saved. If your phone has several lenses, try another one.`,
  },
  unclear: {
    icon: Activity,
    color: 'heartRate',
    title: 'Reading unclear, try again',
    message: 'The signal was too uneven for a number you can trust, so nothing was saved.',
  },
  cameraError: {
    icon: CameraOff,
    color: 'error',
    title: 'The camera stopped',
    message: 'Nothing was saved. Close other apps that use the camera, then try again.',
  },
}

function SignalTips(): ReactElement {
  return (
    <Card style={styles.tips}>
      <FeatureRow icon={Feather} color="heartRate" title="Touch lightly" description="Pressing hard hides the pulse" />
      <FeatureRow icon={Armchair} color="heartRate" title="Keep still" description="Sit down and rest your arm" />
      <FeatureRow icon={Thermometer} color="heartRate" title="Warm your hands" description="Cold fingers give a weak signal" />
    </Card>
  )
}

interface ProblemViewProps {
  status: ProblemStatus
  onRetry: () => void
}

export function ProblemView({ status, onRetry }: ProblemViewProps): ReactElement {
  const { system } = useServices()
  const problem = PROBLEMS[status]
  useAnnouncement(problem.title)

  function openSettings(): void {
    system.openSettings().catch(() => showErrorToast('Couldn’t open Settings. Open it from your home screen.'))
  }

  const action = status === 'denied' ? { label: 'Open Settings', onPress: openSettings } : { label: 'Try again', onPress: onRetry }

  return (
    <>
      <Card>
        <StatusMessage {...problem}>{status === 'unsupported' ? undefined : <Button {...action} />}</StatusMessage>
      </Card>
      {status === 'unclear' && <SignalTips />}
    </>
  )
}

const styles = StyleSheet.create({
  tips: { gap: spacing.lg },
})
