import type { Href } from 'expo-router'
import type { ReminderKind } from '@/domain/reminders/reminder-plan'
import type { NotificationResponse } from '@/services/notifier/notifier'
import { router, usePathname, useSegments } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { getFirstDrinkOption } from '@/domain/logging/log-options'
import { parseReminderKind } from '@/domain/reminders/reminder-plan'
import { SAVE_ERROR_MESSAGE } from './toast'
import { useServices, useStores } from './use-app-context'
import { useDeferredToast } from './use-deferred-toast'
import { useQuickLog } from './use-quick-log'

const SHEET_HREFS = {
  water: { pathname: '/drink' },
  weight: { pathname: '/weight' },
  breakfast: { pathname: '/food', params: { meal: 'breakfast' } },
  lunch: { pathname: '/food', params: { meal: 'lunch' } },
  dinner: { pathname: '/food', params: { meal: 'dinner' } },
} as const satisfies Partial<Record<ReminderKind, Href>>

/** Acts on each tap on a reminder or on its log button exactly once, including the one that launched the app. */
export function useReminderResponses(): void {
  const { notifier } = useServices()
  const { reminders, beverageCategories } = useStores()
  const pathname = usePathname()
  const segments: string[] = useSegments()
  const deferToast = useDeferredToast(segments.includes('(sheets)'))
  const logOption = useQuickLog(deferToast)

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

  function logFirstDrink(): void {
    logOption(getFirstDrinkOption(beverageCategories.getState().categories), null)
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
      deferToast({ message: SAVE_ERROR_MESSAGE, isError: true })
    }
  })

  useEffect(() => notifier.subscribeToResponses(response => handleResponse(response)), [notifier])
}
