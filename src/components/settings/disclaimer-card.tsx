import type { ReactElement } from 'react'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'

export function DisclaimerCard(): ReactElement {
  const colors = useColors()
  return (
    <Card style={styles.card}>
      <Stethoscope size={20} color={colors.text} />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        <AppText variant="labelStrong">Not medical advice. </AppText>
        Readings are for information only. Ask a doctor before making any medical decision.
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
