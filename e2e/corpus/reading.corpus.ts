import { fromFolder } from '../../dev/guides/guideServer'
import { readableHtml } from '../../src/entities/guide/html/readableHtml'
import { expect, SECTION_NAMES, test } from '../support/guides'
import { FOLDER, INDEX, readReply } from './corpus'

const GUIDES = INDEX.map(listing => ({ ...listing, ...readReply(listing.id) }))
const sizeOf = guide => JSON.stringify(guide.sections).length

test.use({ viewport: { width: 320, height: 568 } })

test('every guide downloads, and the largest reads offline after a restart', async ({ app, service, reader }) => {
  service.respond = fromFolder(FOLDER)
  await app.launch({ guides: service.url })
  await reader.untilSaved(INDEX.length)

  await app.open({ guides: service.url, offline: 1 })
  await app.see(`${INDEX.length} cancer types`)
  const largest = GUIDES.reduce((most, guide) => (sizeOf(guide) > sizeOf(most) ? guide : most))
  await reader.open(largest.title)
  for (const [index, name] of SECTION_NAMES.entries()) {
    await reader.turnTo(name)
    await expect(reader.frame.locator('main p')).toHaveCount(largest.sections[index].html.match(/<p\b/g).length)
    expect(await reader.sidewaysOverflow()).toBe(0)
  }
  expect(service.asked).toHaveLength(INDEX.length + 1)
})

test('no section loses a word or a link when it is made readable', async ({ page }) => {
  const sections = GUIDES.flatMap(({ id, webUrl, sections }) =>
    sections.map(({ key, html }) => ({ name: `${id}/${key}`, before: html, after: readableHtml(html, webUrl) })),
  )
  const changed = await page.evaluate(all => {
    const contentOf = html => {
      const { body } = new DOMParser().parseFromString(html, 'text/html')
      body.querySelectorAll('nav, .way-back, .picture').forEach(added => added.remove())
      const links = [...body.querySelectorAll('a[href^=http]')].map(link => link.href)
      return body.textContent.replace(/\s+/g, ' ').trim() + links.join()
    }
    return all.filter(({ before, after }) => contentOf(before) !== contentOf(after)).map(({ name }) => name)
  }, sections)
  expect(changed).toEqual([])
})
