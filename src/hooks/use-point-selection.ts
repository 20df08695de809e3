import type { Chart, ChartPoint } from '@/domain/charts/chart'
import { useState } from 'react'

export interface PointSelection {
  point: ChartPoint | null
  selectPoint: (point: ChartPoint | null) => void
}

/** The selection lapses when chart is replaced, because the new chart has other points. */
export function usePointSelection(chart: Chart | null): PointSelection {
  const [point, selectPoint] = useState<ChartPoint | null>(null)
  return { point: point && chart?.points.includes(point) ? point : null, selectPoint }
}
