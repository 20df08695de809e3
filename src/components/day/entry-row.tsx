import type { ReactElement } from 'react'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { TimedEntry } from '@/domain/entries/timeline'
import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { memo, useRef } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { ListRow } from '@/components/ui/list-row'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { playHaptic } from '@/hooks/haptics'
import { runWithErrorToast } from '@/hooks/toast'
import { useFormatter } from '@/hooks/use-app-context'
import { useBeverageCategories, useFoodCategories } from '@/hooks/use-categories'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { spacing } from '@/theme/metrics'
import { describeEntry } from './describe-entry'

const DELETE_SWIPE_DISTANCE = 120

function DeleteBackground(): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return <View aria-hidden style={styles.deleteBackground}><Trash size={20} color={colors.textInverse} /></View>
}

/** A tap edits entry, and a swipe to the left deletes it. Memoized, so that logging renders only the new row. */
export const EntryRow = memo((entry: TimedEntry): ReactElement => {
  const styles = useStyles()
  const formatter = useFormatter()
  const applyUndoableChange = useUndoableChange()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const isSwipe = useRef(false)
  const context = { formatter, beverageCategories: useBeverageCategories(), foodCategories: useFoodCategories() }
  const { icon, color, title, details, quantity, editorPath } = describeEntry(entry, context)
  const subtitle = [formatter.formatTime(getTimeOfDay(entry.row.at)), ...details].filter(Boolean).join(' · ')
  const summary = quantity ? `${title}, ${quantity.text}` : title

  // The row moves with the finger, so the end of a swipe can also count as a press.
  function openEditor(): void {
    if (!isSwipe.current)
      router.navigate({ pathname: editorPath, params: { date: entry.row.localDate, id: entry.row.id } })
    isSwipe.current = false
  }

  function deleteEntry(): void {
    playHaptic('impact')
    // The row stays when the write fails, so it is closed first.
    swipeableRef.current?.reset()
    runWithErrorToast(() => applyUndoableChange({ removed: [entry] }, `${summary} deleted`))
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => isSwipe.current = true}
      onSwipeableWillOpen={deleteEntry}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        icon={icon}
        color={color}
        title={title}
        subtitle={subtitle}
        quantity={quantity}
        aria-label={`${summary}, ${subtitle}`}
        accessibilityHint="Opens the entry for editing"
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={deleteEntry}
        onPressIn={() => isSwipe.current = false}
        onPress={openEditor}
      />
    </Swipeable>
  )
})

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.card },
  deleteBackground: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: spacing.xxl, backgroundColor: colors.error },
}))
