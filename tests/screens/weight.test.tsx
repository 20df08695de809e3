import type { Entry } from '@/domain/entries/entry-tables'
import { screen } from 'expo-router/testing-library'
import { createWeight, readStoredDay, storeEntries } from '../support/entry-factories'
import { createScreenServices, launchApp, navigateTo, renderApp } from '../support/render-app'
import { enterText, pressButton, setSwitch } from '../support/user-actions'

async function launchWithEntries(entries: Entry[], initialUrl?: string) {
  const services = createScreenServices()
  storeEntries(services, entries)
  await launchApp(services, initialUrl)
  return services
}

describe('the weight sheet', () => {
  it('steps from the last weight by 0.1', async () => {
    await launchWithEntries([createWeight({ localDate: '2027-01-02', kg: 70 })], '/weight')

    await pressButton('Decrease weight')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Weight, 69.9 kg, Set a goal' })).toBeOnTheScreen()
  })

  it('names the range in the unit of the user', async () => {
    await renderApp({ weightUnit: 'lb' })
    await pressButton('No weight yet, add your first')

    await enterText('Weight in lb', '700')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter 44.1 to 661.4 lb/)
  })

  it('stays open and stores nothing when the overwrite is declined', async () => {
    const services = await launchWithEntries([createWeight({ kg: 70 })], '/weight')
    services.system.setConfirmAnswer(false)

    await enterText('Weight in kg', '69.5')
    await pressButton('Save')

    expect(readStoredDay(services).weightEntries).toMatchObject([{ kg: 70 }])
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('69.5')
  })

  it('restores a deleted weight on Undo', async () => {
    const weight = createWeight()
    const services = await launchWithEntries([weight], `/weight?date=2027-01-11&id=${weight.row.id}`)

    await pressButton('Delete')
    expect(readStoredDay(services).weightEntries).toEqual([])
    await pressButton('Undo')

    expect(readStoredDay(services).weightEntries).toEqual([weight.row])
  })

  describe('moving a weight onto an occupied date', () => {
    const occupying = createWeight({ localDate: '2027-01-10', kg: 71 })
    const moved = createWeight({ kg: 70 })

    async function moveWeight() {
      const services = await launchWithEntries([occupying, moved], `/weight?date=2027-01-11&id=${moved.row.id}`)
      await enterText('Date picker', '2027-01-10')
      await pressButton('Save')
      return { services, readWeights: () => ['2027-01-10', '2027-01-11'].map(localDate => readStoredDay(services, localDate).weightEntries) }
    }

    it('replaces the weight of that date after a confirmation', async () => {
      const { services, readWeights } = await moveWeight()

      expect(services.system.confirmations).toMatchObject([{ confirmLabel: 'Replace' }])
      expect(readWeights()).toMatchObject([[{ kg: 70 }], []])
    })

    it('restores both weights on Undo', async () => {
      const { readWeights } = await moveWeight()

      await pressButton('Undo')

      expect(readWeights()).toEqual([[occupying.row], [moved.row]])
    })
  })
})

describe('the weight goal', () => {
  it('asks for the starting weight when none is logged', async () => {
    await renderApp({ initialUrl: '/me' })
    await pressButton('Weight goal, Not set')

    await enterText('Target weight in kg', '65')
    await enterText('Starting weight', '72')
    await pressButton('Save')
    await pressButton('Weight goal, 65.0 kg')

    expect(screen.getByText('7.0 kg to your goal')).toBeOnTheScreen()
  })

  it('shows the error of a target date in the past', async () => {
    await launchWithEntries([createWeight()], '/weight-goal')

    await setSwitch('Set a target date', true)
    await enterText('Target date picker', '2027-01-05')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date after today')
  })

  it('returns after its removal is undone', async () => {
    await renderApp({ historyDayCount: 7, initialUrl: '/me' })
    await navigateTo('/weight-goal')

    await pressButton('Delete')
    expect(screen.getByRole('button', { name: 'Weight goal, Not set' })).toBeOnTheScreen()
    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'Weight goal, 65.0 kg' })).toBeOnTheScreen()
  })
})
