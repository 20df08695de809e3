import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { spacing } from '@/theme/metrics'

export function Footnote({ children }: { children: string }): ReactElement {
  return <AppText variant="caption" color="textSecondary" style={styles.footnote}>{children}</AppText>
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
})
