import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { TouchableProps } from './touchable'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius, sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Touchable } from './touchable'

const CHIP_HEIGHT = 36

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  isSelected?: boolean
}

/** A small pill for one choice of several. hitSlop extends it to the minimum touch target. */
export function Chip({ label, icon: Icon, isSelected, style, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles()
  const contentColor = isSelected ? 'textInverse' : 'text'
  const iconColor = useColors()[contentColor]

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={14} color={iconColor} strokeWidth={2.25} />}
      <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>{label}</AppText>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}))
