import type { ReactElement } from 'react'
import type { SummaryFigure } from '@/domain/charts/chart'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { QuantityText } from '@/components/ui/quantity-text'
import { spacing } from '@/theme/metrics'

export function SummaryFigures({ figures }: { figures: SummaryFigure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, quantity }) => (
        <Card key={label} accessible aria-label={`${label}, ${quantity?.text ?? 'not enough data'}`} style={styles.figure}>
          <AppText variant="caption" color="textSecondary">{label}</AppText>
          {quantity ? <QuantityText quantity={quantity} variant="heading" /> : <AppText variant="heading" color="textSecondary">–</AppText>}
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A card whose number is long widens, and the row wraps only when the three no longer fit.
  figure: { flexGrow: 1, minWidth: '22%', gap: 2, padding: spacing.md },
})
