import { expect } from './test'

/** Prints the document in front, and gives a page that holds what was sent to the printer. */
export async function print(app) {
  await app.tap('Print or save as PDF')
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
