import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { TouchableProps } from '@/components/ui/touchable'
import type { LogOption } from '@/domain/logging/log-options'
import type { ColorName } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { CATEGORY_COLORS, getCategoryIcon } from '@/components/categories/category-icons'
import { AppText } from '@/components/ui/app-text'
import { TouchableCard } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { describeOption, formatOptionAmount } from '@/domain/logging/describe-option'
import { useFormatter } from '@/hooks/use-app-context'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'

interface TileProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon
  color: ColorName
  title: string
  caption: string
  isSelected?: boolean
}

export function Tile({ icon, color, title, caption, isSelected, style, ...touchableProps }: TileProps): ReactElement {
  const accentColor = useColors()[color]
  return (
    <TouchableCard aria-selected={isSelected} style={[styles.tile, style]} {...touchableProps}>
      {isSelected && <View style={[styles.selection, { borderColor: accentColor, backgroundColor: applyOpacity(accentColor, 0.07) }]} />}
      <IconBadge icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="labelStrong" isCentered numberOfLines={2} style={styles.title}>{title}</AppText>
        <AppText variant="caption" color="textSecondary" isCentered numberOfLines={1}>{caption}</AppText>
      </View>
    </TouchableCard>
  )
}

interface OptionTileProps extends Omit<TileProps, 'icon' | 'color' | 'title' | 'caption'> {
  option: LogOption
  /** The start of the spoken name, such as "Log". */
  verb: string
}

export function OptionTile({ option, verb, ...tileProps }: OptionTileProps): ReactElement {
  const formatter = useFormatter()
  return (
    <Tile
      aria-label={`${verb} ${describeOption(option, formatter)}`}
      icon={getCategoryIcon(option.kind, option.icon)}
      color={CATEGORY_COLORS[option.kind]}
      title={option.name}
      caption={formatOptionAmount(option, formatter) ?? 'Any amount'}
      {...tileProps}
    />
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingVertical: 10, paddingHorizontal: spacing.xs },
  selection: { position: 'absolute', inset: -1, borderRadius: radius.card, borderCurve: 'continuous', borderWidth: 2 },
  text: { alignSelf: 'stretch', flexGrow: 1, justifyContent: 'space-between' },
  title: { lineHeight: 18 },
})
