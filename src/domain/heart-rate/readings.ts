import type { HeartRate } from './estimate-heart-rate'
import type { HeartRateReading } from '@/domain/entries/entry-schemas'
import type { EntryTime, TimeSelection } from '@/domain/entries/entry-time'
import type { Formatter, Quantity } from '@/domain/format/formatter'
import type { Now, Timestamp } from '@/domain/time/timestamp'
import { z } from 'zod'
import { heartRateReadingSchema } from '@/domain/entries/entry-schemas'
import { createEntryTimeSchema } from '@/domain/entries/entry-time'
import { createQuantity } from '@/domain/format/formatter'
import { getLocalDate, getTimeOfDay } from '@/domain/time/timestamp'
import { MEASUREMENT_DURATION_S } from './measurement'

export type ReadingContext = HeartRateReading['context']

export interface ReadingValues {
  context: ReadingContext
  time: EntryTime
}

export const QUALITY_LABELS: Record<HeartRate['quality'], string> = { good: 'Good quality', fair: 'Fair quality' }

export function createReading({ bpm, quality, at }: HeartRate & { at: Timestamp }, context: ReadingContext, id: string): HeartRateReading {
  return heartRateReadingSchema.parse({ id, at, localDate: getLocalDate(at), bpm, quality, context, durationS: MEASUREMENT_DURATION_S })
}

export function createReadingFormSchema(readNow: () => Now, storedReading: HeartRateReading): z.ZodType<ReadingValues, { context: ReadingContext, time: TimeSelection }> {
  return z.object({ context: heartRateReadingSchema.shape.context, time: createEntryTimeSchema(readNow, storedReading) })
}

export function formatBpm(bpm: number): Quantity {
  return createQuantity(String(bpm), 'bpm')
}

/** Returns, for example, "Yesterday · 7:40 AM". */
export function formatReadingTime({ localDate, at }: EntryTime, formatter: Formatter): string {
  return `${formatter.formatRelativeDate(localDate)} · ${formatter.formatTime(getTimeOfDay(at))}`
}
