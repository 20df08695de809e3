import type { Page } from '@playwright/test'
import type { FakeServices } from '../../dev/create-fake-services'
import { getButton, getText, resumeAt } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

type FakesWindow = typeof window & { fakes: FakeServices }

const MEMBER = { historyDayCount: 90, membership: 'active' }
const MEMBER_WITH_OTHER_BACKUP = { ...MEMBER, historyDayCount: 3, cloudBackupDayCount: 60 }

async function backUp(page: Page) {
  await getButton(page, 'Back up now').click()
}

/** Gives the phone a local backup whose entries it lacks. */
async function resumeWithLostData(page: Page) {
  await page.evaluate(() => {
    const { cloudStore, localFileStore } = (window as FakesWindow).fakes
    cloudStore?.files.forEach((text, name) => localFileStore.files.set(name, text))
  })
  await resumeAt(page, '2027-01-12T14:00:00Z')
}

async function enableAutoBackupAndOpenToday(page: Page) {
  await getButton(page, 'Back up now').waitFor()
  await page.getByRole('switch', { name: 'Back up automatically' }).click()
  await page.getByRole('link', { name: /back/i }).click()
}

async function restoreLatestBackup(page: Page) {
  await getButton(page, 'Restore').click()
  await getButton(page, /Latest backup/).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click()
}

captureScreenState('backup-members-only', { path: '/backup', options: { historyDayCount: 90 } })
captureScreenState('backup-never', { path: '/backup', options: MEMBER })
captureScreenState('backup-done', { path: '/backup', options: MEMBER, prepare: backUp })
captureScreenState('backup-signed-out', { path: '/backup', options: { ...MEMBER, cloudState: 'signedOut' } })
captureScreenState('backup-paused', { path: '/backup', options: MEMBER_WITH_OTHER_BACKUP, prepare: backUp })
captureScreenState('backup-newer-schema', { path: '/backup', options: { ...MEMBER_WITH_OTHER_BACKUP, cloudBackupFault: 'newerSchema' }, prepare: backUp })
captureScreenState('backup-android', { path: '/backup', options: { historyDayCount: 90, operatingSystem: 'android' } })

for (const cloudState of ['slow', 'waiting', 'offline', 'full', 'notDownloaded', 'failed'])
  captureScreenState(`backup-${cloudState}`, { path: '/backup', options: { ...MEMBER, cloudState }, prepare: backUp })

captureScreenState('backup-import-error', {
  path: '/backup',
  options: MEMBER_WITH_OTHER_BACKUP,
  async prepare(page) {
    await page.evaluate(() => {
      const { cloudStore, fileTransfer } = (window as FakesWindow).fakes
      fileTransfer.setPickedText(cloudStore!.files.get('brimwell-backup.json')!.replace(/"volumeMl":\d+/, '"volumeMl":9000'))
    })
    await getButton(page, 'Import backup file').click()
  },
})

captureScreenState('backup-damaged-day', {
  path: '/backup',
  options: MEMBER,
  async prepare(page) {
    await page.waitForFunction(() => (window as FakesWindow).fakes.localFileStore.files.size > 0)
    await page.evaluate(() => (window as FakesWindow).fakes.openKeyValueStore('data-a').set('day/2027-01-03', '{"drinkEnt'))
    await resumeAt(page, '2027-01-12T14:00:00Z')
  },
})

captureScreenState('backup-auto-offer', { path: '/backup', options: MEMBER_WITH_OTHER_BACKUP, prepare: restoreLatestBackup })

captureScreenState('backup-restored', {
  path: '/backup',
  options: MEMBER_WITH_OTHER_BACKUP,
  async prepare(page) {
    await restoreLatestBackup(page)
    await getButton(page, 'Turn on').click()
  },
})

captureScreenState('restore-list', {
  path: '/backup',
  options: { historyDayCount: 3, cloudBackupDayCount: 60 },
  async prepare(page) {
    await restoreLatestBackup(page)
    await getButton(page, /^Undo restore/).waitFor()
    await getButton(page, 'Restore').click()
  },
})

captureScreenState('restore-confirm', { path: '/restore', options: MEMBER_WITH_OTHER_BACKUP, prepare: page => getButton(page, /Latest backup/).click() })
captureScreenState('restore-loading', { path: '/restore', options: { ...MEMBER, cloudState: 'slow' } })
captureScreenState('restore-signed-out', { path: '/restore', options: { ...MEMBER, cloudState: 'signedOut' } })
captureScreenState('restore-damaged', { path: '/restore', options: { ...MEMBER_WITH_OTHER_BACKUP, cloudBackupFault: 'truncated' } })
captureScreenState('restore-first-launch', { path: '/welcome/restore', options: { cloudBackupDayCount: 60 } })
captureScreenState('restore-first-launch-empty', { path: '/welcome/restore' })

captureScreenState('backup-banner-paused', { path: '/backup', options: MEMBER_WITH_OTHER_BACKUP, prepare: enableAutoBackupAndOpenToday })
captureScreenState('backup-banner-lost-data', { path: '/', options: { historyDayCount: 0, cloudBackupDayCount: 60 }, prepare: resumeWithLostData })
captureScreenState('backup-banner-recovery', { path: '/welcome', options: { cloudBackupDayCount: 60 }, prepare: resumeWithLostData })

captureScreenState('backup-banner-failing', {
  path: '/backup',
  options: { ...MEMBER, cloudState: 'offline' },
  async prepare(page) {
    await enableAutoBackupAndOpenToday(page)
    await resumeAt(page, '2027-01-14T20:10:00Z')
    await getText(page, 'No backup since Jan 11').waitFor()
  },
})
