import type { ReactElement } from 'react'
import type { PlaceholderReason } from './chart-placeholder'
import type { ContextFilter } from '@/domain/charts/heart-rate-chart'
import type { Metric } from '@/domain/charts/metric'
import type { RangeSelection } from '@/domain/charts/range-selection'
import type { LocalDate } from '@/domain/time/local-date'
import { useMemo, useState } from 'react'
import { DEFAULT_RANGE_SELECTION, getRangeError, isRangeLocked, resolveRange } from '@/domain/charts/range-selection'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'
import { useToday } from '@/hooks/use-clock'
import { useIsMember } from '@/hooks/use-membership'
import { usePeriodChart, usePeriodChartInput } from '@/hooks/use-period-chart'
import { ChipGroup } from './chip-group'
import { MetricDetails } from './metric-details'
import { PeriodChartCard } from './period-chart-card'
import { SummaryFigures } from './summary-figures'

const CONTEXT_FILTER_LABELS: Record<ContextFilter, string> = { all: 'All', ...HEART_RATE_CONTEXT_LABELS }

function getBlockedReason(selection: RangeSelection, isMember: boolean, today: LocalDate): PlaceholderReason | null {
  if (isRangeLocked(selection.kind, isMember))
    return 'locked'
  return getRangeError(selection, today) === null ? null : 'invalidRange'
}

/** The cards of the Charts tab. The range carries over from one metric to the next. */
export function PeriodCharts({ metric }: { metric: Metric }): ReactElement {
  const today = useToday()
  const [rangeSelection, setRangeSelection] = useState(DEFAULT_RANGE_SELECTION)
  const [contextFilter, setContextFilter] = useState<ContextFilter>('all')
  const blockedReason = getBlockedReason(rangeSelection, useIsMember(), today)
  const range = useMemo(() => blockedReason ? null : resolveRange(rangeSelection, today), [blockedReason, rangeSelection, today])
  const input = usePeriodChartInput(range)
  const chart = usePeriodChart(input, metric, contextFilter)

  return (
    <>
      <PeriodChartCard
        metric={metric}
        chart={chart}
        placeholderReason={blockedReason ?? (input ? 'empty' : 'loading')}
        rangeSelection={rangeSelection}
        onRangeChange={setRangeSelection}
      />
      {input && metric === 'heartRate' && <ChipGroup options={CONTEXT_FILTER_LABELS} value={contextFilter} onChange={setContextFilter} />}
      {chart && <SummaryFigures figures={chart.figures} />}
      {input && <MetricDetails metric={metric} input={input} />}
    </>
  )
}
