import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import splashIcon from '@/assets/splash-icon.png'

const ICON_SIZE = 88

export function AppIcon(): ReactElement {
  return (
    <View aria-hidden style={styles.glow}>
      <Image source={splashIcon} style={styles.icon} />
    </View>
  )
}

const styles = StyleSheet.create({
  glow: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: 20, boxShadow: '0 10px 32px rgba(37, 99, 235, 0.3)' },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
})
