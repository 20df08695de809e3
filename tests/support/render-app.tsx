import type { FakeOptions, FakeServices } from '../../dev/create-fake-services'
import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker'
import { router } from 'expo-router'
import { act, renderRouter } from 'expo-router/testing-library'
import { Platform, TextInput } from 'react-native'
import { ServicesContext } from '@/providers/contexts'
import { createTestServices } from './test-services'

/** Replaces the native picker with a text field named "<label> picker" that takes YYYY-MM-DD or HH:mm. */
function TextDateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  const fieldName = mode === 'date' ? 'localDate' : 'time'
  return <TextInput aria-label={`${accessibilityLabel} picker`} value={value[fieldName]} onChangeText={text => onChange({ ...value, [fieldName]: text })} />
}

export function createScreenServices(options: FakeOptions = {}): FakeServices {
  return { ...createTestServices({ operatingSystem: Platform.OS === 'android' ? 'android' : 'ios', ...options }), DateTimePicker: TextDateTimePicker }
}

export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the real routes and runs the work that follows first paint. Passing the same services again is a restart. */
export async function launchApp(services: FakeServices, initialUrl = '/') {
  const app = renderRouter('./src/app', { initialUrl, wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> })
  await advanceTime(0)
  await advanceTime()
  return app
}

export async function renderApp({ initialUrl, ...options }: FakeOptions & { initialUrl?: string } = {}) {
  const services = createScreenServices(options)
  await launchApp(services, initialUrl)
  return services
}

export async function navigateTo(href: string) {
  act(() => router.navigate(href))
  await advanceTime()
}

export async function resumeApp(services: FakeServices) {
  act(() => services.system.setAppState('background'))
  act(() => services.system.setAppState('active'))
  await advanceTime()
}
