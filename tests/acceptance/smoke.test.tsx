import { screen } from 'expo-router/testing-library'
import { navigateTo, renderApp } from '../support/render-app'

it('opens Today', async () => {
  await renderApp({ historyDayCount: 30 })
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  expect(screen.queryByRole('heading', { name: 'Charts' })).toBeNull()
  await navigateTo('/charts')
  expect(screen.getByRole('heading', { name: 'Charts' })).toBeOnTheScreen()
})
