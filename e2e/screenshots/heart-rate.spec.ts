import type { PreviewOptions } from '../support/preview'
import { getButton, getText } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

function captureAfterStart(name: string, expectedText: string, options: PreviewOptions) {
  captureScreenState(name, {
    path: '/measure',
    options: { historyDayCount: 0, ...options },
    async prepare(page) {
      await getButton(page, 'Start').click()
      await getText(page, expectedText).waitFor()
    },
  })
}

captureScreenState('measure-ready', { path: '/measure', options: { historyDayCount: 30 } })
captureScreenState('measure-first-use', { path: '/measure', options: { historyDayCount: 0 } })
captureScreenState('measure-denied', { path: '/measure', options: { historyDayCount: 30, cameraAccess: 'denied' } })
captureScreenState('measure-unsupported', { path: '/measure', options: { historyDayCount: 0, cameraAccess: 'unsupported' } })
captureAfterStart('measure-permission', 'Allow camera access', { cameraPermissionAnswer: 'none' })
captureAfterStart('measure-waiting', 'Cover lens and flash fully', { cameraScene: 'noFinger' })
captureAfterStart('measure-running', 'Good signal. Hold still.', { cameraSkipS: 9 })
captureAfterStart('measure-paused', 'Paused until your fingertip is back.', { cameraSkipS: 8, cameraFingerLiftS: 8 })
captureAfterStart('measure-no-finger', 'No finger detected', { cameraScene: 'noFinger', cameraSkipS: 11 })
captureAfterStart('measure-unclear', 'Reading unclear, try again', { cameraScene: 'noise', cameraSkipS: 21 })
captureAfterStart('measure-error', 'The camera stopped', { cameraScene: 'error' })
captureAfterStart('measure-result', 'Good quality', { cameraSkipS: 21 })
captureAfterStart('measure-result-fair', 'Fair quality', { cameraScene: 'unevenPulse', cameraSkipS: 21 })
captureScreenState('reading-edit', { path: '/measure', options: { historyDayCount: 30 }, prepare: page => getButton(page, /^\d+ bpm/).first().click() })
captureScreenState('reading-missing', { path: '/reading', options: { historyDayCount: 0 } })
