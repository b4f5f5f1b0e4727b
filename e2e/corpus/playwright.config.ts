import { defineConfig } from '@playwright/test'
import base from '../../playwright.config'

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.corpus.ts',
  webServer: { ...base.webServer, cwd: '../..' },
})
