import { expect } from './test'

export const PAPERS = ['A4', 'Letter']

/** Prints the document in front, and gives a page that holds what was sent to the printer. */
export async function print(app, button = 'Print or save as PDF') {
  await app.page.evaluate(() => document.getElementById('printout')?.remove())
  await app.tap(button)
  await app.see('This copy will be outside the app')
  await app.confirm('Print')
  await expect(app.page.locator('#printout')).toBeAttached()
  const paper = await app.page.context().newPage()
  await paper.setContent(await app.page.locator('#printout').getAttribute('srcdoc'))
  await app.page.bringToFront()
  return paper
}

/** The text of each page of the PDF that Chromium makes of it. */
export async function pagesOf(paper, format) {
  const { extractText } = await import('unpdf')
  return (await extractText(new Uint8Array(await paper.pdf({ format })))).text
}

/** A4, the narrower paper, less its margins. */
const PRINTED_WIDTH = 703

/** Nothing runs off the side, which would shrink or cut the page, and it takes no more pages than it may. */
export async function expectToHold(paper, mostPages) {
  await paper.setViewportSize({ width: PRINTED_WIDTH, height: 1000 })
  expect(await paper.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTED_WIDTH)
  for (const format of PAPERS) {
    expect((await pagesOf(paper, format)).length, format).toBeLessThanOrEqual(mostPages)
  }
}
