import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { renderApp } from '../support/render-app'
import { enterText, pressButton } from '../support/user-actions'

it('check 8: a message written five days ago marks its day and shows on reopening', async () => {
  await renderApp({ initialUrl: '/calendar' })
  await pressButton('Wednesday, January 6, nothing logged')
  await pressButton('How did this day go?')
  await enterText('Message', 'Walked to work.')
  await pressButton('Save')

  act(() => router.back())
  await pressButton('Wednesday, January 6, message')

  expect(screen).toHavePathname('/day/2027-01-06')
  expect(screen.getByRole('button', { name: 'Message, Walked to work.' })).toBeOnTheScreen()
})
