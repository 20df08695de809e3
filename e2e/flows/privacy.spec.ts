import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview, openTab } from '../support/preview'

test('using every feature requests nothing but the app\'s own files', async ({ page, baseURL }) => {
  const otherRequests: string[] = []
  page.on('websocket', webSocket => otherRequests.push(webSocket.url()))
  await page.route('**', (route) => {
    const request = route.request()
    const url = new URL(request.url())
    const isOwnFile = url.origin === baseURL && request.method() === 'GET' && (request.isNavigationRequest() || /\.(?:js|css|wasm|ttf|png|ico)$/.test(url.pathname))
    if (isOwnFile)
      return route.continue()
    otherRequests.push(`${request.method()} ${request.url()}`)
    return route.abort()
  })
  await openPreview(page, '/', { historyDayCount: 30, cameraSkipS: 21 })

  await getButton(page, 'Log Tea, 250 ml').click()
  await getButton(page, 'Add food').click()
  await getButton(page, 'Save').click()
  await getButton(page, 'Add weight').click()
  await getButton(page, 'Close').click()
  await getButton(page, 'How did today go?').click()
  await getField(page, 'Message').fill('A private thought')
  await getButton(page, 'Save').click()
  await openTab(page, 'Charts')
  await getButton(page, '30 days').click()
  await openTab(page, 'Measure')
  await getButton(page, 'Start').click()
  await getButton(page, 'Save').click()
  await openTab(page, 'Calendar')
  await getButton(page, 'Previous month').click()
  await openTab(page, 'Me')
  await getButton(page, /^Reminders/).click()
  await page.getByRole('switch', { name: 'Water' }).click()
  await getButton(page, 'Save').click()
  await getButton(page, /^Membership/).click()
  await getButton(page, /^Subscribe/).click()
  await getButton(page, 'Turn on automatic backup').click()
  await getButton(page, /^Backup/).click()
  await getText(page, 'Backed up to iCloud').waitFor()

  expect(otherRequests).toEqual([])
})
