import { sendJson } from '../dev/guides/guideServer'
import { expect, fromGuides, test } from './support/guides'

const guide = title => ({ title, overview: `<p>About ${title}.</p>` })
const FIRST_DAY = '2027-03-01T09:00:00Z'

test.beforeEach(({ app }) => {
  app.expectedErrors.push(/Failed to load resource.* (410|429)/)
})

test('a dropped guide is marked as withdrawn, and a renamed one is listed once and keeps its pin', async ({
  app,
  service,
  reader,
}) => {
  service.respond = fromGuides({ bone: guide('Bone cancer'), colon: guide('Colon cancer') })
  await app.launch({ guides: service.url, at: FIRST_DAY })
  await reader.untilSaved(2)
  await reader.open('Colon cancer')
  await app.tap('Pin to My guides')
  await app.see('Pinned to My guides')

  const current = fromGuides({ bowel: { title: 'Colon cancer', overview: '<p>The new text.</p>' } })
  service.respond = (name, response) =>
    ['bone', 'colon'].includes(name) ? response.writeHead(410).end() : current(name, response)
  await app.open({ guides: service.url, at: '2028-04-04T09:00:00Z' })
  await expect(app.card('guide')).toHaveText([/^Bone cancerWithdrawn/, /^Colon cancer(?!Withdrawn)/])

  await app.tap(/^Colon cancer Continue/)
  await expect(reader.frame.getByText('The new text.')).toBeVisible()
  await app.tap('Remove from My guides')
  await expect.poll(() => app.stored('guidePins')).toEqual([])
  await app.tap('Back')
  await reader.open('Bone cancer')
  await expect(reader.frame.getByRole('note')).toContainText('The publisher has withdrawn this guide')
  await expect(reader.frame.getByText('About Bone cancer.')).toBeVisible()
})

test('a service that asks for a pause gets it, whatever the user taps', async ({ app, service }) => {
  service.respond = (_, response) => response.writeHead(429, { 'Retry-After': '7200' }).end()
  await app.launch({ guides: service.url, at: FIRST_DAY })
  await app.see(/asked Fernway to wait until .*12:00/)
  await app.tap('Retry')
  await app.setClock('2027-03-01T10:55:00Z')
  await app.restart()
  await app.see(/asked Fernway to wait/)
  expect(service.asked).toEqual(['index'])

  service.respond = fromGuides({ bone: guide('Bone cancer') })
  await app.setClock('2027-03-01T11:05:00Z')
  await app.see('1 cancer type')
})

test('a guide over the limit says so, offers the website, and is not fetched again', async ({
  app,
  service,
  reader,
}) => {
  service.respond = fromGuides({
    bone: { title: 'Bone cancer', overview: 'word '.repeat(140_000) },
    colon: { title: 'Colon cancer', overview: 'word '.repeat(2_000_000) },
  })
  await app.launch({ guides: service.url })
  await expect(app.card('guide', 'Too large to save')).toHaveCount(2)
  await app.restart()
  await reader.open('Bone cancer')
  await app.see('This guide is too large to save on the phone')
  await app.role('link', 'Open on website').click()
  expect([await app.opened(), service.asked.sort()]).toEqual([['https://example.org/bone'], ['bone', 'colon', 'index']])
})

test('a 20,000-entry index is refused at a stated limit, and does not read as a success', async ({ app, service }) => {
  const entries = Array.from({ length: 20_000 }, (_, number) => ({ id: `n${number}`, title: `Type ${number}` }))
  const tooLong = (_, response) => sendJson(response, JSON.stringify(entries))
  service.respond = tooLong
  await app.launch({ guides: service.url, at: FIRST_DAY })
  await app.see('at most 1000 guides')

  service.respond = fromGuides({ bone: guide('Bone cancer') })
  await app.tap('Retry')
  await app.tap('Settings')
  await app.see('Last updated: Today at 10:00')
  service.respond = tooLong
  await app.setClock('2027-03-01T12:00:00Z')
  await app.tap('Refresh guides')
  await app.see(/Last updated: Today at 10:00\s+The latest check did not finish\s+.*at most 1000 guides/)
  await expect(app.page.getByRole('alert')).toHaveCount(0)
  expect(await app.stored('guideIndex')).toHaveLength(1)
})
