import type { FakeOptions, FakeServices } from '../../dev/create-fake-services'
import { screen } from 'expo-router/testing-library'
import { createStores } from '@/stores/create-stores'
import { createScreenServices, launchApp, navigateTo } from '../support/render-app'
import { enterText, pressButton } from '../support/user-actions'

async function launchWithFiveFoodCategories(options: FakeOptions = {}) {
  const services = createScreenServices(options)
  const { createCategory } = createStores(services).foodCategories.getState()
  for (const name of ['Oatmeal', 'Salad', 'Soup', 'Pasta', 'Apple'])
    createCategory({ name, icon: 'utensils', defaultKcal: null })
  await launchApp(services)
  return services
}

async function saveSixthFoodCategory() {
  await navigateTo('/category?kind=food')
  await enterText('Name', 'Dumplings')
  await pressButton('Save')
}

function readFoodCategoryNames(services: FakeServices) {
  return createStores(services).foodCategories.getState().categories.map(category => category.name)
}

it('check 10: a sixth food category opens the membership screen for a free user', async () => {
  const services = await launchWithFiveFoodCategories()
  await saveSixthFoodCategory()

  expect(screen.getByText('Extra categories are for members')).toBeOnTheScreen()
  expect(readFoodCategoryNames(services)).toHaveLength(5)
})

it('check 10: a sixth food category saves for a member', async () => {
  const services = await launchWithFiveFoodCategories({ membership: 'active' })
  await saveSixthFoodCategory()

  expect(readFoodCategoryNames(services)).toContain('Dumplings')
})

it('check 12: member gates stay unlocked after an offline launch before expiry', async () => {
  const services = await launchWithFiveFoodCategories({ membership: 'active', expiresAt: '2027-02-01T12:00:00Z' })
  screen.unmount()
  services.billing.setOutcome('offline')
  services.clock.setNow('2027-01-31T12:00:00Z')
  await launchApp(services)
  await saveSixthFoodCategory()

  expect(readFoodCategoryNames(services)).toContain('Dumplings')
})
