import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withSpring, withTiming } from 'react-native-reanimated'
import { AppText } from '@/components/ui/app-text'
import { ProgressRing } from '@/components/ui/progress-ring'
import { calculateWaterProgress, isTargetMet } from '@/domain/water/water-target'
import { playHaptic } from '@/hooks/haptics'
import { useFormatter } from '@/hooks/use-app-context'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity } from '@/theme/colors'
import { radius } from '@/theme/metrics'

interface WaterRingProps {
  totalMl: number
  targetMl: number
  size: number
}

/** Pulses once, with a haptic, at the moment the target becomes met. */
function useCelebrationStyle(isMet: boolean): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const scale = useSharedValue(1)
  const wasMet = useRef(isMet)

  useEffect(() => {
    if (isMet && !wasMet.current) {
      playHaptic('success')
      scale.set(withSequence(withTiming(1.09, { duration: 220 }), withSpring(1, { duration: 700, dampingRatio: 0.35 })))
    }
    wasMet.current = isMet
  }, [isMet, scale])

  return useAnimatedStyle<ViewStyle>(() => ({ transform: [{ scale: scale.get() }] }))
}

export function WaterRing({ totalMl, targetMl, size }: WaterRingProps): ReactElement {
  const colors = useColors()
  const formatter = useFormatter()
  const progress = calculateWaterProgress(totalMl, targetMl)
  const celebrationStyle = useCelebrationStyle(isTargetMet(totalMl, targetMl))
  const total = formatter.formatTotalVolume(totalMl)
  const target = formatter.formatTotalVolume(targetMl)
  const strokeWidth = Math.round(size / 10)

  return (
    <Animated.View accessible role="img" aria-label={`Water, ${total.value} of ${target.text}`} style={celebrationStyle}>
      <LinearGradient colors={[applyOpacity(colors.water, 0), applyOpacity(colors.water, 0.14 * progress)]} style={[styles.fill, { inset: strokeWidth }]} />
      <ProgressRing progress={progress} size={size} strokeWidth={strokeWidth} gradient={[colors.waterGradientStart, colors.water]}>
        <View>
          <AppText variant={size < 140 ? 'figure' : 'title'} isCentered isTabular numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1} style={styles.total}>{total.value}</AppText>
          <AppText variant={size < 140 ? 'caption' : 'secondary'} color="textSecondary" isCentered numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
            {`/ ${target.text}`}
          </AppText>
        </View>
      </ProgressRing>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', borderRadius: radius.pill },
  total: { letterSpacing: -1.4, marginBottom: -2 },
})
