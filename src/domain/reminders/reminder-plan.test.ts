import type { ReminderConfig } from './reminder-config'
import fc from 'fast-check'
import { DEFAULT_REMINDER_CONFIG, reminderConfigSchema } from './reminder-config'
import { listWaterTimes, parseReminderKind, planReminders } from './reminder-plan'
import { getReminderText } from './reminder-text'

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 }
const ALL_ENABLED = { waterEnabled: true, weightEnabled: true, heartRateEnabled: true, breakfastEnabled: true, lunchEnabled: true, dinnerEnabled: true }
const DENSEST_CONFIG: ReminderConfig = { ...DEFAULT_REMINDER_CONFIG, ...ALL_ENABLED, startTime: '00:00', endTime: '23:59', intervalMin: 30 }

const timeArbitrary = fc.integer({ min: 0, max: 1439 }).map(minuteOfDay => new Date(minuteOfDay * 60_000).toISOString().slice(11, 16))
const configArbitrary = fc.record({ startTime: timeArbitrary, endTime: timeArbitrary, weightTime: timeArbitrary, intervalMin: fc.integer({ min: 30, max: 240 }) })
  .map((fields): ReminderConfig => ({ ...DEFAULT_REMINDER_CONFIG, ...ALL_ENABLED, ...fields }))
  .filter(config => reminderConfigSchema.safeParse(config).success)

function assertForValidConfigs(check: (config: ReminderConfig) => void) {
  fc.assert(fc.property(configArbitrary, check), { ...PROPERTY_OPTIONS, examples: [[DENSEST_CONFIG]] })
}

function countMinutesBetween(startTime: string, endTime: string) {
  return (Date.parse(`1970-01-01T${endTime}Z`) - Date.parse(`1970-01-01T${startTime}Z`)) / 60_000
}

describe('listWaterTimes', () => {
  it('includes endTime when a step lands on it', () => {
    expect(listWaterTimes({ startTime: '09:00', endTime: '12:00', intervalMin: 60 })).toEqual(['09:00', '10:00', '11:00', '12:00'])
  })

  it('starts at startTime and steps by intervalMin', () => {
    assertForValidConfigs((config) => {
      const offsetsMin = listWaterTimes(config).map(time => countMinutesBetween(config.startTime, time))

      expect(offsetsMin).toEqual(offsetsMin.map((_, index) => index * config.intervalMin))
    })
  })

  it('ends at the last step that does not pass endTime', () => {
    assertForValidConfigs((config) => {
      const remainingMin = countMinutesBetween(listWaterTimes(config).at(-1)!, config.endTime)

      expect(remainingMin).toBeGreaterThanOrEqual(0)
      expect(remainingMin).toBeLessThan(config.intervalMin)
    })
  })

  it('has at most 48 times', () => {
    assertForValidConfigs(config => expect(listWaterTimes(config).length).toBeLessThanOrEqual(48))
  })
})

describe('planReminders', () => {
  it('plans only the enabled kinds', () => {
    expect(planReminders({ ...DEFAULT_REMINDER_CONFIG, weightEnabled: true, dinnerEnabled: true })).toEqual([
      { id: 'weight-0730', kind: 'weight', time: '07:30' },
      { id: 'dinner-1930', kind: 'dinner', time: '19:30' },
    ])
  })

  it('stays within the iOS limit of 64 with every kind enabled', () => {
    assertForValidConfigs(config => expect(planReminders(config).length).toBeLessThanOrEqual(64))
  })

  it('gives each reminder a unique id', () => {
    assertForValidConfigs((config) => {
      const ids = planReminders(config).map(reminder => reminder.id)

      expect([...new Set(ids)]).toEqual(ids)
    })
  })
})

describe('parseReminderKind', () => {
  it('returns the kind of every planned id', () => {
    const reminders = planReminders(DENSEST_CONFIG)

    expect(reminders.map(reminder => parseReminderKind(reminder.id))).toEqual(reminders.map(reminder => reminder.kind))
  })

  it('returns null for an unknown id', () => {
    expect(parseReminderKind('waterfall-0900')).toBeNull()
  })
})

describe('getReminderText', () => {
  it('never repeats the text of the previous reminder', () => {
    assertForValidConfigs((config) => {
      const titles = planReminders(config).map((reminder, index) => getReminderText(reminder, index).title)

      expect(titles.filter((title, index) => title === titles[index - 1])).toEqual([])
    })
  })

  it('contains no figure', () => {
    expect(JSON.stringify(planReminders(DENSEST_CONFIG).map(getReminderText))).not.toMatch(/\d/)
  })
})
