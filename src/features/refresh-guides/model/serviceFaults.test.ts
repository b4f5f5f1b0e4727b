import { guideIndex, MOST_GUIDES, outdatedGuides } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { OversizeError, RefusalError } from '@/shared/api'
import { DAY, HOUR, isoOf, MINUTE, numbersFrom } from '@/shared/lib'
import { guideOf, IDS, listingOf, setUp, textOf } from '../../../../test/support/guideService'

const refuse = (status, retryAfter) => Promise.reject(new RefusalError(status, retryAfter))
const entryOf = ({ records }, id) => records.get(guideIndex.en, id)
const withoutA = () => IDS.slice(1).map(listingOf)

test.each([404, 410])(
  'a guide that is unlisted and answers %i is withdrawn, until it is listed again',
  async status => {
    const { service, visit } = setUp()
    await visit()
    Object.assign(service, { index: withoutA, guide: id => (id === 'a' ? refuse(status) : guideOf(id)) })
    const app = await visit(2 * DAY)
    expect(entryOf(app, 'a').absence).toBe('withdrawn')
    expect(await textOf(app.records, 'a')).toBeDefined()

    expect(await (await visit(400 * DAY)).downloads.refreshAll()).toBe(true)
    expect(service.asked).not.toContain('a')

    Object.assign(service, { index: () => IDS.map(listingOf), guide: guideOf })
    expect(entryOf(await visit(2 * DAY), 'a').absence).toBeUndefined()
    expect(service.asked).toEqual(['index', 'a'])
  },
)

test.each([
  ['is listed but answers 404', () => IDS.map(listingOf), () => refuse(404)],
  ['is unlisted but still answers', withoutA, guideOf],
  ['is unlisted and answers 500', withoutA, () => refuse(500)],
])('a guide that %s is kept, and not withdrawn', async (_, index, guide) => {
  const { service, visit } = setUp()
  await visit()
  Object.assign(service, { index, guide })
  const app = await visit(40 * DAY)
  expect(entryOf(app, 'a').absence).not.toBe('withdrawn')
  expect(await textOf(app.records, 'a')).toBeDefined()
})

test.each([
  [429, '3600', HOUR],
  [429, undefined, HOUR],
  [503, 'Wed, 10 Mar 2027 15:20:00 GMT', 20 * MINUTE],
  [429, '99999999', DAY],
])('after %i with Retry-After %s, nothing is asked for %i ms', async (status, retryAfter, wait) => {
  const { service, visit } = setUp()
  service.guide = () => refuse(status, retryAfter)
  await visit()
  expect(service.asked).toEqual(['index', ...'abcdef'])

  service.guide = guideOf
  const { downloads } = await visit(wait - 1000)
  expect([await downloads.refreshAll(), await downloads.languages.en.fetchFirst('j')]).toEqual([false, false])
  expect(service.asked).toEqual([])
  expect(outdatedGuides((await visit(1000)).records, 'en')).toEqual([])
})

test.each([
  ['to read back', id => guideOf(id, 'a'.repeat(140_000))],
  ['to download', () => Promise.reject(new OversizeError())],
])('a guide too large %s is asked for again only when it changes', async (_, large) => {
  const { service, visit } = setUp()
  service.guide = id => (id === 'a' ? large(id) : guideOf(id))
  expect(entryOf(await visit(), 'a').tooLarge).toBe(true)
  const { downloads } = await visit(2 * DAY)
  await downloads.languages.en.fetchFirst('a')
  expect(service.asked).toEqual(['index'])
  expect(await downloads.refreshAll()).toBe(false)

  Object.assign(service, {
    index: () => [{ ...listingOf('a'), reviewedAt: '2027-03-13' }, ...withoutA()],
    guide: guideOf,
  })
  expect(entryOf(await visit(2 * DAY), 'a').tooLarge).toBeUndefined()
  expect(service.asked).toEqual(['index', 'a'])
})

test('an index over the limit is refused, and one that was kept gives way to the next sound index', async () => {
  const { service, visit } = setUp()
  const long = numbersFrom(1, MOST_GUIDES + 1).map(number => listingOf(`n${number}`))
  service.index = () => long
  const { records } = await visit()
  expect([records.all(guideIndex.en), service.asked]).toEqual([[], ['index']])

  await records.change(change => long.forEach(entry => change.put(guideIndex.en, { ...entry, fetchedAt: isoOf(0) })))
  service.index = () => IDS.map(listingOf)
  expect((await visit(HOUR)).records.all(guideIndex.en)).toHaveLength(IDS.length)

  service.index = () => long
  await (await visit(2 * DAY)).downloads.catchUp()
  expect(service.asked).toEqual(['index'])
})

test('"last updated" waits until every guide has arrived', async () => {
  const { service, visit } = setUp()
  const updatedOn = ({ records }) => records.single(settings).guidesLastRefreshed.slice(0, 10)
  await visit()
  service.guide = () => refuse(500)
  expect(updatedOn(await visit(31 * DAY))).toBe('2027-03-10')
  service.guide = guideOf
  expect(updatedOn(await visit(HOUR))).toBe('2027-04-10')
})
