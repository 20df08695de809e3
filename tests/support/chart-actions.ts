import { fireEvent, screen } from 'expo-router/testing-library'
import { advanceTime } from './render-app'

export function getChart(name: RegExp = /chart/i) {
  return screen.getByRole('adjustable', { name })
}

/** Selects the latest point, as a screen reader's first adjustment does. */
export async function selectLatestPoint() {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })
  await advanceTime()
}

/** Jest has no layout pass. This gives the chart a drawing area 280 wide, 40 for each of 7 days. */
export async function layOutChart() {
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 324, height: 236 } } })
  await advanceTime()
}
