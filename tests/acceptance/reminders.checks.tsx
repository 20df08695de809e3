import { screen } from 'expo-router/testing-library'
import { renderApp } from '../support/render-app'
import { enterText, pressButton, setSwitch } from '../support/user-actions'

async function fillWaterReminders(endTime: string) {
  const services = await renderApp({ initialUrl: '/me' })
  await pressButton('Reminders, Off')
  await setSwitch('Water', true)
  await enterText('Start picker', '09:00')
  await enterText('End picker', endTime)
  await pressButton('Shorter interval')
  await pressButton('Shorter interval')
  return services
}

it('check 9: 09:00 to 12:00 every 60 min schedules 4 notifications', async () => {
  const { notifier } = await fillWaterReminders('12:00')

  await pressButton('Save')

  expect(notifier.listScheduled().map(notification => notification.time)).toEqual(['09:00', '10:00', '11:00', '12:00'])
  expect(screen.getByRole('button', { name: 'Reminders, Every 60 min' })).toBeOnTheScreen()
})

it('check 9: an end of 08:00 blocks Save', async () => {
  const { notifier } = await fillWaterReminders('08:00')

  await pressButton('Save')

  expect(screen.getByText('End must be after start')).toBeOnTheScreen()
  expect(notifier.listScheduled()).toEqual([])
})
