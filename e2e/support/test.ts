import { test as base, expect } from '@playwright/test'
import { App } from './app'
import { withOfferAnswered } from './reminders'

/** Every browser test fails on a console error, or on a request to any host but the preview and the guide service. */
export const test = base.extend({
  /** Unless this is set, the one-time offer of notifications has already been declined. */
  offersNotifications: [false, { option: true }],
  app: [
    async ({ page, baseURL, offersNotifications }, run) => {
      const app = await App.watch(page, baseURL)
      if (!offersNotifications) {
        await withOfferAnswered(app)
      }
      await run(app)
      expect(app.faults).toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
