import type { ReactElement } from 'react'
import type { SegmentedControlProps } from './segmented-control-props'
import { SegmentedControl as NativeSegmentedControl } from '@expo/ui/community/segmented-control'
import { View } from 'react-native'
import { playHaptic } from '@/hooks/haptics'

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const values = Object.keys(options) as Value[]

  function selectSegment(index: number): void {
    playHaptic('selection')
    onChange(values[index] ?? value)
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <NativeSegmentedControl
        values={Object.values(options)}
        selectedIndex={values.indexOf(value)}
        onChange={event => selectSegment(event.nativeEvent.selectedSegmentIndex)}
      />
    </View>
  )
}
