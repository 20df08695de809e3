import type { ReactElement } from 'react'
import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg'
import { useColors } from '@/hooks/use-theme'

const VIEW_BOX = { width: 220, height: 168 }
const FINGER_OUTLINE = 'M -33 190 L -33 4 C -33 -22 -19 -40 0 -40 C 19 -40 33 -22 33 4 L 33 190'

/** The back of a phone, with a fingertip across its lens and flash. It fades into a card. */
export function FingerIllustration({ height }: { height: number }): ReactElement {
  const colors = useColors()
  const glowId = useId()
  const fadeId = useId()

  return (
    <View accessible role="img" aria-label="A fingertip covering the rear lens and the flash beside it">
      <Svg width={height * VIEW_BOX.width / VIEW_BOX.height} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.heartRate} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.heartRate} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.card} stopOpacity={0} />
            <Stop offset={0.92} stopColor={colors.card} stopOpacity={1} />
          </LinearGradient>
        </Defs>

        <Rect x={30} y={4} width={160} height={220} rx={34} fill={colors.control} stroke={colors.textDisabled} strokeWidth={2} />
        <Rect x={42} y={16} width={82} height={82} rx={24} fill={colors.card} stroke={colors.textDisabled} strokeWidth={1.5} />

        <G transform="translate(83 57) rotate(-34)">
          <Path d={FINGER_OUTLINE} fill={colors.card} fillOpacity={0.75} />
          <Path d={FINGER_OUTLINE} fill={colors.heartRate} fillOpacity={0.16} stroke={colors.heartRate} strokeWidth={2.5} />
          <Circle r={40} cy={-2} fill={`url(#${glowId})`} />
          <Circle cy={-13} r={15} fill={colors.heartRate} />
          <Circle cy={-13} r={8} fill="none" stroke={colors.card} strokeWidth={2.5} />
          <Circle cy={17} r={6.5} fill={colors.onBrand} stroke={colors.heartRate} strokeWidth={2} />
          <Path d="M -15 56 Q 0 51 15 56 M -11 64 Q 0 60 11 64" fill="none" stroke={colors.heartRate} strokeOpacity={0.55} strokeWidth={2} strokeLinecap="round" />
        </G>

        <Rect y={112} width={VIEW_BOX.width} height={58} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  )
}
