import type { Page } from '@playwright/test'
import type { PreviewOptions } from './preview'
import { expect, test } from '@playwright/test'
import { openPreview } from './preview'

const VIEWPORTS = [{ width: 390, height: 844 }, { width: 320, height: 568 }]
const ANIMATION_TIMEOUT_MS = 700

interface ScreenState {
  path: string
  options?: PreviewOptions
  /** Brings the opened screen into the state to capture. */
  prepare?: (page: Page) => Promise<unknown>
}

/** Declares a test that writes screenshots/<name>.<width>.<scheme>.png for both sizes and both color schemes. */
export function captureScreenState(name: string, { path, options, prepare }: ScreenState) {
  test(name, async ({ page }) => {
    const pageErrors: string[] = []
    page.on('pageerror', error => pageErrors.push(error.message))
    await openPreview(page, path, options)
    await prepare?.(page)

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport)
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
        await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` })
      }
    }
    expect(pageErrors).toEqual([])
  })
}
