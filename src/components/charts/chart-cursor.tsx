import type { ReactElement } from 'react'
import type { ChartPoint } from '@/domain/charts/chart'
import type { ChartScales } from '@/domain/charts/chart-geometry'
import type { ColorName } from '@/theme/colors'
import { View } from 'react-native'
import { getCenterX } from '@/domain/charts/chart-geometry'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius } from '@/theme/metrics'

const LINE_WIDTH = 1
const RING_SIZE = 14

interface ChartCursorProps {
  point: ChartPoint
  scales: ChartScales
  color: ColorName
  /** Ends the line at the point's value, so that it does not cross a bar. */
  endsAtValue: boolean
}

export function ChartCursor({ point, scales, color, endsAtValue }: ChartCursorProps): ReactElement {
  const styles = useStyles()
  const ringColor = useColors()[color]
  const x = getCenterX(point, scales)
  const y = scales.toY(point.value)

  return (
    <>
      <View style={[styles.line, { left: x - LINE_WIDTH / 2, height: endsAtValue ? y : scales.frame.bottom }]} />
      <View style={[styles.ring, { left: x - RING_SIZE / 2, top: y - RING_SIZE / 2, borderColor: ringColor }]} />
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  line: { position: 'absolute', top: 0, width: LINE_WIDTH, backgroundColor: colors.textSecondary },
  ring: { position: 'absolute', width: RING_SIZE, height: RING_SIZE, borderWidth: 3, borderRadius: radius.pill, backgroundColor: colors.card },
}))
