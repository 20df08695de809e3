import type { ReactElement } from 'react'
import type { Metric } from '@/domain/charts/metric'
import { router } from 'expo-router'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import Lock from 'lucide-react-native/icons/lock'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { StatusMessage } from '@/components/ui/status-message'
import { openMembership } from '@/hooks/use-membership'
import { useColors } from '@/hooks/use-theme'
import { METRIC_STYLES } from './metric-styles'

/** Why a period has no chart. */
export type PlaceholderReason = 'locked' | 'invalidRange' | 'loading' | 'empty'

export function ChartPlaceholder({ reason, metric }: { reason: PlaceholderReason, metric: Metric }): ReactElement {
  const colors = useColors()
  const { icon, color, emptyMessage, addAction } = METRIC_STYLES[metric]

  switch (reason) {
    case 'locked':
      return (
        <StatusMessage icon={Lock} color={color} title="See the bigger picture" message="Members can chart a whole year, or any dates they choose.">
          <Button label="See membership" size="small" onPress={() => openMembership('chartRanges')} style={styles.action} />
        </StatusMessage>
      )
    case 'invalidRange':
      return <StatusMessage icon={CalendarRange} color={color} title="Check the dates" message="Change the start or the end below." />
    case 'loading':
      return <ActivityIndicator aria-label="Loading chart" color={colors.textSecondary} />
    case 'empty':
      return (
        <StatusMessage icon={icon} color={color} title="No data in this period" message={emptyMessage}>
          <Button label={addAction.label} size="small" onPress={() => router.navigate(addAction.href)} style={styles.action} />
        </StatusMessage>
      )
  }
}

const styles = StyleSheet.create({
  action: { alignSelf: 'center' },
})
