import { createHistory, createMessage } from '../../../tests/support/entry-factories'
import { createMessageChange, messageFormSchema } from './message-change'

const NOW = '2027-01-11T15:10:00.000-05:00'
const storedMessage = createMessage({ localDate: '2027-01-06', text: 'A good day.' })
const history = createHistory([storedMessage])

describe('createMessageChange', () => {
  it('adds the text on the date of day, with updatedAt from another date', () => {
    expect(createMessageChange(history.readDay('2027-01-05'), 'Rested.', NOW)).toEqual({
      added: [{ table: 'dailyMessages', row: { localDate: '2027-01-05', text: 'Rested.', updatedAt: NOW } }],
    })
  })

  it('removes the stored message when text is null', () => {
    expect(createMessageChange(history.readDay('2027-01-06'), null, NOW)).toEqual({ removed: [storedMessage] })
  })

  it('returns null when text equals the stored text', () => {
    expect(createMessageChange(history.readDay('2027-01-06'), 'A good day.', NOW)).toBeNull()
  })

  it('returns null when text is null and day has no message', () => {
    expect(createMessageChange(history.readDay('2027-01-05'), null, NOW)).toBeNull()
  })
})

describe('messageFormSchema', () => {
  it('parses whitespace as null', () => {
    expect(messageFormSchema.parse({ text: ' \n ' })).toEqual({ text: null })
  })

  it('accepts 1000 code points that are 2000 UTF-16 units', () => {
    expect(messageFormSchema.safeParse({ text: '💧'.repeat(1000) }).success).toBe(true)
  })

  it('rejects 1001 code points', () => {
    expect(messageFormSchema.safeParse({ text: 'a'.repeat(1001) }).error?.issues[0]?.message).toBe('Use 1000 characters or fewer')
  })
})
