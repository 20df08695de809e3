import type { ReactElement } from 'react'
import { router } from 'expo-router'
import ChartLine from 'lucide-react-native/icons/chart-line'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'
import { formatBpm, formatReadingTime } from '@/domain/heart-rate/readings'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useFocusedStore } from '@/hooks/use-focused-store'

const ROW_COUNT = 3

/** Renders nothing before the first reading. */
export function RecentReadings(): ReactElement | null {
  const formatter = useFormatter()
  const readings = useFocusedStore(useStores().highlights, state => state.recentReadings)
  if (!readings?.length)
    return null

  return (
    <>
      <SectionTitle>Recent readings</SectionTitle>
      <RowCard>
        {readings.slice(0, ROW_COUNT).map((reading) => {
          const quantity = formatBpm(reading.bpm)
          const title = HEART_RATE_CONTEXT_LABELS[reading.context]
          const subtitle = formatReadingTime(reading, formatter)
          return (
            <ListRow
              key={reading.id}
              icon={HeartPulse}
              color="heartRate"
              title={title}
              subtitle={subtitle}
              quantity={quantity}
              aria-label={`${quantity.text}, ${title}, ${subtitle}`}
              accessibilityHint="Opens the reading for editing"
              onPress={() => router.navigate({ pathname: '/reading', params: { date: reading.localDate, id: reading.id } })}
            />
          )
        })}
        <ListRow icon={ChartLine} color="textSecondary" title="See your trend" onPress={() => router.navigate('/charts?metric=heartRate')} />
      </RowCard>
    </>
  )
}
