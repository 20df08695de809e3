import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { TouchableCard } from './card'

/** Two cards fit side by side at 320 pt. The width grows with the text, so that their row wraps at large sizes. */
const MIN_WIDTH = 136

interface MetricCardProps {
  icon: LucideIcon
  color: ColorName
  title: string
  accessibilityLabel: string
  onPress: () => void
  children: ReactNode
}

/** A half-width card of Today. Its children spread from below the caption to the bottom edge, so that siblings align. */
export function MetricCard({ icon: Icon, color, title, accessibilityLabel, onPress, children }: MetricCardProps): ReactElement {
  const colors = useColors()
  const { fontScale } = useWindowDimensions()

  return (
    <TouchableCard aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}>
      <View style={styles.caption}>
        <Icon size={15} color={colors[color]} />
        <AppText variant="captionStrong" color={color}>{title}</AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, minHeight: 112, gap: spacing.xs, paddingVertical: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
})
