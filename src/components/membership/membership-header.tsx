import type { ReactElement } from 'react'
import type { Gate } from '@/domain/membership/gates'
import Lock from 'lucide-react-native/icons/lock'
import { View } from 'react-native'
import { AppIcon } from '@/components/ui/app-icon'
import { AppText } from '@/components/ui/app-text'
import { GATE_REASONS } from '@/domain/membership/membership-text'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useIsMember } from '@/hooks/use-membership'
import { useMembershipStatusText } from '@/hooks/use-membership-status'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'

export function MembershipHeader({ gate }: { gate: Gate | undefined }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const isCompact = useIsCompact()
  const isMember = useIsMember()
  const statusText = useMembershipStatusText()

  return (
    <View style={styles.header}>
      {!isCompact && <View style={styles.icon}><AppIcon /></View>}
      <View style={styles.text}>
        <AppText role="heading" variant="figure" isCentered>{isMember ? 'You’re a member' : 'Keep your whole story'}</AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>{statusText}</AppText>
      </View>
      {gate !== undefined && !isMember && (
        <View style={styles.gate}>
          <Lock size={14} color={colors.water} strokeWidth={2.5} />
          <AppText variant="label" style={styles.gateText}>{GATE_REASONS[gate]}</AppText>
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  header: { alignItems: 'center', gap: spacing.md },
  icon: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  text: { gap: spacing.xs, maxWidth: 320 },
  gate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: applyOpacity(colors.water, TINT_OPACITY),
  },
  gateText: { flexShrink: 1 },
}))
