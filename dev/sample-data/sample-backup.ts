import type { Timestamp } from '@/domain/time/timestamp'
import { serializeBackup } from '@/domain/backup/backup-file'
import { groupEntriesByTable, listEntries } from '@/domain/entries/entry-tables'
import { DEFAULT_REMINDER_CONFIG } from '@/domain/reminders/reminder-config'
import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { addDays } from '@/domain/time/local-date'
import { getLocalDate } from '@/domain/time/timestamp'
import { createSampleCategories } from './sample-categories'
import { createSampleDay } from './sample-day'

/** Returns the latest and the previous backup of another phone, made on the two evenings before now. */
export function createSampleBackups(dayCount: number, now: Timestamp): { latestText: string, previousText: string } {
  const categories = createSampleCategories(false)
  const utcOffset = now.slice(-6)
  const days = Array.from({ length: dayCount }, (_, index) => {
    const ageInDays = dayCount - index
    return createSampleDay({ ...categories, localDate: addDays(getLocalDate(now), -ageInDays), ageInDays, utcOffset, isHeavy: false })
  })

  function createText(ageInDays: number): string {
    const createdAt = `${addDays(getLocalDate(now), -ageInDays)}T22:04:00.000${utcOffset}`
    const entryTables = groupEntriesByTable(days.slice(0, dayCount + 1 - ageInDays).flatMap(listEntries))
    const settings = { ...DEFAULT_SETTINGS, waterTargetMl: 2500, disclaimerAcceptedAt: createdAt, autoBackup: true }
    return serializeBackup({ settings, ...categories, weightGoal: null, reminderConfig: DEFAULT_REMINDER_CONFIG, ...entryTables }, createdAt)
  }

  return { latestText: createText(1), previousText: createText(2) }
}
