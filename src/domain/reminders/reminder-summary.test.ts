import { DEFAULT_REMINDER_CONFIG } from './reminder-config'
import { summarizeReminders } from './reminder-summary'

it.each([
  [{}, 'Off'],
  [{ weightEnabled: true, lunchEnabled: true }, '2 a day'],
  [{ waterEnabled: true, weightEnabled: true }, 'Every 90 min'],
  [{ waterEnabled: true, intervalMin: 60 }, 'Every 60 min'],
  [{ waterEnabled: true, intervalMin: 180 }, 'Every 3 h'],
])('summarizes %j as "%s"', (fields, expected) => {
  expect(summarizeReminders({ ...DEFAULT_REMINDER_CONFIG, ...fields })).toBe(expected)
})
