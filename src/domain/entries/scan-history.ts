import type { Day, History } from './entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import { yieldToEventLoop } from '@/domain/scheduling/yield-to-event-loop'

const DAYS_PER_CHUNK = 100

/**
 * Calls visitDay for each of localDates until it returns false, and yields to the event loop between chunks.
 * The first chunk runs synchronously.
 */
export async function scanHistory(history: History, localDates: readonly LocalDate[], visitDay: (day: Day) => boolean): Promise<void> {
  for (const [index, localDate] of localDates.entries()) {
    if (index > 0 && index % DAYS_PER_CHUNK === 0)
      await yieldToEventLoop()
    if (!visitDay(history.readDay(localDate)))
      return
  }
}
