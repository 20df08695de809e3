import type { FakeOptions } from '../../dev/create-fake-services'
import type { ReminderConfig } from '@/domain/reminders/reminder-config'
import type { NotificationResponse } from '@/services/notifier/notifier'
import { DEFAULT_REMINDER_CONFIG } from '@/domain/reminders/reminder-config'
import { waitForDuration } from '@/domain/scheduling/timeout'
import { openDatabase } from '@/storage/database'
import { REMINDER_CONFIG } from '@/storage/stored-values'
import { createDrink, createFood } from '../../tests/support/entry-factories'
import { createTestServices } from '../../tests/support/test-services'
import { createStores } from './create-stores'
import { createReminderStore } from './reminder-store'

const MORNING_CONFIG: ReminderConfig = { ...DEFAULT_REMINDER_CONFIG, waterEnabled: true, startTime: '09:00', endTime: '11:00', intervalMin: 60 }
const MORNING_IDS = ['water-0900', 'water-1000', 'water-1100']
const CONTENT = { title: 'Title', body: 'Body', hasLogButton: false }

function createFixture(options: FakeOptions = {}) {
  const services = createTestServices({ notificationPermission: 'granted', ...options })
  const stores = createStores(services)
  return {
    services,
    stores,
    notifier: services.notifier,
    getState: stores.reminders.getState,
    listScheduledIds: () => services.notifier.listScheduled().map(notification => notification.id),
    readStoredIds: () => openDatabase(services.openKeyValueStore).read(REMINDER_CONFIG).scheduledIds,
  }
}

async function createScheduledFixture(options: FakeOptions = {}) {
  const fixture = createFixture(options)
  await fixture.getState().saveConfig(MORNING_CONFIG)
  return fixture
}

describe('saveConfig', () => {
  it('stores the ids that it schedules', async () => {
    const { listScheduledIds, readStoredIds } = await createScheduledFixture()

    expect(listScheduledIds()).toEqual(MORNING_IDS)
    expect(readStoredIds()).toEqual(MORNING_IDS)
  })

  it('gives the log button only to water reminders', async () => {
    const { getState, notifier } = createFixture()

    await getState().saveConfig({ ...MORNING_CONFIG, weightEnabled: true })

    expect(notifier.listScheduled().map(notification => notification.hasLogButton)).toEqual([false, true, true, true])
  })

  it('cancels the reminders that the new config lacks', async () => {
    const { getState, listScheduledIds } = await createScheduledFixture()

    await getState().saveConfig({ ...MORNING_CONFIG, intervalMin: 90 })

    expect(listScheduledIds()).toEqual(['water-0900', 'water-1030'])
  })

  it('stays within 64 notifications while it replaces one full day with another', async () => {
    const { getState } = createFixture()
    await getState().saveConfig({ ...MORNING_CONFIG, startTime: '00:00', endTime: '23:59', intervalMin: 30 })

    await getState().saveConfig({ ...MORNING_CONFIG, startTime: '00:15', endTime: '23:59', intervalMin: 30 })

    expect(getState().hasSchedulingError).toBe(false)
  })

  it('leaves only the later config scheduled when it is saved during a rebuild', async () => {
    const { getState, notifier, listScheduledIds } = createFixture()
    const { schedule } = notifier
    jest.spyOn(notifier, 'schedule').mockImplementation((...parameters) => waitForDuration(0).then(() => schedule(...parameters)))
    const firstSave = getState().saveConfig(MORNING_CONFIG)
    await waitForDuration(0)

    await Promise.all([firstSave, getState().saveConfig({ ...DEFAULT_REMINDER_CONFIG, weightEnabled: true })])

    expect(listScheduledIds()).toEqual(['weight-0730'])
  })

  it('schedules nothing when permission is denied', async () => {
    const { listScheduledIds } = await createScheduledFixture({ notificationPermission: 'denied' })

    expect(listScheduledIds()).toEqual([])
  })

  it('rejects and keeps the previous config when the write fails', async () => {
    const { getState, services } = createFixture()
    services.storage.failAfterWrites(0)

    await expect(getState().saveConfig(MORNING_CONFIG)).rejects.toThrow('injected storage failure')
    expect(getState().config).toEqual(DEFAULT_REMINDER_CONFIG)
  })
})

describe('a scheduling failure', () => {
  it.each([0, 1, 2])('after %i notifications leaves the stored ids equal to the scheduled ones', async (maxScheduledCount) => {
    const { listScheduledIds, readStoredIds } = await createScheduledFixture({ maxScheduledCount })

    expect(listScheduledIds()).toEqual(MORNING_IDS.slice(0, maxScheduledCount))
    expect(readStoredIds()).toEqual(MORNING_IDS.slice(0, maxScheduledCount))
  })

  it('in cancel keeps the ids that are still scheduled', async () => {
    const { getState, notifier, readStoredIds } = await createScheduledFixture()
    jest.spyOn(notifier, 'cancel').mockRejectedValue(new Error('injected cancel failure'))

    await getState().saveConfig(DEFAULT_REMINDER_CONFIG)

    expect(readStoredIds()).toEqual(MORNING_IDS)
  })

  it('sets hasSchedulingError', async () => {
    const { getState } = await createScheduledFixture({ maxScheduledCount: 1 })

    expect(getState().hasSchedulingError).toBe(true)
  })

  it('is repaired by the next refresh', async () => {
    const { getState, notifier, readStoredIds } = await createScheduledFixture({ maxScheduledCount: 1 })
    notifier.setMaxScheduledCount(64)

    await getState().refresh()

    expect(readStoredIds()).toEqual(MORNING_IDS)
    expect(getState().hasSchedulingError).toBe(false)
  })
})

describe('refresh', () => {
  it('reschedules every reminder at launch', async () => {
    const { services, notifier } = await createScheduledFixture()
    const schedule = jest.spyOn(notifier, 'schedule')

    await createStores(services).reminders.getState().refresh()

    expect(schedule).toHaveBeenCalledTimes(3)
  })

  it('cancels a notification that scheduledIds does not list', async () => {
    const { getState, notifier, listScheduledIds } = createFixture()
    await notifier.schedule('water-0300', '03:00', CONTENT)

    await getState().refresh()

    expect(listScheduledIds()).toEqual([])
  })

  it('leaves an unchanged schedule alone', async () => {
    const { getState, notifier } = await createScheduledFixture()
    const schedule = jest.spyOn(notifier, 'schedule')

    await getState().refresh()

    expect(schedule).not.toHaveBeenCalled()
  })

  it('schedules once permission is granted', async () => {
    const { getState, notifier, listScheduledIds } = await createScheduledFixture({ notificationPermission: 'denied' })
    notifier.setPermission('granted')

    await getState().refresh()

    expect(listScheduledIds()).toEqual(MORNING_IDS)
  })

  it('never prompts for permission', async () => {
    const { getState, notifier } = await createScheduledFixture({ notificationPermission: 'undecided' })

    await getState().refresh()

    expect(notifier.getPromptCount()).toBe(0)
  })
})

describe('changes in other stores', () => {
  it('reschedules every reminder after a time zone change', async () => {
    const { services, stores, notifier } = await createScheduledFixture()
    const schedule = jest.spyOn(notifier, 'schedule')

    services.clock.setTimeZone('Asia/Tokyo')
    stores.clock.getState().readNow()
    await waitForDuration(0)

    expect(schedule).toHaveBeenCalledTimes(3)
  })

  it('does not call the notifier after a logged drink', async () => {
    const { stores, notifier } = await createScheduledFixture()
    const getPermission = jest.spyOn(notifier, 'getPermission')

    stores.entries.getState().applyChange({ added: [createDrink()] })
    await waitForDuration(0)

    expect(getPermission).not.toHaveBeenCalled()
  })

  it('retitles the log button when the first drink changes', async () => {
    const { stores, notifier } = await createScheduledFixture()

    stores.beverageCategories.getState().createCategory({ name: 'Water', icon: 'glass-water', defaultMl: 500 })
    await waitForDuration(0)

    expect(notifier.getLogButtonTitle()).toBe('Log Water, 500 ml')
  })

  it('retitles the log button when volumeUnit changes', async () => {
    const { stores, notifier } = await createScheduledFixture()

    stores.settings.getState().updateSettings({ volumeUnit: 'flOz' })
    await waitForDuration(0)

    expect(notifier.getLogButtonTitle()).toBe('Log Water, 8.5 fl oz')
  })
})

describe('a restore', () => {
  async function restoreConfig(config: ReminderConfig) {
    const services = createTestServices()
    const database = openDatabase(services.openKeyValueStore)
    createReminderStore({ ...createStores(services), services, database })
    await database.replaceData(async instance => instance.write(REMINDER_CONFIG, config))
    await waitForDuration(0)
    return { notifier: services.notifier, storedIds: database.read(REMINDER_CONFIG).scheduledIds }
  }

  it('schedules the restored reminders and replaces the restored ids', async () => {
    const { storedIds } = await restoreConfig({ ...MORNING_CONFIG, scheduledIds: ['from-another-phone'] })

    expect(storedIds).toEqual(MORNING_IDS)
  })

  it('does not prompt for permission when every restored reminder is off', async () => {
    const { notifier } = await restoreConfig(DEFAULT_REMINDER_CONFIG)

    expect(notifier.getPromptCount()).toBe(0)
  })
})

describe('claimResponse', () => {
  const RESPONSE: NotificationResponse = { id: 'water-0900', deliveredAt: 1000, action: 'log' }

  it('refuses an earlier response after a later one and a restart', () => {
    const { getState, services } = createFixture()
    getState().claimResponse(RESPONSE)
    getState().claimResponse({ ...RESPONSE, id: 'water-1000' })

    expect(createStores(services).reminders.getState().claimResponse(RESPONSE)).toBe(false)
  })

  it('accepts the next delivery of the same id', () => {
    const { getState } = createFixture()
    getState().claimResponse(RESPONSE)

    expect(getState().claimResponse({ ...RESPONSE, deliveredAt: 87_400 })).toBe(true)
  })
})

describe('isOfferVisible', () => {
  it('is true after the first drink', () => {
    const { getState, stores } = createFixture()

    stores.entries.getState().applyChange({ added: [createDrink()] })

    expect(getState().isOfferVisible).toBe(true)
  })

  it('stays false after a food', () => {
    const { getState, stores } = createFixture()

    stores.entries.getState().applyChange({ added: [createFood()] })

    expect(getState().isOfferVisible).toBe(false)
  })

  it('stays false while water reminders are on', async () => {
    const { getState, stores } = await createScheduledFixture()

    stores.entries.getState().applyChange({ added: [createDrink()] })

    expect(getState().isOfferVisible).toBe(false)
  })

  it('stays false after recordOfferShown and a restart', () => {
    const { getState, services } = createFixture()
    getState().recordOfferShown()
    const restartedStores = createStores(services)

    restartedStores.entries.getState().applyChange({ added: [createDrink()] })

    expect(restartedStores.reminders.getState().isOfferVisible).toBe(false)
  })
})
