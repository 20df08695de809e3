import type { DateRange } from '@/domain/charts/date-range'
import type { DaySummary } from '@/domain/charts/day-summaries'
import { useEffect, useMemo, useState } from 'react'
import { isLongRange, readDaySummaries, scanDaySummaries } from '@/domain/charts/day-summaries'
import { useHistory } from './use-history'

/**
 * Returns the summaries of range, which must be memoized. A long range is read in the background: the result is null until then,
 * and after a stored change it is the previous one until the new scan ends.
 */
export function useDaySummaries(range: DateRange | null): DaySummary[] | null {
  const history = useHistory()
  const [scan, setScan] = useState<{ range: DateRange, days: DaySummary[] } | null>(null)
  const shortRangeDays = useMemo(() => range && !isLongRange(range) ? readDaySummaries(history, range) : null, [history, range])

  useEffect(() => {
    if (!range || !isLongRange(range))
      return
    let isCancelled = false
    void scanDaySummaries(history, range, () => isCancelled).then(days => days && setScan({ range, days }))
    return () => {
      isCancelled = true
    }
  }, [history, range])

  return scan?.range === range ? scan.days : shortRangeDays
}
