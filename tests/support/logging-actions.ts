import { enterText, pressButton } from './user-actions'

/** Starts on Today, creates the category "Tea, 250 ml" and taps its tile twice. */
export async function logNewTeaTwice() {
  await pressButton('Create your drink')
  await enterText('Name', 'Tea')
  await enterText('Default amount in ml', '250')
  await pressButton('Save')
  await pressButton('Log Tea, 250 ml')
  await pressButton('Log Tea, 250 ml')
}
