import type { Chart, ChartPoint } from './chart'
import type { Day } from '@/domain/entries/entry-tables'
import type { Formatter } from '@/domain/format/formatter'
import type { Settings } from '@/domain/settings/settings'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { minutesInDay } from 'date-fns/constants'
import { sumVolumeMl } from '@/domain/entries/day-totals'
import { sumBy } from '@/domain/numbers/arithmetic'
import { toMinuteOfDay } from '@/domain/time/minute-of-day'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { convertFromStored, UNITS } from '@/domain/units/units'
import { getWaterTargetMl } from '@/domain/water/water-target'
import { toSample } from './axes'
import { createVolumeAxis, describeTargetResult } from './volume-format'

const TICK_TIMES: TimeOfDay[] = ['06:00', '12:00', '18:00']

/** Returns the running total of day over its wall-clock hours, or null without drinks. Drinks of the same minute share a point. */
export function createDayWaterChart(day: Day, settings: Settings, formatter: Formatter): Chart | null {
  if (day.drinkEntries.length === 0)
    return null

  const toDisplayed = (volumeMl: number): number => convertFromStored(volumeMl, UNITS[settings.volumeUnit])
  const drinks = day.drinkEntries.map(({ at, volumeMl }) => ({ time: getTimeOfDay(at), volumeMl }))
  const totalMl = sumVolumeMl(day)
  const targetMl = getWaterTargetMl(settings, day.localDate)

  const points = [...new Set(drinks.map(drink => drink.time))].sort().map((time): ChartPoint => {
    const addedMl = sumBy(drinks, drink => drink.time === time ? drink.volumeMl : 0)
    const runningTotalMl = sumBy(drinks, drink => drink.time <= time ? drink.volumeMl : 0)
    return {
      startTime: toMinuteOfDay(time),
      endTime: toMinuteOfDay(time),
      value: toDisplayed(runningTotalMl),
      getReadout: () => ({
        caption: `By ${formatter.formatTime(time)}`,
        quantity: formatter.formatTotalVolume(runningTotalMl),
        detail: `${formatter.formatVolume(addedMl).text} added`,
      }),
    }
  })

  return {
    kind: 'cumulative',
    timeAxis: { domain: [0, minutesInDay], ticks: TICK_TIMES.map(time => ({ value: toMinuteOfDay(time), label: formatter.formatTime(time) })) },
    valueAxis: createVolumeAxis([totalMl, targetMl].map(toDisplayed), settings.volumeUnit, formatter),
    points,
    lineParts: [[{ time: 0, value: 0 }, ...points.map(toSample)]],
    referenceLine: { label: 'Target', segments: [{ startTime: 0, endTime: minutesInDay, value: toDisplayed(targetMl) }] },
    headline: { caption: 'Water through the day', quantity: formatter.formatTotalVolume(totalMl), detail: describeTargetResult(totalMl, targetMl, formatter) },
  }
}
