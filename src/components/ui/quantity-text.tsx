import type { ReactElement } from 'react'
import type { Quantity } from '@/domain/format/formatter'
import type { TextVariant } from '@/theme/typography'
import { StyleSheet } from 'react-native'
import { AppText } from './app-text'

interface QuantityTextProps {
  quantity: Quantity
  variant?: TextVariant
  unitVariant?: TextVariant
}

/** A bold number followed by its quieter unit. */
export function QuantityText({ quantity, variant = 'bodyStrong', unitVariant = 'secondary' }: QuantityTextProps): ReactElement {
  return (
    <AppText variant={variant} isTabular numberOfLines={1} adjustsFontSizeToFit>
      {quantity.value}
      <AppText variant={unitVariant} color="textSecondary" style={styles.unit}>{` ${quantity.unit}`}</AppText>
    </AppText>
  )
}

const styles = StyleSheet.create({
  // A nested lineHeight would replace the number's on Android and clip it.
  unit: { lineHeight: undefined },
})
