import type { ValueDefinition } from './value-store'
import type { BeverageCategory, FoodCategory } from '@/domain/categories/category-schemas'
import type { Entitlement } from '@/domain/membership/entitlement'
import type { ReminderConfig } from '@/domain/reminders/reminder-config'
import type { Settings } from '@/domain/settings/settings'
import type { WeightGoal } from '@/domain/weight/weight-goal-schema'
import { z } from 'zod'
import { beverageCategorySchema, foodCategorySchema } from '@/domain/categories/category-schemas'
import { entitlementSchema } from '@/domain/membership/entitlement'
import { DEFAULT_REMINDER_CONFIG, reminderConfigSchema } from '@/domain/reminders/reminder-config'
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings/settings'
import { weightGoalSchema } from '@/domain/weight/weight-goal-schema'

// Values of the data instance, which a restore replaces.

export const SETTINGS: ValueDefinition<Settings> = { key: 'settings', schema: settingsSchema, defaultValue: DEFAULT_SETTINGS }
export const BEVERAGE_CATEGORIES: ValueDefinition<BeverageCategory[]> = { key: 'beverageCategories', schema: z.array(beverageCategorySchema), defaultValue: [] }
export const FOOD_CATEGORIES: ValueDefinition<FoodCategory[]> = { key: 'foodCategories', schema: z.array(foodCategorySchema), defaultValue: [] }
export const WEIGHT_GOAL: ValueDefinition<WeightGoal | null> = { key: 'weightGoal', schema: weightGoalSchema.nullable(), defaultValue: null }
export const REMINDER_CONFIG: ValueDefinition<ReminderConfig> = { key: 'reminderConfig', schema: reminderConfigSchema, defaultValue: DEFAULT_REMINDER_CONFIG }

// Values of the device instance, which a restore keeps.

export const ENTITLEMENT: ValueDefinition<Entitlement | null> = { key: 'entitlement', schema: entitlementSchema.nullable(), defaultValue: null }

/** A lower bound of the number of stored entries. Finding fewer means that the data instance is corrupt. */
export const EXPECTED_ENTRY_COUNT: ValueDefinition<number> = { key: 'expectedEntryCount', schema: z.int().min(0), defaultValue: 0 }
