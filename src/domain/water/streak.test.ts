import { createDrink, createHistory } from '../../../tests/support/entry-factories'
import { listDatesInRange } from '../time/local-date'
import { countStreak, countStreakBeforeToday } from './streak'

const targets = { waterTargetMl: 2000, previousWaterTargets: [] }

function createHistoryOfMetDates(localDates) {
  return createHistory(localDates.map(localDate => createDrink({ localDate, volumeMl: 2000 })))
}

it('ends at a date without drinks', async () => {
  const history = createHistoryOfMetDates(['2027-01-07', '2027-01-09', '2027-01-10'])

  expect(await countStreakBeforeToday(history, targets, '2027-01-11')).toBe(2)
})

it('is 0 when yesterday missed its target', async () => {
  const history = createHistory([createDrink({ localDate: '2027-01-09', volumeMl: 2000 }), createDrink({ localDate: '2027-01-10', volumeMl: 500 })])

  expect(await countStreakBeforeToday(history, targets, '2027-01-11')).toBe(0)
})

it('judges each date by its own target', async () => {
  const raisedTargets = { waterTargetMl: 3000, previousWaterTargets: [{ untilDate: '2027-01-10', targetMl: 2000 }] }

  expect(await countStreakBeforeToday(createHistoryOfMetDates(['2027-01-10']), raisedTargets, '2027-01-11')).toBe(1)
})

it('spans more dates than one chunk of the scan', async () => {
  const history = createHistoryOfMetDates(listDatesInRange('2026-01-11', '2027-01-10'))

  expect(await countStreakBeforeToday(history, targets, '2027-01-11')).toBe(365)
})

it('includes today once it meets its target', () => {
  expect(countStreak(2, createHistoryOfMetDates(['2027-01-11']).readDay('2027-01-11'), targets)).toBe(3)
})
