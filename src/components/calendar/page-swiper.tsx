import type { ReactElement, ReactNode } from 'react'
import { useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 12
const COMMIT_DISTANCE = 56
const ENTER_DISTANCE = 96
const FADE_DISTANCE = 320
/** How far ahead the release velocity is extrapolated, so that a short flick counts. */
const PROJECTION_S = 0.1
/** The fraction of the drag that the page follows when there is no page in that direction. */
const OVERSCROLL_RATIO = 0.2

export interface Pagination {
  /** String order equals page order. */
  pageKey: string
  hasPrevious: boolean
  hasNext: boolean
  onStep: (step: -1 | 1) => void
}

/** Lets its content follow a horizontal drag, and slides each new page in from its side unless Reduce Motion is on. */
export function PageSwiper({ pageKey, hasPrevious, hasNext, onStep, children }: Pagination & { children: ReactNode }): ReactElement {
  const offsetX = useSharedValue(0)
  const previousPageKey = useRef(pageKey)

  useLayoutEffect(() => {
    if (pageKey === previousPageKey.current)
      return
    offsetX.set(pageKey > previousPageKey.current ? ENTER_DISTANCE : -ENTER_DISTANCE)
    offsetX.set(withTiming(0))
    previousPageKey.current = pageKey
  }, [offsetX, pageKey])

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasPage = translationX > 0 ? hasPrevious : hasNext
      offsetX.set(hasPage ? translationX : translationX * OVERSCROLL_RATIO)
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * PROJECTION_S
      const hasPage = projectedX > 0 ? hasPrevious : hasNext
      if (isCompleted && hasPage && Math.abs(projectedX) > COMMIT_DISTANCE)
        scheduleOnRN(onStep, projectedX > 0 ? -1 : 1)
      else
        offsetX.set(withTiming(0))
    })

  const pageStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offsetX.get()), [0, FADE_DISTANCE], [1, 0], 'clamp'),
    transform: [{ translateX: offsetX.get() }],
  }))

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
})
