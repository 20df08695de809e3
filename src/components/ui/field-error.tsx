import type { ReactElement } from 'react'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'

/** Renders nothing without a message. */
export function FieldError({ children: message }: { children?: string | null }): ReactElement | null {
  const colors = useColors()

  useAnnouncement(message)

  if (!message)
    return null
  return (
    <View style={styles.error}>
      <CircleAlert size={16} color={colors.error} style={styles.icon} />
      <AppText role="alert" variant="secondary" color="error" style={styles.message}>{message}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingBottom: spacing.xs },
  icon: { flexShrink: 0, marginTop: 2 },
  message: { flexShrink: 1 },
})
