import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/guides'
import { fromMessyGuide, MESSY_WORDS } from './support/messyGuide'

test.describe('a guide with messy HTML', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' })
  test.beforeEach(async ({ app, service, reader }) => {
    service.respond = fromMessyGuide
    await app.launch({ guides: service.url })
    await reader.open('Messy guide')
    await expect(reader.frame.getByText('Reviewed 1 May 2026')).toBeVisible()
  })

  test('runs nothing, fetches nothing, loses no text and fits the screen', async ({ app, page, service, reader }) => {
    const { frame } = reader
    expect((await frame.locator('main').innerText()).replace(/\s+/g, ' ').trim()).toBe(MESSY_WORDS)
    await expect(frame.locator('script, link, base, iframe, form, input, img, svg, video, [style]')).toHaveCount(0)
    await expect(frame.getByText('Inline colours')).toHaveCSS('color', 'rgb(255, 255, 255)')
    await expect(frame.getByText('Last item')).toHaveCSS('font-weight', '400')

    for (const text of ['Inline colours', 'Script link', 'Relative link', 'Absolute link']) {
      await frame.getByText(text).click()
    }
    await app.role('link', 'Open on website').click()
    expect(await app.opened()).toEqual([
      'https://example.org/words?id=1&v=2',
      'https://example.com/help',
      'https://example.org/types/messy',
    ])
    expect(await page.title()).not.toBe('ran')
    expect(service.asked).toEqual(['index', 'messy'])

    // After the taps: `evaluate` leaves listeners in the frame, and the sandbox logs an error for each that it blocks.
    expect(await reader.sidewaysOverflow()).toBe(0)
    await frame.getByText('Cell 9').scrollIntoViewIfNeeded()
    expect(await frame.getByRole('group', { name: 'Table' }).evaluate(box => box.scrollLeft)).toBeGreaterThan(0)

    await app.tab('Cost of care')
    await app.see('This guide has no “Cost of care” section')
  })

  test('On this page leads to a heading and back, with Ask about this in reach', async ({ app, reader }) => {
    const { frame } = reader
    await reader.turnTo('Treatment')
    await frame.getByText('On this page').click()
    await frame.getByRole('link', { name: 'Third part' }).click()
    await expect(frame.getByRole('heading', { name: 'Third part' })).toBeInViewport()
    await expect(app.button('Ask about this')).toBeInViewport({ ratio: 1 })

    await frame.getByRole('link', { name: 'Back to top' }).last().click()
    await expect(frame.getByText('On this page')).toBeInViewport()
    expect(await app.opened()).toEqual([])
  })

  test('those links need no help from scripts or from the preview’s frame', async ({ page, browser, reader }) => {
    await reader.turnTo('Treatment')
    const bare = await browser.newPage({ javaScriptEnabled: false })
    await bare.setContent(await page.locator('iframe').getAttribute('srcdoc'))
    await bare.getByText('On this page').click()
    await bare.getByRole('link', { name: 'Second part' }).click()
    await expect(bare.getByRole('heading', { name: 'Second part' })).toBeInViewport()
    await bare.close()
  })

  test('its pages meet WCAG 2.2 AA, light and dark', async ({ page, context, reader }) => {
    // axe needs scripts, which the frame forbids, so it is given the same HTML in a tab of its own.
    const copy = await context.newPage()
    for (const [colorScheme, section] of [
      ['dark', 'Treatment'],
      ['dark', 'Overview'],
      ['light', 'Treatment'],
      ['light', 'Overview'],
    ]) {
      await page.emulateMedia({ colorScheme })
      await reader.turnTo(section)
      await expect(reader.frame.locator('html')).toHaveCSS('color-scheme', colorScheme)
      await copy.setContent((await page.locator('iframe').getAttribute('srcdoc')).replace('<details', '<details open'))
      const axe = new AxeBuilder({ page: copy }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      expect((await axe.analyze()).violations).toEqual([])
    }
  })
})

test('search names the synonym that matched, and no result offers a way on', async ({ app }) => {
  await app.launch()
  await app.fill('Search guides', 'gullet')
  await expect(app.button(/^Esophageal cancer/)).toContainText('Also listed as gullet cancer')

  await app.fill('Search guides', 'prostrate')
  await app.see('Closest matches')
  await app.see('Prostate cancer')

  await app.fill('Search guides', 'diabetes')
  await app.see('No guide matches “diabetes”')
  await app.tap('See all guides')
  await expect(app.role('heading', 'A')).toBeVisible()
})

test('a pinned guide reopens on the section last read, and other reading leaves no trace', async ({ app, reader }) => {
  await app.launch()
  await reader.open('Colon cancer')
  await reader.turnTo('Treatment')
  expect(await app.stored('guidePins')).toEqual([])

  await app.tap('Pin to My guides')
  await app.see('Pinned to My guides')
  await reader.turnTo('Side effects')
  await expect.poll(() => app.stored('guidePins')).toEqual([{ id: 'colon', section: 'side_effects' }])
  await app.restart()
  await expect(app.role('heading', 'My guides')).toBeVisible()
  await app.tap(/^Colon cancer Continue with Side effects/)
  await expect(app.role('tab', 'Side effects')).toHaveAttribute('aria-selected', 'true')

  await app.tap('Remove from My guides')
  await app.tap('Back')
  await expect(app.role('heading', 'A')).toBeVisible()
  await expect(app.role('heading', 'My guides')).toBeHidden()
})

test('text follows the system size, can be enlarged further, and still fits', async ({ app, page, reader }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.launch({ text: 200 })
  await reader.open('Rhabdomyosarcoma')
  await expect(reader.frame.locator('main')).toHaveCSS('font-size', /^34/)

  await app.pick('Text size', 'Large')
  await expect(reader.frame.locator('main')).toHaveCSS('font-size', /^40\.8/)
  await app.restart()
  await reader.open('Rhabdomyosarcoma')
  await reader.turnTo('Living with cancer')
  await expect(reader.frame.locator('main')).toHaveCSS('font-size', /^40\.8/)
  expect(await reader.sidewaysOverflow()).toBe(0)
  await expect(app.button('Ask about this')).toBeInViewport({ ratio: 1 })
})

test('Ask about this keeps the reader’s place, and the question’s chip leads back', async ({ app, reader }) => {
  await app.launch()
  await reader.open('Breast cancer')
  const lastLine = reader.frame.getByRole('listitem').last()
  await lastLine.scrollIntoViewIfNeeded()
  await app.tap('Ask about this')
  await app.fill('Question', 'What do my receptors mean?')
  await app.tap('Save')
  await expect(app.button('Ask about this')).toBeVisible()
  await expect(lastLine).toBeInViewport()

  await app.tap('Back')
  await app.tab('Questions')
  await app.tap(/What do my receptors mean/)
  await app.tap('Breast cancer')
  await expect(reader.frame.getByText('Cancer that starts in breast tissue.')).toBeVisible()
})
