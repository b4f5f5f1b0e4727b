import { test } from './support/test'
import { SAMPLE_DAY, TOUR } from './support/tour'

const SHOTS = {
  light: { guides: 'guide', today: 'today', questions: 'questions' },
  dark: { symptoms: 'chart' },
}

for (const [colorScheme, stops] of Object.entries(SHOTS)) {
  for (const [leg, wanted] of Object.entries(stops)) {
    test(wanted, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme })
      await app.launch({ sample: 'treatment', at: SAMPLE_DAY })
      await TOUR[leg](app, async stop => {
        if (stop === wanted) {
          await page.waitForTimeout(500)
          await page.screenshot({ path: `docs/screenshots/${stop}.png` })
        }
      })
    })
  }
}
