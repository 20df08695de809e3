import type { TimeOfDay } from './timestamp'
import { minutesInHour } from 'date-fns/constants'

export function parseTimeOfDay(time: TimeOfDay): { hour: number, minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) }
}

export function toMinuteOfDay(time: TimeOfDay): number {
  const { hour, minute } = parseTimeOfDay(time)
  return hour * minutesInHour + minute
}

export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour].map(part => String(part).padStart(2, '0')).join(':')
}
