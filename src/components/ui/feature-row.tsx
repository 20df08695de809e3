import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { IconBadge } from './icon-badge'

export interface Feature {
  icon: LucideIcon
  color: ColorName
  title: string
  description: string
}

/** One point of a list that explains something. */
export function FeatureRow({ icon, color, title, description }: Feature): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} color={color} size={42} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">{description}</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
