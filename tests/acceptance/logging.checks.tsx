import { screen } from 'expo-router/testing-library'
import { logNewTeaTwice } from '../support/logging-actions'
import { renderApp } from '../support/render-app'
import { enterText, pressButton } from '../support/user-actions'

it('check 1: first launch with a target of 2500 opens an empty Today', async () => {
  await renderApp({ historyDayCount: undefined })

  await pressButton('Accept and continue')
  await enterText('Daily water target in ml', '2500')
  await pressButton('Start logging')

  expect(screen.getByRole('img', { name: 'Water, 0 of 2,500 ml' })).toBeOnTheScreen()
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen()
})

it('check 2: logging "Tea, 250 ml" twice fills the ring to 500 ml', async () => {
  await renderApp()

  await logNewTeaTwice()

  expect(screen.getByRole('img', { name: 'Water, 500 of 2,000 ml' })).toBeOnTheScreen()
})
