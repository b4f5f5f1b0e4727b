import AxeBuilder from '@axe-core/playwright'
import { layoutFaults } from './support/layout'
import { openMedication } from './support/steps'
import { expect, test } from './support/test'
import { SAMPLE_DAY, TOUR } from './support/tour'

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

const SETUPS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark', locale: 'en-US' },
  'at 320 × 568 with text at 200%': { viewport: { width: 320, height: 568 }, locale: 'en-US' },
  'in Spanish at 320 × 568': { viewport: { width: 320, height: 568 }, locale: 'es-US' },
}

async function violations(page) {
  // A guide's own page runs no scripts, so axe cannot enter its frame. The guide tests check that page apart.
  const results = await new AxeBuilder({ page })
    .options({ iframes: false })
    .withTags(WCAG_22_AA)
    .setLegacyMode()
    .analyze()
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
}

for (const [name, setup] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use(setup)

    for (const [leg, walk] of Object.entries(TOUR)) {
      test(leg, async ({ app, page }) => {
        test.slow()
        app.inSpanish = setup.locale === 'es-US'
        await app.launch({ sample: 'treatment', at: SAMPLE_DAY, text: setup.viewport && !app.inSpanish ? 200 : 100 })
        await walk(app, async stop => {
          await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 })))
          await expect
            .configure({ soft: true })
            .poll(() => page.evaluate(layoutFaults), { message: stop, timeout: 6000 })
            .toEqual([])
          expect.soft(setup.viewport ? [] : await violations(page), stop).toEqual([])
        })
      })
    }
  })
}

test('on a small screen with large text and the keyboard up, notes are readable and Save can be reached', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.launch({ sample: 'treatment', at: SAMPLE_DAY, text: 200 })
  await app.tab('Medications')
  await expect(app.card('dose').first()).toContainText(/Taken 08:\d\d/)
  await openMedication(app, 'Capecitabine')
  await app.tap('Edit')

  await page.setViewportSize({ width: 320, height: 568 - 253 })
  await app.field('Notes').click()
  await app.fill('Notes', 'With food')

  await expect(app.field('Notes')).toHaveCSS('font-size', '32px')
  await expect(app.field('Notes')).toBeInViewport({ ratio: 0.5 })
  await app.tap('Save')
  await expect(page.getByRole('status')).toContainText('Medication saved')
})

for (const [reducedMotion, slides] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, a label ${slides ? 'slides' : 'moves at once'}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion })
    await app.launch({ at: SAMPLE_DAY })
    await app.tab('Doctors')
    await app.tap('Add doctor')
    const top = async () => (await app.text('Specialty').boundingBox()).y
    const resting = await top()

    await page.clock.pauseAt(Date.parse(SAMPLE_DAY) + 600_000)
    await app.field('Specialty').focus()
    await page.clock.runFor(64)
    const early = await top()
    await page.clock.runFor(1000)

    expect([(await top()) < resting, (await top()) < early]).toEqual([true, slides])
  })
}
