import type { Page } from '@playwright/test'
import { expect, test } from '@playwright/test'
import { getButton, getText, openPreview } from '../support/preview'

async function confirmDialog(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label }).click()
}

async function importFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Import backup file').click()
  await (await fileChooser).setFiles(path)
  await confirmDialog(page, 'Restore')
}

test('shows a finished backup', async ({ page }) => {
  await openPreview(page, '/backup', { historyDayCount: 0, membership: 'active' })

  await getButton(page, 'Back up now').click()

  await expect(getText(page, /^Today at 3:10\sPM · 0 entries$/)).toBeVisible()
})

test('restores an exported file on a fresh install, and keeps it after a reload', async ({ page }) => {
  await openPreview(page, '/backup', { historyDayCount: 3 })
  const download = page.waitForEvent('download')
  await getButton(page, 'Export backup file').click()
  const path = await (await download).path()

  await openPreview(page, '/welcome/restore')
  await importFile(page, path)
  await expect(getText(page, 'Backup restored')).toBeVisible()

  await openPreview(page, '/')
  await expect(getText(page, '5 drinks · 475 kcal')).toBeVisible()
})

test('offers to undo an import, and withdraws the offer once it is undone', async ({ page }) => {
  await openPreview(page, '/backup', { historyDayCount: 3 })
  await importFile(page, 'tests/fixtures/backup-v1.json')

  await getButton(page, /^Undo restore, /).click()
  await confirmDialog(page, 'Undo restore')

  await expect(getText(page, 'Restore undone')).toBeVisible()
  await expect(getButton(page, /^Undo restore, /)).toBeHidden()
})
