import type { ReactElement } from 'react'
import type { Quantity } from '@/domain/format/formatter'
import type { TextVariant } from '@/theme/typography'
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
      <AppText variant={unitVariant} color="textSecondary" isNested>{` ${quantity.unit}`}</AppText>
    </AppText>
  )
}
