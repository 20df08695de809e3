import { fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { advanceTime } from './render-app'

type Name = string | RegExp

export async function pressButton(name: Name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime()
}

export async function longPressButton(name: Name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress')
  await advanceTime()
}

/** Replaces the text of a field. A date or time field is named "<label> picker". */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

/** The testing library does not find Android's switch by its role. */
export async function setSwitch(label: Name, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn)
  await advanceTime()
}

/** On iOS the control is a native view whose segments have no role under Jest, so its change event is sent instead. */
export async function selectSegment(controlLabel: string, segmentLabel: string) {
  if (Platform.OS === 'ios') {
    const [control] = screen.getByLabelText(controlLabel).findAll(node => node.props.values?.includes(segmentLabel))
    fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(segmentLabel) } })
  }
  else {
    fireEvent.press(screen.getByRole('radio', { name: segmentLabel }))
  }
  await advanceTime()
}
