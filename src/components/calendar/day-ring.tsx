import type { ReactElement } from 'react'
import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg'
import { useColors } from '@/hooks/use-theme'
import { TINT_OPACITY } from '@/theme/colors'

const VIEW_BOX_SIZE = 36
const STROKE_WIDTH = 3.25
const CENTER = VIEW_BOX_SIZE / 2
const CIRCLE = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, fill: 'none', strokeWidth: STROKE_WIDTH }
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r

/** A static ring that fills its parent. It is SVG, because a month of ProgressRings would allocate 31 GPU surfaces. */
export function DayRing({ progress }: { progress: number }): ReactElement {
  const colors = useColors()
  const gradientId = useId()

  // The arc is rotated to start at the top, which makes the gradient's x axis vertical.
  return (
    <Svg viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="1" x2="0" y1="0" y2="0">
          <Stop offset="0" stopColor={colors.waterGradientStart} />
          <Stop offset="1" stopColor={colors.water} />
        </LinearGradient>
      </Defs>
      <Circle {...CIRCLE} stroke={colors.water} strokeOpacity={TINT_OPACITY} />
      {progress > 0 && (
        <Circle
          {...CIRCLE}
          stroke={`url(#${gradientId})`}
          strokeLinecap="round"
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
    </Svg>
  )
}
