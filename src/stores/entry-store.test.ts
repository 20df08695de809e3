import { listEntries } from '@/domain/entries/entry-tables'
import { openDatabase } from '@/storage/database'
import { EXPECTED_ENTRY_COUNT } from '@/storage/stored-values'
import { createDrink, createWeight, storeEntries } from '../../tests/support/entry-factories'
import { createTestServices, createTestStores } from '../../tests/support/test-services'
import { createStores } from './create-stores'

const tea = createDrink({ volumeMl: 250 })
const coffee = createDrink({ volumeMl: 150, localDate: '2027-01-10' })
const juice = createDrink({ volumeMl: 200 })
const editedTea = createDrink({ ...tea.row, volumeMl: 300 })
const movedTea = createDrink({ id: tea.row.id, localDate: '2027-01-10' })

const CHANGES = [
  { name: 'add', change: { added: [juice] }, expected: [coffee, tea, juice] },
  { name: 'edit', change: { removed: [tea], added: [editedTea] }, expected: [coffee, editedTea] },
  { name: 'move', change: { removed: [tea], added: [movedTea] }, expected: [coffee, movedTea] },
  { name: 'delete', change: { removed: [tea] }, expected: [coffee] },
]

function listAllEntries(stores) {
  const { history } = stores.entries.getState()
  return history.listDates().flatMap(localDate => listEntries(history.readDay(localDate)))
}

function createStoresWith(entries) {
  const services = createTestServices()
  storeEntries(services, entries)
  return { services, stores: createStores(services) }
}

describe.each(CHANGES)('$name', ({ change, expected }) => {
  it('survives a restart', () => {
    const { services, stores } = createStoresWith([coffee, tea])

    stores.entries.getState().applyChange(change)

    expect(listAllEntries(createStores(services))).toEqual(expected)
  })

  it('is undone by its inverse', () => {
    const { stores } = createStoresWith([coffee, tea])
    const { applyChange } = stores.entries.getState()

    applyChange(applyChange(change))

    expect(listAllEntries(stores)).toEqual([coffee, tea])
  })

  // No change needs more than 4 writes, so 0 to 4 successful writes cover a failure at each of them.
  describe.each([0, 1, 2, 3, 4])('with storage failing after %i writes', (successCount) => {
    function applyWithFailure() {
      const { services, stores } = createStoresWith([coffee, tea])
      services.storage.failAfterWrites(successCount)
      try {
        stores.entries.getState().applyChange(change)
        return { services, stores, reportedEntries: expected }
      }
      catch {
        return { services, stores, reportedEntries: [coffee, tea] }
      }
    }

    it('shows the whole state that it reported', () => {
      const { stores, reportedEntries } = applyWithFailure()

      expect(listAllEntries(stores)).toEqual(reportedEntries)
    })

    it('has that state after a restart', () => {
      const { services, reportedEntries } = applyWithFailure()
      services.storage.stopFailing()

      expect(listAllEntries(createStores(services))).toEqual(reportedEntries)
    })

    it('keeps expectedEntryCount a lower bound', () => {
      const { services, reportedEntries } = applyWithFailure()

      expect(openDatabase(services.openKeyValueStore).device.read(EXPECTED_ENTRY_COUNT)).toBeLessThanOrEqual(reportedEntries.length)
    })
  })
})

it('completes an interrupted move before the next write', () => {
  const { services, stores } = createStoresWith([coffee, tea])
  services.storage.failAfterWrites(1)
  stores.entries.getState().applyChange({ removed: [tea], added: [movedTea] })
  services.storage.stopFailing()

  stores.entries.getState().applyChange({ added: [juice] })

  expect(listAllEntries(createStores(services))).toEqual([coffee, movedTea, juice])
})

it('restores an overwritten weight on undo', () => {
  const firstWeight = createWeight({ kg: 70 })
  const { stores } = createStoresWith([firstWeight])
  const { applyChange } = stores.entries.getState()

  applyChange(applyChange({ added: [createWeight({ kg: 69.5 })] }))

  expect(listAllEntries(stores)).toEqual([firstWeight])
})

it('rejects an invalid row', () => {
  const { stores } = createTestStores()

  expect(() => stores.entries.getState().applyChange({ added: [createDrink({ volumeMl: 3001 })] })).toThrow(/volumeMl/)
})

describe('with a damaged date', () => {
  function createDamagedStores() {
    const services = createTestServices()
    storeEntries(services, [coffee, tea])
    services.openKeyValueStore('data-a').set('day/2027-01-11', '{"drinkEntries":[{"id"')
    return { services, stores: createStores(services) }
  }

  it('marks only that date', () => {
    const { history } = createDamagedStores().stores.entries.getState()

    expect(['2027-01-10', '2027-01-11'].map(localDate => history.readDay(localDate).isDamaged)).toEqual([false, true])
  })

  it('keeps the raw text when the date is overwritten', () => {
    const { services, stores } = createDamagedStores()

    stores.entries.getState().applyChange({ added: [juice] })

    expect(services.openKeyValueStore('data-a').getString('damaged/day/2027-01-11/0')).toBe('{"drinkEntries":[{"id"')
  })
})

it('keeps the identity of the rows that a change does not touch', () => {
  const { stores } = createStoresWith([tea])
  const readFirstDrink = () => stores.entries.getState().history.readDay('2027-01-11').drinkEntries[0]
  const rowBefore = readFirstDrink()

  stores.entries.getState().applyChange({ added: [juice] })

  expect(readFirstDrink()).toBe(rowBefore)
})
