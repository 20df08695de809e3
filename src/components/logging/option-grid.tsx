import type { ReactElement } from 'react'
import type { LogOption } from '@/domain/logging/log-options'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { openCategoryEditor } from '@/components/categories/open-category-editor'
import { OTHER_FOOD } from '@/domain/logging/log-options'
import { spacing } from '@/theme/metrics'
import { OptionTile, Tile } from './option-tile'

interface OptionGridProps<Option extends LogOption> {
  options: Option[]
  selected: Option
  onSelect: (option: Option) => void
}

const MAX_NAME_LENGTH_IN_FOUR_COLUMNS = 10

/** Uses a fourth column where the names fit and three columns would need more than two rows. */
function countColumns(options: LogOption[], widthAtDefaultTextSize: number): number {
  if (widthAtDefaultTextSize < 260)
    return 2
  const doNamesFit = widthAtDefaultTextSize >= 370 && options.every(option => option.name.length <= MAX_NAME_LENGTH_IN_FOUR_COLUMNS)
  return doNamesFit && options.length >= 6 ? 4 : 3
}

/** The category choice of a sheet, with a tile that creates a category. Other food is the last tile. */
export function OptionGrid<Option extends LogOption>({ options, selected, onSelect }: OptionGridProps<Option>): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const isSelected = (option: Option): boolean => option.categoryId === selected.categoryId
  // An edited entry can have a category that is no longer offered.
  const shownOptions = options.some(isSelected) ? options : [selected, ...options]
  const columnCount = countColumns(shownOptions, width / fontScale)
  const tileStyle = { width: Math.floor((width - 2 * spacing.lg - (columnCount - 1) * spacing.sm) / columnCount) }

  function renderOption(option: Option): ReactElement {
    return <OptionTile key={option.categoryId ?? 'plain'} option={option} verb="Choose" isSelected={isSelected(option)} onPress={() => onSelect(option)} style={tileStyle} />
  }

  return (
    <View style={styles.grid}>
      {shownOptions.filter(option => option !== OTHER_FOOD).map(renderOption)}
      <Tile aria-label="Create category" icon={Plus} color="textSecondary" title="Create" caption="category" onPress={() => openCategoryEditor(selected.kind)} style={tileStyle} />
      {shownOptions.filter(option => option === OTHER_FOOD).map(renderOption)}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
