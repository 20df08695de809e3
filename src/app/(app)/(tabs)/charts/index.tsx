import type { ReactElement } from 'react'
import { router, useLocalSearchParams } from 'expo-router'
import { PeriodCharts } from '@/components/charts/period-charts'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TabScreen } from '@/components/ui/tab-screen'
import { METRIC_LABELS, metricSchema } from '@/domain/charts/metric'

export default function ChartsRoute(): ReactElement {
  const metric = metricSchema.safeParse(useLocalSearchParams().metric).data ?? 'water'

  return (
    <TabScreen title="Charts">
      <SegmentedControl label="Chart" options={METRIC_LABELS} value={metric} onChange={selectedMetric => router.setParams({ metric: selectedMetric })} />
      <PeriodCharts metric={metric} />
    </TabScreen>
  )
}
