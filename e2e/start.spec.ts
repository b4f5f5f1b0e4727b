import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/guides'
import { layoutFaults } from './support/layout'

test('Start here leads a new user through four steps, shows each as done, and then goes', async ({
  app,
  page,
  reader,
}) => {
  await app.launch({ at: '2027-03-10T09:00:00Z' })
  await expect(app.card('start-here')).toContainText('0 of 4 done')
  await expect(page.getByTestId('guide').nth(3)).toBeInViewport({ ratio: 1 })

  await app.tap('Your diagnosis')
  await app.fill('Diagnosis', 'Stage 3 colon cancer')
  await app.role('checkbox', 'Colon cancer').click()
  await app.tap('Save')
  await expect(app.button(/^Colon cancer From your care plan/)).toBeVisible()
  await app.tap('Read your guide, done')
  await expect(reader.frame.getByText('Most colon cancers')).toBeVisible()
  await app.tap('Back')

  await app.tap('Your team’s numbers')
  await page.getByRole('textbox').filter({ visible: true }).first().fill('020 7946 0110')
  await app.tap('Save')
  await expect(app.button('Your team’s numbers, done')).toBeVisible()

  await app.tap('First appointment')
  await app.pickDate('Date', '2027-03-17')
  await app.tap('Save')
  await expect(app.card('start-here')).toContainText('3 of 4 done')

  await app.tap('Questions to ask')
  await app.tap(/\?$/)
  await app.see('On your list')
  await app.tap('Back')
  await expect(app.field('Search guides')).toBeVisible()
  await expect(app.card('start-here')).toHaveCount(0)
})

test('it is there before any guide is, stays dismissed, and a slip can be undone', async ({ app }) => {
  await app.launch({ offline: 1 })
  await app.see('Guides need a connection the first time')
  await app.tap('Dismiss Start here')
  await app.tap('Undo')
  await app.tap('Dismiss Start here')
  await expect(app.card('start-here')).toHaveCount(0)

  await app.open()
  await app.see('130 cancer types')
  await expect(app.card('start-here')).toHaveCount(0)
})

for (const [locale, colorScheme, accept] of [
  ['en-US', 'light', 'I understand'],
  ['es-MX', 'dark', 'Entiendo'],
]) {
  test.describe(locale, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 568 } })

    test('it fits a small screen, also with large text, and meets WCAG', async ({ app, page }) => {
      await app.open()
      await app.tap(accept)
      await expect(app.card('start-here')).toBeVisible()
      const axe = new AxeBuilder({ page })
        .include('[data-testid=start-here]')
        .withTags(['wcag2a', 'wcag2aa', 'wcag22aa'])
      expect((await axe.analyze()).violations).toEqual([])
      await expect.poll(() => page.evaluate(layoutFaults)).toEqual([])

      await app.open({ text: 200 })
      await expect(app.card('start-here')).toBeVisible()
      await expect.poll(() => page.evaluate(layoutFaults)).toEqual([])
    })
  })
}
