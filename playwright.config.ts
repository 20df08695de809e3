import { existsSync } from 'node:fs'
import path from 'node:path'
import process from 'node:process'
import { defineConfig } from '@playwright/test'

const port = Number(process.env.PREVIEW_PORT ?? 4173)

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name => directories.map(directory => path.join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  return executablePath
}

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${port}`,
  },
})
