import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { TouchableProps } from './touchable'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius, sizes } from '@/theme/metrics'
import { Touchable } from './touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon
  /** The spoken name. */
  label: string
  /** Omits the circle behind the icon. */
  isPlain?: boolean
}

export function IconButton({ icon: Icon, label, isPlain, style, ...touchableProps }: IconButtonProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Touchable aria-label={label} style={[styles.button, !isPlain && styles.filled, style]} {...touchableProps}>
      <Icon size={20} color={colors.text} />
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.border },
}))
