import type { ReactElement } from 'react'
import type { AnimatedRef } from 'react-native-reanimated'
import type Animated from 'react-native-reanimated'
import type { LogOption } from '@/domain/logging/log-options'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { formatOptionAmount } from '@/domain/logging/describe-option'
import { playHaptic } from '@/hooks/haptics'
import { useFormatter } from '@/hooks/use-app-context'
import { useColors } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'
import { CATEGORY_COLORS, getCategoryIcon } from './category-icons'
import { openCategoryEditor } from './open-category-editor'

const MOVE_ACTIONS = [{ name: 'moveUp', label: 'Move up' }, { name: 'moveDown', label: 'Move down' }]

interface CategoryListProps {
  options: LogOption[]
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>
  onReorder: (orderedIds: string[]) => void
}

function getCategoryId(option: LogOption): string {
  return String(option.categoryId)
}

/** A tap edits a category. Its handle, or an accessibility action, moves it. */
export function CategoryList({ options, scrollViewRef, onReorder }: CategoryListProps): ReactElement {
  const colors = useColors()
  const formatter = useFormatter()

  function moveOption(option: LogOption, offset: number): void {
    const orderedIds = options.filter(other => other !== option).map(getCategoryId)
    orderedIds.splice(Math.max(0, options.indexOf(option) + offset), 0, getCategoryId(option))
    onReorder(orderedIds)
  }

  return (
    <Sortable.Grid
      data={options}
      keyExtractor={getCategoryId}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.03}
      overDrag="vertical"
      scrollableRef={scrollViewRef}
      onOrderChange={() => playHaptic('selection')}
      onDragEnd={({ data }) => onReorder(data.map(getCategoryId))}
      renderItem={({ item: option }) => (
        <Card style={styles.card}>
          <ListRow
            icon={getCategoryIcon(option.kind, option.icon)}
            color={CATEGORY_COLORS[option.kind]}
            title={option.name}
            subtitle={formatOptionAmount(option, formatter) ?? 'No calories set'}
            trailing={false}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={event => moveOption(option, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
            onPress={() => openCategoryEditor(option.kind, getCategoryId(option))}
            style={styles.row}
          />
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}><GripVertical size={20} color={colors.textSecondary} /></View>
          </Sortable.Handle>
        </Card>
      )}
    />
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  row: { flex: 1, paddingRight: 0 },
  handle: { width: sizes.row, height: sizes.row, alignItems: 'center', justifyContent: 'center' },
})
