import type { ReactElement } from 'react'
import type { Pagination } from './page-swiper'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { Touchable } from '@/components/ui/touchable'
import { useColors } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'

interface CalendarHeaderProps {
  title: string
  isPickerOpen: boolean
  pagination: Pagination
  onTogglePicker: () => void
}

export function CalendarHeader({ title, isPickerOpen, pagination, onTogglePicker }: CalendarHeaderProps): ReactElement {
  const colors = useColors()
  const Chevron = isPickerOpen ? ChevronUp : ChevronDown
  const pageUnit = isPickerOpen ? 'year' : 'month'

  return (
    <View style={styles.header}>
      <Touchable aria-label={`${title}, choose a month`} aria-expanded={isPickerOpen} onPress={onTogglePicker} style={styles.titleButton}>
        <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>{title}</AppText>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      <IconButton icon={ChevronLeft} label={`Previous ${pageUnit}`} disabled={!pagination.hasPrevious} onPress={() => pagination.onStep(-1)} />
      <IconButton icon={ChevronRight} label={`Next ${pageUnit}`} disabled={!pagination.hasNext} onPress={() => pagination.onStep(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
})
