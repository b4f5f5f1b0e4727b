import { defineConfig } from '@playwright/test'
import { CHROMIUM } from './scripts/chromium'

const port = process.env.E2E_PORT ?? '8190'

export default defineConfig({
  testDir: 'e2e',
  testMatch: `*.${process.env.E2E_SUITE ?? 'spec'}.ts`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    launchOptions: CHROMIUM,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
})
