import type { ReactElement, ReactNode } from 'react'
import type { Readout } from '@/domain/charts/chart'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { QuantityText } from '@/components/ui/quantity-text'
import { spacing } from '@/theme/metrics'

/** The large number above a chart and the line below it. children is a control beside them. */
export function ChartReadout({ readout, children }: { readout: Readout, children?: ReactNode }): ReactElement {
  return (
    <View>
      <View style={styles.valueLine}>
        <View style={styles.value}>
          <QuantityText quantity={readout.quantity} variant="title" />
        </View>
        {children}
      </View>
      <AppText variant="caption" color="textSecondary">{readout.detail}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
})
