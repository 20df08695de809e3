import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { TouchableProps } from './touchable'
import type { ColorName } from '@/theme/colors'
import { ActivityIndicator } from 'react-native'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius, sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Touchable } from './touchable'

const LABEL_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  outline: 'text',
  plain: 'textSecondary',
  destructive: 'error',
} satisfies Record<string, ColorName>

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof LABEL_COLORS
  size?: 'regular' | 'small'
  icon?: LucideIcon
  isLoading?: boolean
}

export function Button({ label, variant = 'primary', size = 'regular', icon: Icon, isLoading = false, disabled, style, ...touchableProps }: ButtonProps): ReactElement {
  const styles = useStyles()
  const labelColor = LABEL_COLORS[variant]
  const iconColor = useColors()[labelColor]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      haptic="impact"
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator color={iconColor} /> : Icon && <Icon size={size === 'small' ? 16 : 20} color={iconColor} strokeWidth={2.25} />}
      <AppText variant={size === 'small' ? 'labelStrong' : 'bodyStrong'} color={labelColor} isCentered style={styles.label}>{label}</AppText>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, paddingVertical: spacing.xs },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl, gap: spacing.sm },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: spacing.xs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.control },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}))
