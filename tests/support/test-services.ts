import type { FakeOptions } from '../../dev/create-fake-services'
import { createStores } from '@/stores/create-stores'
import { createFakeServices } from '../../dev/create-fake-services'

/** Returns fakes at Monday, 11 January 2027, 15:10 in New York, after first launch and with nothing logged. */
export function createTestServices(options: FakeOptions = {}) {
  return createFakeServices({ now: '2027-01-11T15:10:00-05:00', timeZone: 'America/New_York', historyDayCount: 0, ...options })
}

export function createTestStores(options: FakeOptions = {}) {
  const services = createTestServices(options)
  return { services, stores: createStores(services) }
}
