import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Sheet } from '@/components/ui/sheet'
import { useColors } from '@/hooks/use-theme'

/** Precedes a form whose initial values depend on the latest weight, until that is found. */
export function LoadingSheet({ title }: { title: string }): ReactElement {
  const colors = useColors()
  return (
    <Sheet title={title}>
      <ActivityIndicator aria-label="Loading" color={colors.textSecondary} style={styles.spinner} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
})
