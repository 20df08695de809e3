import type { ReactElement } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import type { HapticKind } from '@/hooks/haptics'
import { Pressable, StyleSheet } from 'react-native'
import { playHaptic } from '@/hooks/haptics'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  haptic?: HapticKind
  style?: StyleProp<ViewStyle>
}

/** The base of everything tappable: a button role, a pressed state and a haptic. */
export function Touchable({ onPress, haptic = 'selection', style, ...pressableProps }: TouchableProps): ReactElement {
  function handlePress(): void {
    playHaptic(haptic)
    onPress()
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
