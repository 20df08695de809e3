import { screen } from 'expo-router/testing-library'
import { getChart, selectLatestPoint } from '../support/chart-actions'
import { readStoredDay } from '../support/entry-factories'
import { logNewTeaTwice } from '../support/logging-actions'
import { navigateTo, renderApp, resumeApp } from '../support/render-app'
import { enterText, pressButton } from '../support/user-actions'

async function logWeight(text: string) {
  await pressButton('Add weight')
  await enterText('Weight in kg', text)
  await pressButton('Save')
}

it('check 2: logging "Tea, 250 ml" twice shows a 500 bar for today in the 7-day water chart', async () => {
  await renderApp()

  await logNewTeaTwice()

  await navigateTo('/charts')
  await selectLatestPoint()

  expect(getChart(/^Water chart, Jan 5 – Jan 11/)).toHaveAccessibilityValue({ text: /^Mon, Jan 11, 500 ml/ })
})

it('check 3: a second weight on one date replaces the first after a confirmation', async () => {
  const services = await renderApp()

  await logWeight('70.0')
  await logWeight('69.5')

  expect(services.system.confirmations).toMatchObject([{ message: 'Today already has 70.0 kg. It will be replaced with 69.5 kg.' }])
  expect(readStoredDay(services).weightEntries).toMatchObject([{ kg: 69.5 }])
})

it('check 4: 67.25 kg is 50% of a goal from 69.5 to 65 kg', async () => {
  const services = await renderApp()
  await logWeight('70.0')
  await logWeight('69.5')
  await pressButton(/Set a goal/)
  await enterText('Target weight in kg', '65')
  await pressButton('Save')

  services.clock.setNow('2027-01-12T08:00:00-05:00')
  await resumeApp(services)
  await logWeight('67.25')
  await pressButton(/to your goal/)

  expect(screen.getByText('50%')).toBeOnTheScreen()
})
