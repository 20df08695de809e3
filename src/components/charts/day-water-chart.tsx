import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { useMemo } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { describeReadout } from '@/domain/charts/chart-text'
import { createDayWaterChart } from '@/domain/charts/day-water-chart'
import { useFormatter } from '@/hooks/use-app-context'
import { useHistory } from '@/hooks/use-history'
import { usePointSelection } from '@/hooks/use-point-selection'
import { useSettings } from '@/hooks/use-settings'
import { ChartPlot } from './chart-plot'
import { ChartReadout } from './chart-readout'

const PLOT_HEIGHT = 164

/** Renders nothing for a day without drinks. */
export function DayWaterChart({ localDate }: { localDate: LocalDate }): ReactElement | null {
  const history = useHistory()
  const settings = useSettings()
  const formatter = useFormatter()
  const chart = useMemo(() => createDayWaterChart(history.readDay(localDate), settings, formatter), [history, localDate, settings, formatter])
  const selection = usePointSelection(chart)
  if (!chart)
    return null

  const readout = selection.point?.getReadout() ?? chart.headline
  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">{readout.caption}</AppText>
      <ChartReadout readout={readout} />
      <ChartPlot chart={chart} metric="water" label={`Chart by hour. ${describeReadout(chart.headline)}`} height={PLOT_HEIGHT} selection={selection} />
    </Card>
  )
}
