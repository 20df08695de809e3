import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { useIsCompact } from '@/hooks/use-is-compact'
import { spacing } from '@/theme/metrics'

interface ChipGroupProps<Value extends string> {
  /** The label of each value, in display order. */
  options: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
  getMarker?: (value: Value) => { icon: LucideIcon, accessibilityHint: string } | undefined
}

/** A single choice as a row of chips, which becomes two columns when space runs out. */
export function ChipGroup<Value extends string>({ options, value, onChange, getMarker }: ChipGroupProps<Value>): ReactElement {
  const isCompact = useIsCompact()
  return (
    <View style={styles.group}>
      {(Object.keys(options) as Value[]).map(option => (
        <Chip
          key={option}
          label={options[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={[styles.chip, isCompact && styles.compactChip]}
          {...getMarker?.(option)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
  compactChip: { minWidth: '40%' },
})
