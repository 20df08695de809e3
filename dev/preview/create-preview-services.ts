import type { FakeOptions } from '../create-fake-services'
import type { Services } from '@/services/services'
import { randomUUID } from 'expo-crypto'
import { createFakeServices } from '../create-fake-services'
import { confirmInBrowser } from './browser-confirm'
import { BrowserDateTimePicker } from './browser-date-time-picker'
import { openBrowserKeyValueStore } from './browser-key-value-store'

/** Builds the fakes from the query string. A sample history stays in memory, because localStorage holds only about 5 MB. */
export function createPreviewServices(query: URLSearchParams): Services {
  const fakes = createFakeServices(Object.fromEntries(query) as FakeOptions)

  // Browser tests drive the fakes through window.fakes.
  Object.assign(window, { fakes })
  document.addEventListener('visibilitychange', () => fakes.system.setAppState(document.hidden ? 'background' : 'active'))

  return {
    ...fakes,
    createId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    openKeyValueStore: query.has('historyDayCount') ? fakes.openKeyValueStore : openBrowserKeyValueStore,
    system: { ...fakes.system, confirm: confirmInBrowser },
  }
}
