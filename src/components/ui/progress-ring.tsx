import type { ReactElement, ReactNode } from 'react'
import { Canvas, Circle, LinearGradient, Path, vec } from '@shopify/react-native-skia'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'

interface ProgressRingProps {
  /** A ratio in [0, 1]. The ring springs to each new value, unless Reduce Motion is on. */
  progress: number
  size: number
  strokeWidth: number
  /** The arc's colors at the top and at the bottom. */
  gradient: [string, string]
  children?: ReactNode
}

export function ProgressRing({ progress, size, strokeWidth, gradient, children }: ProgressRingProps): ReactElement {
  const animatedProgress = useSharedValue(progress)
  const arcEnd = useDerivedValue(() => Math.min(Math.max(animatedProgress.get(), 0), 1))
  const center = size / 2
  const ringRadius = center - strokeWidth / 2
  const halfArc = `a ${ringRadius} ${ringRadius} 0 0 1`
  const clockwiseCircle = `M ${center} ${strokeWidth / 2} ${halfArc} 0 ${2 * ringRadius} ${halfArc} 0 ${-2 * ringRadius}`
  const frame = { width: size, height: size }

  useEffect(() => {
    animatedProgress.set(withSpring(progress, { duration: 600, dampingRatio: 0.8 }))
  }, [animatedProgress, progress])

  return (
    <View style={frame}>
      <Canvas style={frame}>
        <Circle cx={center} cy={center} r={ringRadius} style="stroke" strokeWidth={strokeWidth} color={applyOpacity(gradient[1], TINT_OPACITY)} />
        <Path path={clockwiseCircle} style="stroke" strokeWidth={strokeWidth} strokeCap="round" start={0} end={arcEnd}>
          <LinearGradient start={vec(center, 0)} end={vec(center, size)} colors={gradient} />
        </Path>
      </Canvas>
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
})
