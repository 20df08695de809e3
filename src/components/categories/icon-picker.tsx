import type { ReactElement } from 'react'
import type { CategoryKind } from '@/domain/categories/category-schemas'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Touchable } from '@/components/ui/touchable'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'
import { radius, sizes, spacing } from '@/theme/metrics'
import { CATEGORY_COLORS, CATEGORY_ICONS } from './category-icons'

interface IconPickerProps {
  kind: CategoryKind
  value: string
  onChange: (iconName: string) => void
}

export function IconPicker({ kind, value, onChange }: IconPickerProps): ReactElement {
  const colors = useColors()
  const accentColor = colors[CATEGORY_COLORS[kind]]
  const selectedStyle = { borderColor: accentColor, backgroundColor: applyOpacity(accentColor, TINT_OPACITY) }

  return (
    <Card role="radiogroup" aria-label="Icon" style={styles.grid}>
      {Object.entries(CATEGORY_ICONS[kind]).map(([iconName, Icon]) => (
        <Touchable key={iconName} role="radio" aria-label={`${iconName.replaceAll('-', ' ')} icon`} aria-checked={iconName === value} onPress={() => onChange(iconName)} style={styles.cell}>
          <View style={[styles.circle, iconName === value && selectedStyle]}>
            <Icon size={22} color={iconName === value ? accentColor : colors.textSecondary} />
          </View>
        </Touchable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: spacing.xs },
  circle: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
})
