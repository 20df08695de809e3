import type { ToastContent, ToastPresenter } from './toast'
import { useEffect, useRef, useState } from 'react'
import { showToast } from './toast'

/** Returns the function that shows a toast as soon as no sheet is open, because a sheet covers the toast on iOS. */
export function useDeferredToast(isSheetOpen: boolean): ToastPresenter {
  const [pendingToast, setPendingToast] = useState<ToastContent | null>(null)
  const shownToast = useRef(pendingToast)

  useEffect(() => {
    if (isSheetOpen || pendingToast === null || pendingToast === shownToast.current)
      return
    shownToast.current = pendingToast
    showToast(pendingToast)
  }, [isSheetOpen, pendingToast])

  return setPendingToast
}
