import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { CHROMIUM } from './scripts/chromium'

const port = process.env.E2E_PORT ?? '8190'

/** With these, `npm test` would take over ten minutes on two cores. */
const SLOW = ['access', 'slips', 'reminders', 'printouts', 'guides-refresh'].map(name => `${name}.spec.ts`)

const suite = process.env.E2E_SUITE ?? 'spec'

export default defineConfig({
  testDir: 'e2e',
  ...(suite === 'slow' ? { testMatch: SLOW } : { testMatch: `*.${suite}.ts`, testIgnore: SLOW }),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  retries: process.env.CI ? 1 : 0,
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
