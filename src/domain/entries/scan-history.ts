import type { Day, History } from './entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'

/** Parsing a chunk takes about half a frame without a JIT compiler. */
const DAYS_PER_CHUNK = 200

/** Calls visitDay for each of localDates, in chunks, until it returns false. */
export function scanHistory(history: History, localDates: readonly LocalDate[], visitDay: (day: Day) => boolean): Promise<void> {
  return forEachInChunks(localDates, DAYS_PER_CHUNK, localDate => visitDay(history.readDay(localDate)))
}
