import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import type { TouchableProps } from './touchable'
import type { Quantity } from '@/domain/format/formatter'
import type { ColorName } from '@/theme/colors'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '@/hooks/use-is-compact'
import { useColors } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { IconBadge } from './icon-badge'
import { QuantityText } from './quantity-text'
import { Touchable } from './touchable'

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  icon: LucideIcon
  color: ColorName
  title: string
  titleLineCount?: number
  subtitle?: string
  /** Quiet text before the chevron. */
  value?: string
  /** Replaces the chevron. With large text it moves below the title, which would otherwise have no room. */
  quantity?: Quantity | null
  /** Replaces the chevron that a row with onPress shows. */
  trailing?: ReactNode
}

export function ListRow({ icon, color, title, titleLineCount, subtitle, value, quantity, trailing, onPress, style, ...touchableProps }: ListRowProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const quantityText = quantity && <QuantityText quantity={quantity} />
  const hasChevron = onPress !== undefined && quantity === undefined && trailing === undefined
  const content = (
    <>
      <IconBadge icon={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyMedium" numberOfLines={titleLineCount} style={styles.title}>{title}</AppText>
          {value !== undefined && <AppText variant="secondary" color="textSecondary" isTabular>{value}</AppText>}
        </View>
        {isLargeText && quantityText}
        {subtitle !== undefined && <AppText variant="caption" color="textSecondary">{subtitle}</AppText>}
      </View>
      {!isLargeText && quantityText}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />}
    </>
  )

  if (!onPress)
    return <View style={[styles.row, style]}>{content}</View>
  return (
    <Touchable aria-label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
  chevron: { marginLeft: -spacing.xs, marginRight: -spacing.xs },
})
