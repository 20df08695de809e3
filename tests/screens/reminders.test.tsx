import type { FakeServices } from '../../dev/create-fake-services'
import type { NotificationResponse } from '@/services/notifier/notifier'
import { act, screen } from 'expo-router/testing-library'
import { readStoredDay } from '../support/entry-factories'
import { advanceTime, createScreenServices, launchApp, renderApp, resumeApp } from '../support/render-app'
import { enterText, pressButton, setSwitch } from '../support/user-actions'

const LOG_RESPONSE: NotificationResponse = { id: 'water-1500', deliveredAt: 1000, action: 'log' }
const LOG_TOAST = 'Water, 250 ml added'

async function emitResponse(services: FakeServices, response: NotificationResponse) {
  act(() => services.notifier.emitResponse(response))
  await advanceTime()
}

async function launchFromResponse(response: NotificationResponse) {
  const services = createScreenServices()
  services.notifier.emitResponse(response)
  return { services, app: await launchApp(services) }
}

async function openMessageDraft() {
  const services = await renderApp({ initialUrl: '/calendar' })
  await pressButton(/^No messages yet/)
  await enterText('Message', 'Draft')
  return services
}

describe('reminders sheet', () => {
  it('links to Settings after a refused prompt', async () => {
    const { system } = await renderApp({ initialUrl: '/reminders', notificationPromptAnswer: 'denied' })
    await setSwitch('Weight', true)

    await pressButton('Open Settings')

    expect(system.openedUrls).toEqual(['app-settings:'])
  })

  it('schedules the saved reminders on return from Settings', async () => {
    const services = await renderApp({ initialUrl: '/reminders', notificationPermission: 'denied' })
    await setSwitch('Lunch', true)
    await enterText('Lunch time picker', '12:15')
    await pressButton('Save')

    services.notifier.setPermission('granted')
    await resumeApp(services)

    expect(services.notifier.listScheduled()).toMatchObject([{ id: 'lunch-1215', time: '12:15' }])
  })

  it('shows the end error when the start moves past the end, also after the switch is turned off', async () => {
    await renderApp({ initialUrl: '/reminders' })
    await setSwitch('Water', true)

    await enterText('Start picker', '23:00')
    await setSwitch('Water', false)

    expect(screen.getByText('End must be after start')).toBeOnTheScreen()
  })

  it('stays open with an error when scheduling fails', async () => {
    await renderApp({ initialUrl: '/reminders', maxScheduledCount: 2 })
    await setSwitch('Water', true)

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t schedule every reminder/)
  })
})

describe('log button', () => {
  it('logs the first drink from a cold start, with Undo', async () => {
    const { services } = await launchFromResponse(LOG_RESPONSE)
    expect(readStoredDay(services).drinkEntries).toMatchObject([{ volumeMl: 250 }])

    await pressButton('Undo')

    expect(readStoredDay(services).drinkEntries).toEqual([])
  })

  it('logs once when the response is delivered again, also after a restart', async () => {
    const { services, app } = await launchFromResponse(LOG_RESPONSE)

    await emitResponse(services, LOG_RESPONSE)
    app.unmount()
    await launchApp(services)

    expect(readStoredDay(services).drinkEntries).toHaveLength(1)
  })

  it('opens Today from another tab and dismisses the notification', async () => {
    const services = await renderApp({ initialUrl: '/calendar' })

    await emitResponse(services, LOG_RESPONSE)

    expect(screen).toHavePathname('/')
    expect(services.notifier.dismissedIds).toEqual(['water-1500'])
  })

  it('shows the toast on Today after the user agrees to discard a draft', async () => {
    const services = await openMessageDraft()

    await emitResponse(services, LOG_RESPONSE)

    expect(services.system.confirmations).toMatchObject([{ title: 'Discard changes?' }])
    expect(screen).toHavePathname('/')
    expect(screen.getByText(LOG_TOAST)).toBeOnTheScreen()
  })

  it('logs at once but defers the toast while the user keeps a draft open', async () => {
    const services = await openMessageDraft()
    services.system.setConfirmAnswer(false)

    await emitResponse(services, LOG_RESPONSE)
    expect(readStoredDay(services).drinkEntries).toHaveLength(1)
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen()

    await advanceTime(10_000)
    await enterText('Message', '')
    await pressButton('Close')
    expect(screen.getByText(LOG_TOAST)).toBeOnTheScreen()
  })

  it('shows an error when the write fails', async () => {
    const services = await renderApp()
    services.storage.failAfterWrites(1)

    await emitResponse(services, LOG_RESPONSE)

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
  })
})

describe('tap on a reminder', () => {
  it('opens the food sheet on the reminder’s meal from a cold start', async () => {
    await launchFromResponse({ id: 'dinner-1930', deliveredAt: 1000, action: 'open' })

    expect(screen).toHavePathnameWithParams('/food?meal=dinner')
  })

  it('opens Measure from a cold start', async () => {
    await launchFromResponse({ id: 'heartRate-0745', deliveredAt: 1000, action: 'open' })

    expect(screen).toHavePathname('/measure')
  })

  it('opens its sheet above a draft, which is kept', async () => {
    const services = await openMessageDraft()

    await emitResponse(services, { id: 'water-0900', deliveredAt: 1000, action: 'open' })
    expect(screen).toHavePathname('/drink')
    await pressButton('Close')

    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen()
  })
})

describe('offer on Today', () => {
  it('turns on the default water reminders', async () => {
    const { notifier } = await renderApp()
    await pressButton(/Water, 250 ml/)

    await pressButton('Turn on')

    expect(notifier.listScheduled()).toHaveLength(10)
  })

  it('does not return after it is declined', async () => {
    await renderApp()
    await pressButton(/Water, 250 ml/)
    await pressButton('No thanks')

    await pressButton(/Water, 500 ml/)

    expect(screen.queryByText('Want a reminder to drink?')).toBeNull()
  })
})
