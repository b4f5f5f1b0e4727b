import { fromSamples, sendJson } from '../dev/guides/guideServer'
import { SAMPLE_INDEX } from '../dev/guides/sampleGuides'
import { expect, test } from './support/guides'

const INDEX = SAMPLE_INDEX.slice(0, 12)
const LAST = INDEX.at(-1)
const NO_GUIDES = 'Guides need a connection the first time'

const withIndex = respond => (name, response) =>
  name === 'index' ? sendJson(response, JSON.stringify(INDEX)) : respond(name, response)

const FAULTS = {
  404: (_, response) => response.writeHead(404).end(),
  500: (_, response) => response.writeHead(500).end('{}'),
  'HTML in place of JSON': (_, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>'),
  'an empty list': (_, response) => sendJson(response, '[]'),
}

test.beforeEach(({ app, service }) => {
  app.expectedErrors.push(/Failed to load resource.* (404|500)/)
  service.respond = withIndex(fromSamples)
})

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`${name} leaves a good cache whole, and shows no error`, async ({ app, page, service, reader }) => {
    await app.launch({ guides: service.url, at: '2027-03-01T09:00:00Z' })
    await reader.untilSaved(12)
    const before = { index: await app.stored('guideIndex'), guides: await app.stored('guides') }

    service.respond = fault
    await Promise.all([page.waitForEvent('requestfinished'), app.setClock('2027-05-01T09:00:00Z')])
    await app.restart()
    await app.see('12 cancer types')
    expect(await app.stored('guideIndex')).toEqual(before.index)

    service.respond = withIndex(fault)
    await Promise.all([page.waitForResponse(`**/guides/${LAST.id}`), app.restart()])
    await app.see('12 cancer types')
    await expect(page.getByRole('alert')).toHaveCount(0)
    await reader.open(LAST.title)
    await reader.turnTo('Living with cancer')
    expect(await app.stored('guides')).toEqual(before.guides)
  })
}

test('a reply that never ends is given up after 15 seconds, and the cache is kept', async ({
  app,
  page,
  service,
  reader,
}) => {
  await page.clock.install({ time: '2027-03-01T09:00:00Z' })
  await app.launch({ guides: service.url })
  await reader.untilSaved(12)
  const before = await app.stored('guides')

  let reply
  service.respond = (_, response) =>
    (reply = response).writeHead(200, { 'Content-Type': 'application/json' }).write('[')
  await page.clock.pauseAt('2027-03-01T10:00:00Z')
  await Promise.all([page.waitForResponse('**/guides/index'), app.setClock('2027-03-03T09:00:00Z')])
  await page.clock.runFor(14_900)
  await app.see('12 cancer types')
  expect(reply.closed).toBe(false)
  await page.clock.runFor(100)
  await expect.poll(() => reply.closed).toBe(true)
  await app.see('12 cancer types')
  expect(await app.stored('guides')).toEqual(before)
})

test('the list comes first, an opened guide jumps the queue, and a restart resumes', async ({
  app,
  service,
  reader,
}) => {
  const held = new Map()
  service.respond = withIndex((id, response) => held.set(id, () => fromSamples(id, response)))
  await app.launch({ guides: service.url })
  await expect(app.role('progressbar', 'Saving for offline reading: 0 of 12')).toBeVisible()
  await reader.open(LAST.title)
  await app.see('Downloading this guide')

  held.get(INDEX[0].id)()
  await expect.poll(() => [...held.keys()].slice(6)).toEqual([LAST.id])
  held.get(LAST.id)()
  await expect(reader.frame.getByText('Sample text.')).toBeVisible()

  await app.page.goto('about:blank')
  Object.assign(service, { asked: [], respond: withIndex(fromSamples) })
  await app.open({ guides: service.url })
  await app.see('12 cancer types')
  await reader.untilSaved(12)
  expect(service.asked.sort()).toEqual(
    INDEX.slice(1, -1)
      .map(({ id }) => id)
      .sort(),
  )
  await expect(app.page.getByRole('progressbar')).toHaveCount(0)
})

test('a guide that failed to download says so and can be retried', async ({ app, service, reader }) => {
  service.respond = withIndex((id, response) => (id === LAST.id ? FAULTS[500] : fromSamples)(id, response))
  await app.launch({ guides: service.url })
  await app.see('11 of 12 saved for offline reading')
  await app.fill('Search guides', 'diabetes')
  await app.see('No guide matches')
  await app.see('11 of 12 saved for offline reading')
  await reader.open(LAST.title)
  await app.see('This guide has not downloaded yet')

  service.respond = fromSamples
  await app.tap('Retry')
  await expect(reader.frame.getByText('Sample text.')).toBeVisible()
})

test('a first launch without guides says why, and Retry gets them', async ({ app }) => {
  await app.launch({ offline: 1, guides: 'empty' })
  await app.see(NO_GUIDES)
  await app.tap('Retry')
  await app.see('You are still offline')

  await app.turn({ offline: '0' })
  await app.see('The guide service did not answer')
  await app.turn({ guides: 'working', storage: 'full' })
  await app.tap('Retry')
  await app.see('Guides could not be saved')
  await app.turn({ storage: 'working' })
  await app.tap('Retry')
  await app.see(`${SAMPLE_INDEX.length} cancer types`)
})

test('a banner shows only while offline with a list over 7 days old', async ({ app, service, reader }) => {
  const banner = app.text('Guides may be out of date')
  await app.launch({ guides: service.url, at: '2027-03-01T09:00:00Z' })
  await reader.untilSaved(12)
  await app.turn({ offline: '1' })
  await app.setClock('2027-03-08T10:00:00Z')
  await expect(banner).toBeVisible()
  await app.see('last updated on 1 Mar 2027')
  await app.setClock('2027-03-08T08:00:00Z')
  await expect(banner).toBeHidden()

  await app.setClock('2027-03-08T10:00:00Z')
  await expect(banner).toBeVisible()
  service.respond = FAULTS[500]
  await app.turn({ offline: '0' })
  await expect(banner).toBeHidden()
})

test('Refresh guides, in Settings, fetches every guide again', async ({ app, service, reader }) => {
  await app.launch({ guides: service.url, at: '2027-03-01T09:00:00Z' })
  await reader.untilSaved(12)
  await app.setClock('2027-03-01T12:00:00Z')
  await app.tap('Settings')
  await app.see('Last updated: Today at 10:00')

  service.asked = []
  await app.tap('Refresh guides')
  await app.see('The guides are up to date')
  await app.see('Last updated: Today at 13:00')
  expect(service.asked).toHaveLength(13)
})
