import { z } from 'zod'

/** The features that need membership. */
export const gateSchema = z.enum(['categories', 'chartRanges', 'cloudBackup'])

export type Gate = z.infer<typeof gateSchema>

export const FREE_CATEGORY_LIMIT = 5

export function canCreateCategory(activeCategoryCount: number, isMember: boolean): boolean {
  return isMember || activeCategoryCount < FREE_CATEGORY_LIMIT
}

/** Returns the gates that exist on this platform, in the order of their presentation. */
export function listGates(hasCloudStore: boolean): Gate[] {
  return hasCloudStore ? ['cloudBackup', 'chartRanges', 'categories'] : ['chartRanges', 'categories']
}
