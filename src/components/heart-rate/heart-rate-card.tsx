import type { ReactElement } from 'react'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import { router } from 'expo-router'
import Heart from 'lucide-react-native/icons/heart'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/ui/app-text'
import { MetricCard } from '@/components/ui/metric-card'
import { QuantityText } from '@/components/ui/quantity-text'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'
import { formatBpm } from '@/domain/heart-rate/readings'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { spacing } from '@/theme/metrics'
import { Sparkline } from './sparkline'

const CARD_PROPS = { icon: Heart, color: 'heartRate', title: 'Heart rate' } as const

function LatestReadingCard({ latest, readings }: { latest: HeartRateReading, readings: HeartRateReading[] }): ReactElement {
  const formatter = useFormatter()
  const isFromToday = latest.localDate === useToday()
  const quantity = formatBpm(latest.bpm)
  const time = isFromToday ? formatter.formatTime(getTimeOfDay(latest.at)) : formatter.formatRelativeDate(latest.localDate)
  const caption = `${HEART_RATE_CONTEXT_LABELS[latest.context]} · ${time}`

  return (
    <MetricCard {...CARD_PROPS} accessibilityLabel={`Latest heart rate, ${quantity.text}, ${caption}`} onPress={() => router.navigate('/charts?metric=heartRate')}>
      <View style={styles.valueRow}>
        <QuantityText quantity={quantity} variant="figure" />
        {readings.length > 1 && <Sparkline bpms={readings.map(reading => reading.bpm).reverse()} />}
      </View>
      <AppText variant="caption" color="textSecondary">{caption}</AppText>
    </MetricCard>
  )
}

export function HeartRateCard(): ReactElement {
  const readings = useStore(useStores().highlights, state => state.recentReadings)
  if (readings?.[0])
    return <LatestReadingCard latest={readings[0]} readings={readings} />

  const isLoading = readings === undefined
  return (
    <MetricCard {...CARD_PROPS} accessibilityLabel={`Heart rate, ${isLoading ? 'loading' : 'no readings yet'}`} onPress={() => router.navigate('/measure')}>
      {!isLoading && (
        <>
          <AppText variant="bodyStrong">No reading yet</AppText>
          <AppText variant="caption" color="textSecondary">Tap to measure</AppText>
        </>
      )}
    </MetricCard>
  )
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
})
