import { z } from 'zod'
import { timeOfDaySchema } from '@/domain/time/timestamp'

export const INTERVAL_RANGE_MIN = { min: 30, max: 240 }

export const reminderConfigSchema = z.object({
  waterEnabled: z.boolean(),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  intervalMin: z.int().min(INTERVAL_RANGE_MIN.min).max(INTERVAL_RANGE_MIN.max),
  weightEnabled: z.boolean(),
  weightTime: timeOfDaySchema,
  breakfastEnabled: z.boolean(),
  breakfastTime: timeOfDaySchema,
  lunchEnabled: z.boolean(),
  lunchTime: timeOfDaySchema,
  dinnerEnabled: z.boolean(),
  dinnerTime: timeOfDaySchema,
  heartRateEnabled: z.boolean(),
  heartRateTime: timeOfDaySchema,
  scheduledIds: z.array(z.string()),
}).refine(config => config.endTime > config.startTime, { path: ['endTime'], message: 'End must be after start' })

export type ReminderConfig = z.infer<typeof reminderConfigSchema>

export const DEFAULT_REMINDER_CONFIG: ReminderConfig = {
  waterEnabled: false,
  startTime: '08:00',
  endTime: '22:00',
  intervalMin: 90,
  weightEnabled: false,
  weightTime: '07:30',
  breakfastEnabled: false,
  breakfastTime: '08:30',
  lunchEnabled: false,
  lunchTime: '13:00',
  dinnerEnabled: false,
  dinnerTime: '19:30',
  heartRateEnabled: false,
  heartRateTime: '07:45',
  scheduledIds: [],
}
