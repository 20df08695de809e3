import type { ReactElement } from 'react'
import type { LogOption } from '@/domain/logging/log-options'
import type { LocalDate } from '@/domain/time/local-date'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { openCategoryEditor } from '@/components/categories/open-category-editor'
import { playHaptic } from '@/hooks/haptics'
import { runWithErrorToast } from '@/hooks/toast'
import { useQuickLog } from '@/hooks/use-quick-log'
import { useQuickTiles } from '@/hooks/use-quick-tiles'
import { spacing } from '@/theme/metrics'
import { OptionTile, Tile } from './option-tile'

const VISIBLE_TILE_COUNT = 4
const MIN_TILE_WIDTH = 80
const CATEGORY_KINDS = ['drink', 'food'] as const

function openSheetWithAmountFocused(option: LogOption, localDate: LocalDate | null): void {
  playHaptic('impact')
  const params = { date: localDate ?? undefined, categoryId: option.categoryId ?? undefined, focus: 'amount' }
  if (option.kind === 'drink')
    router.navigate({ pathname: '/drink', params: { ...params, volumeMl: option.volumeMl } })
  else
    router.navigate({ pathname: '/food', params })
}

/** The one-tap tiles. With localDate null they log to the date of the tap. */
export function QuickTiles({ localDate }: { localDate: LocalDate | null }): ReactElement {
  const options = useQuickTiles()
  const logOption = useQuickLog()
  const { width, fontScale } = useWindowDimensions()
  const fittedWidth = (width - 2 * spacing.lg - (VISIBLE_TILE_COUNT - 1) * spacing.sm) / VISIBLE_TILE_COUNT
  const tileStyle = { width: Math.max(fittedWidth, MIN_TILE_WIDTH * fontScale) }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView} contentContainerStyle={styles.content}>
      {options.map((option, index) => (
        <OptionTile
          key={option.categoryId ?? `plain-${index}`}
          option={option}
          verb="Log"
          haptic="impact"
          accessibilityActions={[{ name: 'longpress', label: 'Change amount' }]}
          onAccessibilityAction={() => openSheetWithAmountFocused(option, localDate)}
          onPress={() => runWithErrorToast(() => logOption(option, localDate))}
          onLongPress={() => openSheetWithAmountFocused(option, localDate)}
          style={tileStyle}
        />
      ))}
      {CATEGORY_KINDS.map(kind => (
        <Tile
          key={kind}
          aria-label={`Create your ${kind}`}
          icon={Plus}
          color="textSecondary"
          title={`Your ${kind}`}
          caption="Create"
          onPress={() => openCategoryEditor(kind)}
          style={tileStyle}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The row extends to the screen's edges, so the next tile shows that it scrolls.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
