import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Card } from './card'
import { IconBadge } from './icon-badge'

interface BannerProps {
  icon: LucideIcon
  color: ColorName
  title: string
  message: string
  /** Small buttons. */
  children?: ReactNode
}

/** A notice among a screen's cards. */
export function Banner({ icon, color, title, message, children }: BannerProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <IconBadge icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">{message}</AppText>
        </View>
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  content: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
})
