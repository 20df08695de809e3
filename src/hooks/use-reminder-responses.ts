import type { Href } from 'expo-router'
import type { ReminderKind } from '@/domain/reminders/reminder-plan'
import type { NotificationResponse } from '@/services/notifier/notifier'
import { router, usePathname, useSegments } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { resolveEntryTime } from '@/domain/entries/entry-time'
import { createEntryFromOption } from '@/domain/logging/create-entry'
import { describeOption } from '@/domain/logging/describe-option'
import { getFirstDrinkOption } from '@/domain/logging/log-options'
import { parseReminderKind } from '@/domain/reminders/reminder-plan'
import { SAVE_ERROR_MESSAGE, showErrorToast, showUndoToast } from './toast'
import { useFormatter, useServices, useStores } from './use-app-context'

const SHEET_HREFS = {
  water: { pathname: '/drink' },
  weight: { pathname: '/weight' },
  breakfast: { pathname: '/food', params: { meal: 'breakfast' } },
  lunch: { pathname: '/food', params: { meal: 'lunch' } },
  dinner: { pathname: '/food', params: { meal: 'dinner' } },
} as const satisfies Partial<Record<ReminderKind, Href>>

/** Acts on each tap on a reminder or on its log button exactly once, including the one that launched the app. */
export function useReminderResponses(): void {
  const { notifier, createId } = useServices()
  const { reminders, entries, beverageCategories, clock } = useStores()
  const formatter = useFormatter()
  const pathname = usePathname()
  const segments: string[] = useSegments()
  const deferToast = useDeferredToast(segments.includes('(sheets)'))

  /** A sheet with unsaved input asks before dismissTo closes it, and stays open when the user declines. */
  function openTab(href: '/' | '/measure'): void {
    if (segments.includes('(tabs)'))
      router.navigate(href)
    else
      router.dismissTo(href)
  }

  function openTarget(kind: ReminderKind): void {
    if (kind === 'heartRate')
      openTab('/measure')
    else if (SHEET_HREFS[kind].pathname !== pathname)
      router.push(SHEET_HREFS[kind])
  }

  /** Unlike useQuickLog, it stores the drink now and can show the toast later. */
  function logFirstDrink(): void {
    const option = getFirstDrinkOption(beverageCategories.getState().categories)
    const entryTime = resolveEntryTime({ localDate: null, time: null }, clock.getState().readNow())
    const inverse = entries.getState().applyChange({ added: [createEntryFromOption(option, createId(), entryTime)] })
    deferToast(() => showUndoToast(`${describeOption(option, formatter)} added`, () => entries.getState().applyChange(inverse)))
    openTab('/')
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const kind = parseReminderKind(response.id)
    try {
      if (kind === null || !reminders.getState().claimResponse(response))
        return
      if (response.action === 'log')
        logFirstDrink()
      else
        openTarget(kind)
      // Android keeps a notification after a button press. After a rejection the user can still swipe it away.
      notifier.dismiss(response.id).catch(() => {})
    }
    catch {
      deferToast(() => showErrorToast(SAVE_ERROR_MESSAGE))
    }
  })

  useEffect(() => notifier.subscribeToResponses(response => handleResponse(response)), [notifier])
}

/** Returns the function that runs its callback as soon as no sheet is open, because a sheet covers the toast on iOS. */
function useDeferredToast(isSheetOpen: boolean): (show: () => void) => void {
  const [pendingToast, setPendingToast] = useState<{ show: () => void } | null>(null)
  const shownToast = useRef(pendingToast)

  useEffect(() => {
    if (isSheetOpen || pendingToast === shownToast.current)
      return
    shownToast.current = pendingToast
    pendingToast?.show()
  }, [isSheetOpen, pendingToast])

  return show => setPendingToast({ show })
}
