import type { FakeOptions } from '../../dev/create-fake-services'
import { useKeepAwake } from 'expo-keep-awake'
import { act, fireEvent, render, screen } from 'expo-router/testing-library'
import { Profiler, useEffect } from 'react'
import { MeasuringView } from '@/components/heart-rate/measuring-view'
import { createMeasurementStore } from '@/stores/measurement-store'
import { createReading, readStoredDay, storeEntries } from '../support/entry-factories'
import { advanceTime, createScreenServices, launchApp, navigateTo, renderApp, resumeApp } from '../support/render-app'
import { createTestStores } from '../support/test-services'
import { enterText, pressButton, selectSegment } from '../support/user-actions'

jest.mock('expo-keep-awake', () => ({ ...jest.requireActual('expo-keep-awake'), useKeepAwake: jest.fn() }))

async function startMeasurement(options: FakeOptions = {}) {
  const services = await renderApp({ initialUrl: '/measure', ...options })
  await pressButton('Start')
  return services
}

async function openStoredReading() {
  const services = createScreenServices()
  const reading = createReading({ bpm: 58 })
  storeEntries(services, [reading])
  await launchApp(services, '/measure')
  await pressButton(/^58 bpm, Resting/)
  return { services, row: reading.row }
}

describe('measuring', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['a tab change', () => navigateTo('/me')],
    ['backgrounding', resumeApp],
  ])('%s turns off the torch and saves nothing', async (_, interrupt) => {
    const services = await startMeasurement({ cameraSkipS: 18 })
    expect(services.pulseCamera.getStatus().isTorchOn).toBe(true)

    await interrupt(services)

    expect(services.pulseCamera.getStatus().isTorchOn).toBe(false)
    expect(readStoredDay(services).heartRateReadings).toEqual([])
  })

  it('keeps the screen awake only while measuring', async () => {
    const wakeLockChanges: boolean[] = []
    jest.mocked(useKeepAwake).mockImplementation(() => {
      useEffect(() => {
        wakeLockChanges.push(true)
        return () => void wakeLockChanges.push(false)
      }, [])
    })
    await startMeasurement()
    expect(wakeLockChanges).toEqual([true])

    await pressButton('Cancel')

    expect(wakeLockChanges).toEqual([true, false])
  })

  it('does not render for frames within one second of the countdown', async () => {
    jest.useFakeTimers()
    const { services, stores } = createTestStores({ cameraSkipS: 10.1 })
    const store = createMeasurementStore(services.pulseCamera, stores.clock)
    const onRender = jest.fn()
    await store.getState().start()
    render(<Profiler id="measuring" onRender={onRender}><MeasuringView store={store} phase="measuring" onCancel={jest.fn()} /></Profiler>)
    await advanceTime()
    const { waveform } = store.getState()
    onRender.mockClear()

    await advanceTime(700)

    expect(store.getState().waveform).not.toEqual(waveform)
    expect(onRender).not.toHaveBeenCalled()
    act(store.getState().reset)
  })

  it('offers Start again after access is allowed in Settings', async () => {
    const services = await startMeasurement({ cameraPermissionAnswer: 'deny' })
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()

    services.pulseCamera.setAccess('granted')
    await resumeApp(services)

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen()
  })

  it('offers no Start on an unsupported device', async () => {
    await renderApp({ initialUrl: '/measure', cameraAccess: 'unsupported' })

    expect(screen.getByText('Not supported on this device')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull()
  })
})

describe('result', () => {
  it('offers no Save for an unclear reading', async () => {
    await startMeasurement({ cameraScene: 'noise', cameraSkipS: 21 })

    expect(screen.getByText('Reading unclear, try again')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  })

  it('saves the chosen context', async () => {
    const services = await startMeasurement({ cameraBpm: 130, cameraSkipS: 21 })

    await selectSegment('Activity', 'After exercise')
    await pressButton('Save')

    expect(readStoredDay(services).heartRateReadings).toMatchObject([{ bpm: 130, quality: 'good', context: 'exercise', durationS: 20 }])
  })

  it('stores one reading for a double tap on Save', async () => {
    const services = await startMeasurement({ cameraSkipS: 21 })
    const saveButton = screen.getByRole('button', { name: 'Save' })

    act(() => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })
    await advanceTime()

    expect(readStoredDay(services).heartRateReadings).toHaveLength(1)
  })

  it('keeps the result when saving fails', async () => {
    const services = await startMeasurement({ cameraSkipS: 21 })
    services.storage.failAfterWrites(0)

    await pressButton('Save')

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText('64 bpm')).toBeOnTheScreen()
  })
})

describe('reading sheet', () => {
  it('moves a reading to another date and context', async () => {
    const { services, row } = await openStoredReading()

    await selectSegment('Activity', 'Other')
    await enterText('Date picker', '2027-01-09')
    await pressButton('Save')

    expect(readStoredDay(services).heartRateReadings).toEqual([])
    expect(readStoredDay(services, '2027-01-09').heartRateReadings).toEqual([{ ...row, context: 'other', localDate: '2027-01-09', at: '2027-01-09T09:00:00.000-05:00' }])
  })

  it('refuses a future time', async () => {
    await openStoredReading()

    await enterText('Time picker', '23:00')
    await pressButton('Save')

    expect(screen.getByText('Choose a time that has already passed')).toBeOnTheScreen()
  })

  it('restores a deleted reading with Undo', async () => {
    const { services, row } = await openStoredReading()
    await pressButton('Delete')
    expect(readStoredDay(services).heartRateReadings).toEqual([])

    await pressButton('Undo')

    expect(readStoredDay(services).heartRateReadings).toEqual([row])
  })
})
