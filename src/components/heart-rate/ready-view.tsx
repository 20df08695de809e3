import type { ReactElement } from 'react'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { MEASUREMENT_DURATION_S } from '@/domain/heart-rate/measurement'
import { useIsCompact } from '@/hooks/use-is-compact'
import { spacing } from '@/theme/metrics'
import { FingerIllustration } from './finger-illustration'

interface ReadyViewProps {
  isRequestingPermission: boolean
  onStart: () => void
}

export function ReadyView({ isRequestingPermission, onStart }: ReadyViewProps): ReactElement {
  const isCompact = useIsCompact()
  const text = isRequestingPermission
    ? { title: 'Allow camera access', message: 'It reads your pulse from your fingertip. No picture or video is kept.' }
    : { title: 'Cover the lens and flash', message: `Sit still and rest a fingertip lightly on the rear camera for ${MEASUREMENT_DURATION_S} seconds.` }

  return (
    <Card style={[styles.card, !isCompact && styles.roomy]}>
      <FingerIllustration height={isCompact ? 124 : 168} />
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" isCentered>{text.title}</AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>{text.message}</AppText>
      </View>
      <Button label="Start" icon={HeartPulse} isLoading={isRequestingPermission} onPress={onStart} style={styles.button} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  roomy: { paddingTop: spacing.xxl },
  text: { gap: spacing.xs, maxWidth: 300 },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
})
