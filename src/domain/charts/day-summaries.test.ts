import { addDays } from '@/domain/time/local-date'
import { createDrink, createHistory } from '../../../tests/support/entry-factories'
import { scanDaySummaries } from './day-summaries'

const ALL_TIME = { startDate: '1970-01-01', endDate: '2027-01-11' }

function createObservedHistory(dayCount: number) {
  const history = createHistory(Array.from({ length: dayCount }, (_, index) => createDrink({ localDate: addDays('2027-01-11', -index) })))
  return { ...history, readDay: jest.fn(history.readDay) }
}

it('reads only the stored dates of a long range', async () => {
  const history = createObservedHistory(3)

  await scanDaySummaries(history, ALL_TIME, () => false)

  expect(history.readDay.mock.calls.flat()).toEqual(['2027-01-09', '2027-01-10', '2027-01-11'])
})

it('yields to the event loop after 200 dates', async () => {
  const history = createObservedHistory(250)

  const scan = scanDaySummaries(history, ALL_TIME, () => false)

  expect(history.readDay).toHaveBeenCalledTimes(200)
  expect(await scan).toHaveLength(250)
})

it('stops reading and resolves to null once cancelled', async () => {
  const history = createObservedHistory(250)

  expect(await scanDaySummaries(history, ALL_TIME, () => history.readDay.mock.calls.length >= 120)).toBeNull()
  expect(history.readDay).toHaveBeenCalledTimes(120)
})
