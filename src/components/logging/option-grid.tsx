import type { ReactElement } from 'react'
import type { LogOption } from '@/domain/logging/log-options'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { openCategoryEditor } from '@/components/categories/open-category-editor'
import { spacing } from '@/theme/metrics'
import { OptionTile, Tile } from './option-tile'

interface OptionGridProps<Option extends LogOption> {
  options: Option[]
  selected: Option
  onSelect: (option: Option) => void
}

/** The category choice of a sheet, ending in a tile that creates a category. */
export function OptionGrid<Option extends LogOption>({ options, selected, onSelect }: OptionGridProps<Option>): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const columnCount = width / fontScale < 260 ? 2 : 3
  const tileStyle = { width: Math.floor((width - 2 * spacing.lg - (columnCount - 1) * spacing.sm) / columnCount) }
  const isSelected = (option: Option): boolean => option.categoryId === selected.categoryId
  // An edited entry can have a category that is no longer offered.
  const shownOptions = options.some(isSelected) ? options : [selected, ...options]

  return (
    <View style={styles.grid}>
      {shownOptions.map(option => (
        <OptionTile key={option.categoryId ?? 'plain'} option={option} verb="Choose" isSelected={isSelected(option)} onPress={() => onSelect(option)} style={tileStyle} />
      ))}
      <Tile aria-label="Create category" icon={Plus} color="textSecondary" title="Create" caption="category" onPress={() => openCategoryEditor(selected.kind)} style={tileStyle} />
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
