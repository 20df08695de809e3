import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'

/** The quiet heading above a card. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>{children}</AppText>
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
})
