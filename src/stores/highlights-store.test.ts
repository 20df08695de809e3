import { waitForDuration } from '@/domain/scheduling/timeout'
import { createDrink, createReading, createWeight } from '../../tests/support/entry-factories'
import { createTestStores } from '../../tests/support/test-services'

async function addEntries(stores, ...added) {
  stores.entries.getState().applyChange({ added })
  await waitForDuration(0)
}

it('finds the latest weight by date, not by order of saving', async () => {
  const { stores } = createTestStores()

  await addEntries(stores, createWeight({ localDate: '2027-01-10', kg: 70 }))
  await addEntries(stores, createWeight({ localDate: '2027-01-03', kg: 72 }))

  expect(stores.highlights.getState().latestWeight.kg).toBe(70)
})

it('orders readings by time, newest first', async () => {
  const { stores } = createTestStores()

  await addEntries(stores, createReading({ at: '2027-01-11T12:00:00-05:00', bpm: 80 }), createReading({ at: '2027-01-11T07:00:00-05:00', bpm: 60 }))

  expect(stores.highlights.getState().recentReadings.map(reading => reading.bpm)).toEqual([80, 60])
})

it('extends the streak when a past date reaches its target', async () => {
  const { stores } = createTestStores()

  await addEntries(stores, createDrink({ localDate: '2027-01-10', volumeMl: 2000 }))

  expect(stores.highlights.getState().streakBeforeToday).toBe(1)
})

it('moves today\'s result into the streak at midnight', async () => {
  const { services, stores } = createTestStores()
  await addEntries(stores, createDrink({ volumeMl: 2000 }))

  services.clock.setNow('2027-01-12T00:00:01-05:00')
  stores.clock.getState().readNow()
  await waitForDuration(0)

  expect(stores.highlights.getState().streakBeforeToday).toBe(1)
})
