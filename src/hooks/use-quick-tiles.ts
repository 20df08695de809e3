import type { LogOption } from '@/domain/logging/log-options'
import type { Clock } from '@/services/clock/clock'
import type { Stores } from '@/stores/create-stores'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { listDrinkOptions, listFoodOptions } from '@/domain/logging/log-options'
import { findUsualFood, getMealAt } from '@/domain/logging/meals'
import { listQuickTiles } from '@/domain/logging/quick-tiles'
import { createTimestamp, getWallClock } from '@/domain/time/timestamp'
import { useServices, useStores } from './use-app-context'
import { useBeverageCategories, useFoodCategories } from './use-categories'

function findUsualFoodId({ entries, foodCategories }: Stores, clock: Clock): string | null {
  const { localDate, time } = getWallClock(createTimestamp(clock.getEpochMs(), clock.getTimeZone()))
  const options = listFoodOptions(foodCategories.getState().categories)
  return findUsualFood(options, entries.getState().history, getMealAt(time), localDate)?.categoryId ?? null
}

/** The usual food is chosen when the screen appears or the app resumes, so that no tap or clock tick moves a tile. */
export function useQuickTiles(): LogOption[] {
  const stores = useStores()
  const { clock, system } = useServices()
  const [usualFoodId, setUsualFoodId] = useState(() => findUsualFoodId(stores, clock))

  useFocusEffect(useCallback(() => {
    setUsualFoodId(findUsualFoodId(stores, clock))
    return system.subscribeToAppState((appState) => {
      if (appState === 'active')
        setUsualFoodId(findUsualFoodId(stores, clock))
    })
  }, [stores, clock, system]))

  return listQuickTiles(listDrinkOptions(useBeverageCategories()), listFoodOptions(useFoodCategories()), usualFoodId)
}
