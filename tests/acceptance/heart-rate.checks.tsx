import { screen } from 'expo-router/testing-library'
import { readStoredDay } from '../support/entry-factories'
import { advanceTime, navigateTo, renderApp } from '../support/render-app'
import { pressButton } from '../support/user-actions'

it('check 5: with camera permission denied, Measure explains it and links to Settings', async () => {
  const services = await renderApp({ initialUrl: '/measure', cameraAccess: 'denied' })
  expect(screen.getByText(/needs the camera to see your pulse/)).toBeOnTheScreen()

  await pressButton('Open Settings')

  expect(services.system.openedUrls).toEqual(['app-settings:'])
  expect(services.pulseCamera.getStatus().captureCount).toBe(0)
})

it('check 6: without a finger the countdown pauses, and after 10 s the measurement stops unsaved', async () => {
  const services = await renderApp({ initialUrl: '/measure', cameraScene: 'noFinger' })

  await pressButton('Start')
  await advanceTime(9000)
  expect(screen.getByText('Cover lens and flash fully')).toBeOnTheScreen()
  expect(screen.getByRole('timer', { name: '20 seconds left' })).toBeOnTheScreen()

  await advanceTime(1100)
  expect(screen.getByText('No finger detected')).toBeOnTheScreen()
  expect(services.pulseCamera.getStatus().isTorchOn).toBe(false)
  expect(readStoredDay(services).heartRateReadings).toEqual([])
})

it('check 7: a steady finger gives a reading that Save puts on Today and in Day detail', async () => {
  await renderApp({ initialUrl: '/measure', cameraBpm: 72 })

  await pressButton('Start')
  await advanceTime(20_000)
  expect(screen.getByLabelText('72 bpm')).toBeOnTheScreen()
  expect(screen.getByText('Good quality')).toBeOnTheScreen()

  await pressButton('Save')
  await navigateTo('/')
  expect(screen.getByRole('button', { name: /^Latest heart rate, 72 bpm/ })).toBeOnTheScreen()

  await navigateTo('/day/2027-01-11')
  expect(screen.getByRole('button', { name: /^Heart rate, 72 bpm/ })).toBeOnTheScreen()
})
