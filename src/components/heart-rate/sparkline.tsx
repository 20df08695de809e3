import type { ReactElement } from 'react'
import { scaleLinear } from 'd3-scale'
import { line } from 'd3-shape'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '@/hooks/use-theme'

const HEIGHT = 26
const MIN_WIDTH = 24
const DOT_RADIUS = 2.75
/** Keeps a difference of 1 or 2 bpm from filling the whole height. */
const MIN_SPAN_BPM = 10

/** Draws bpms, oldest first, in the width that its row has left. bpms has at least two values. */
export function Sparkline({ bpms }: { bpms: number[] }): ReactElement {
  const color = useColors().heartRate
  const [width, setWidth] = useState(0)
  const middleBpm = (Math.min(...bpms) + Math.max(...bpms)) / 2
  const halfSpanBpm = Math.max(Math.max(...bpms) - middleBpm, MIN_SPAN_BPM / 2)
  const getX = scaleLinear([0, bpms.length - 1], [DOT_RADIUS, width - DOT_RADIUS])
  const getY = scaleLinear([middleBpm - halfSpanBpm, middleBpm + halfSpanBpm], [HEIGHT - DOT_RADIUS, DOT_RADIUS])
  const path = line<number>((_, index) => getX(index), getY)(bpms) ?? ''

  return (
    <View aria-hidden style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width >= MIN_WIDTH && (
        <Svg width={width} height={HEIGHT}>
          <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
          <Circle cx={width - DOT_RADIUS} cy={getY(bpms.at(-1) ?? middleBpm)} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxWidth: 64, height: HEIGHT },
})
