import type { ReactElement, ReactNode } from 'react'
import type { HeartRate } from '@/domain/heart-rate/estimate-heart-rate'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { formatBpm, QUALITY_LABELS } from '@/domain/heart-rate/readings'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { fonts } from '@/theme/typography'

const QUALITY_STYLES = {
  good: { icon: CircleCheck, color: 'success' },
  fair: { icon: CircleAlert, color: 'foodText' },
} as const

/** Lighter than an icon's tint, which would take the label's contrast below 4.5. */
const PILL_OPACITY = 0.07

/** The large number of a reading and its quality, above children. */
export function ReadingSummary({ heartRate, children }: { heartRate: HeartRate, children?: ReactNode }): ReactElement {
  const colors = useColors()
  const isCompact = useIsCompact()
  const quantity = formatBpm(heartRate.bpm)
  const { icon: QualityIcon, color } = QUALITY_STYLES[heartRate.quality]

  return (
    <Card style={[styles.card, !isCompact && styles.roomy]}>
      {!isCompact && <IconBadge icon={HeartPulse} color="heartRate" size={52} />}
      <View accessible aria-label={quantity.text} style={styles.quantity}>
        <AppText variant="hero">{quantity.value}</AppText>
        <AppText variant="heading" color="textSecondary" style={styles.unit}>{quantity.unit}</AppText>
      </View>
      <View style={[styles.pill, { backgroundColor: applyOpacity(colors[color], PILL_OPACITY) }]}>
        <QualityIcon size={16} color={colors[color]} />
        <AppText variant="label" color={color}>{QUALITY_LABELS[heartRate.quality]}</AppText>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  roomy: { paddingVertical: spacing.xl },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  unit: { fontFamily: fonts.regular },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6, paddingHorizontal: spacing.md, borderRadius: radius.pill },
})
