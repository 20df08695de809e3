import type { DailyReminderKind, Reminder } from './reminder-plan'
import type { TimeOfDay } from '@/domain/time/timestamp'

/** Shown on the lock screen, so it contains none of the user's data. */
export interface ReminderText {
  title: string
  body: string
}

const DAILY_TEXTS: Record<DailyReminderKind, ReminderText> = {
  weight: { title: 'Time to weigh in', body: 'The same time each day gives the clearest trend.' },
  heartRate: { title: 'Check your heart rate', body: 'Sit still for a moment, then cover the lens with a finger.' },
  breakfast: { title: 'What’s for breakfast?', body: 'Log it now and start the day on track.' },
  lunch: { title: 'How was lunch?', body: 'Log it while you still remember.' },
  dinner: { title: 'What’s for dinner?', body: 'Log it and round off your day.' },
}

const WATER_TEXTS: Record<'morning' | 'afternoon' | 'evening', ReminderText[]> = {
  morning: [
    { title: 'Good morning', body: 'A glass of water is a fine way to start.' },
    { title: 'Time for a sip', body: 'A little now makes the rest of the day easy.' },
    { title: 'Fill your glass', body: 'Keep it within reach this morning.' },
    { title: 'Water break', body: 'Stand up, stretch and have a drink.' },
  ],
  afternoon: [
    { title: 'Time for a refill', body: 'Top up your glass for the afternoon.' },
    { title: 'Thirsty?', body: 'Now is a good moment for some water.' },
    { title: 'Take a short break', body: 'A cool drink goes well with it.' },
    { title: 'Keep it flowing', body: 'Every sip counts.' },
  ],
  evening: [
    { title: 'Evening top-up', body: 'Have a glass as you wind down.' },
    { title: 'One more glass?', body: 'It brings your ring a little closer to full.' },
    { title: 'A quiet sip', body: 'Take a moment for some water.' },
    { title: 'Had a drink lately?', body: 'Log it before the day is done.' },
  ],
}

function listWaterTexts(time: TimeOfDay): ReminderText[] {
  if (time >= '04:00' && time < '12:00')
    return WATER_TEXTS.morning
  return time >= '12:00' && time < '18:00' ? WATER_TEXTS.afternoon : WATER_TEXTS.evening
}

/** planIndex is the index of reminder in planReminders. It makes consecutive water reminders differ. */
export function getReminderText({ kind, time }: Reminder, planIndex: number): ReminderText {
  if (kind !== 'water')
    return DAILY_TEXTS[kind]
  const texts = listWaterTexts(time)
  return texts[planIndex % texts.length]!
}
