import type { ReactElement } from 'react'
import type { MeasurementStore } from '@/stores/measurement-store'
import { Canvas, Path } from '@shopify/react-native-skia'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useColors } from '@/hooks/use-theme'
import { createWaveformPath, WAVEFORM_HEIGHT, WAVEFORM_STROKE_WIDTH } from './waveform-path'

/** Draws the waveform of store. Each frame goes to Skia through a shared value, without a React render. */
export function WaveformChart({ store }: { store: MeasurementStore }): ReactElement {
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const path = useSharedValue('M 0 0')

  useEffect(() => {
    const drawWaveform = (): void => path.set(createWaveformPath(store.getState().waveform, width))
    drawWaveform()
    return store.subscribe(drawWaveform)
  }, [path, store, width])

  return (
    <View accessible role="img" aria-label="Your pulse over the last 5 seconds" style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Canvas style={{ width, height: WAVEFORM_HEIGHT }}>
          <Path path={path} style="stroke" strokeWidth={WAVEFORM_STROKE_WIDTH} strokeCap="round" strokeJoin="round" color={colors.heartRate} />
        </Canvas>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', height: WAVEFORM_HEIGHT },
})
