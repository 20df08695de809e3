import type { ReactElement } from 'react'
import type { MeasurementStore } from '@/stores/measurement-store'
import Heart from 'lucide-react-native/icons/heart'
import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue } from 'react-native-reanimated'

const SCALE_PER_SIGNAL_UNIT = 0.07

/** Swells with the newest value of the waveform, unless Reduce Motion is on. */
export function BeatingHeart({ store, color, size }: { store: MeasurementStore, color: string, size: number }): ReactElement {
  const isMotionReduced = useReducedMotion()
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    if (!isMotionReduced)
      return store.subscribe(({ waveform }) => scale.set(1 + SCALE_PER_SIGNAL_UNIT * (waveform.at(-1) ?? 0)))
  }, [isMotionReduced, scale, store])

  return (
    <Animated.View style={animatedStyle}>
      <Heart size={size} color={color} fill={color} />
    </Animated.View>
  )
}
