import type { BackupStore } from './backup-store'
import type { CoreStores } from './core-stores'
import type { HighlightsStore } from './highlights-store'
import type { MembershipStore } from './membership-store'
import type { ReminderStore } from './reminder-store'
import type { StoredValueStore } from './stored-value-store'
import type { WeightGoal } from '@/domain/weight/weight-goal-schema'
import type { Services } from '@/services/services'
import { openDatabase } from '@/storage/database'
import { BEVERAGE_CATEGORIES, FOOD_CATEGORIES, WEIGHT_GOAL } from '@/storage/stored-values'
import { createBackupStore } from './backup-store'
import { createCategoryStore } from './category-store'
import { createClockStore } from './clock-store'
import { createEntryStore } from './entry-store'
import { createHighlightsStore } from './highlights-store'
import { createMembershipStore } from './membership-store'
import { createReminderStore } from './reminder-store'
import { createSettingsStore } from './settings-store'
import { createStoredValueStore } from './stored-value-store'

export interface Stores extends CoreStores {
  highlights: HighlightsStore
  weightGoal: StoredValueStore<WeightGoal | null>
  membership: MembershipStore
  backup: BackupStore
  reminders: ReminderStore
}

/** Opens storage and reads only its small values, so the cost does not depend on the length of the history. */
export function createStores(services: Services): Stores {
  const database = openDatabase(services.openKeyValueStore)
  const clock = createClockStore(services.clock)
  const categoryDependencies = { database, clock, createId: services.createId }
  const coreStores: CoreStores = {
    clock,
    settings: createSettingsStore(database, clock),
    entries: createEntryStore(database),
    beverageCategories: createCategoryStore(BEVERAGE_CATEGORIES, categoryDependencies),
    foodCategories: createCategoryStore(FOOD_CATEGORIES, categoryDependencies),
  }
  const dependencies = { ...coreStores, services, database }
  const membership = createMembershipStore(dependencies)

  return {
    ...coreStores,
    highlights: createHighlightsStore(dependencies),
    weightGoal: createStoredValueStore(database, WEIGHT_GOAL),
    membership,
    backup: createBackupStore({ ...dependencies, membership }),
    reminders: createReminderStore(dependencies),
  }
}
