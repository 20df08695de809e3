import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { IconBadge } from './icon-badge'

interface StatusMessageProps {
  icon: LucideIcon
  color: ColorName
  title: string
  message?: string
  /** The next steps, as buttons. */
  children?: ReactNode
}

/** An empty, error, denied, locked or finished state. Put it in a Card, or centered on a screen. */
export function StatusMessage({ icon, color, title, message, children }: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" isCentered>{title}</AppText>
        {message !== undefined && <AppText variant="secondary" color="textSecondary" isCentered>{message}</AppText>}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { gap: spacing.xs, maxWidth: 300 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
})
