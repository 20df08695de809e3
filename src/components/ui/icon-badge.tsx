import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'
import { radius } from '@/theme/metrics'

interface IconBadgeProps {
  icon: LucideIcon
  color: ColorName
  size?: number
}

/** A decorative icon on a circle tinted with its color. */
export function IconBadge({ icon: Icon, color, size = 36 }: IconBadgeProps): ReactElement {
  const iconColor = useColors()[color]
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor: applyOpacity(iconColor, TINT_OPACITY) }]}>
      <Icon size={Math.round(size / 2)} color={iconColor} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
})
