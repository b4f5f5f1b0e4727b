import { test as base, expect } from '@playwright/test'
import { App } from './app'

/** Every browser test fails on a console error, or on a request to any host but the preview and the guide service. */
export const test = base.extend({
  app: [
    async ({ page, baseURL }, run) => {
      const app = await App.watch(page, baseURL)
      await run(app)
      expect(app.faults).toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
