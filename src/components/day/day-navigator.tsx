import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { addDays, MIN_LOCAL_DATE } from '@/domain/time/local-date'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { spacing } from '@/theme/metrics'

export function DayNavigator({ localDate }: { localDate: LocalDate }): ReactElement {
  const formatter = useFormatter()
  const today = useToday()
  const moveByDays = (dayCount: number): void => router.setParams({ date: addDays(localDate, dayCount) })

  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label="Previous day" disabled={localDate <= MIN_LOCAL_DATE} onPress={() => moveByDays(-1)} />
      <AppText role="heading" variant="subheading" isCentered style={styles.date}>{formatter.formatDate(localDate, 'long')}</AppText>
      <IconButton icon={ChevronRight} label="Next day" disabled={localDate >= today} onPress={() => moveByDays(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
})
