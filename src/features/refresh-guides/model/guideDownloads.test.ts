import { guideIndex, outdatedGuides } from '@/entities/guide'
import { DAY, HOUR } from '@/shared/lib'
import { guideOf, IDS, listingOf, settle, setUp, textOf } from '../../../../test/support/guideService'

test('asks for six guides at a time, and an opened one goes next', async () => {
  const { service, start, holdReplies } = setUp()
  const held = holdReplies()
  const { downloads } = await start()
  downloads.catchUp()
  await settle()
  const opened = downloads.languages.en.fetchFirst('j')
  expect(service.asked).toEqual(['index', ...'abcdef'])

  held.get('a')()
  await settle()
  expect(service.asked).toEqual(['index', ...'abcdefj'])
  held.get('j')()
  expect(await opened).toBe(true)
})

test('resumes after a restart, and the cache keeps no sign of which guide was opened', async () => {
  const { service, start, visit, holdReplies, savedTexts } = setUp()
  const held = holdReplies()
  const { downloads } = await start()
  downloads.catchUp()
  await settle()
  downloads.languages.en.fetchFirst('j')
  for (const id of 'aj') {
    held.get(id)()
    await settle()
  }

  service.guide = id => guideOf(id)
  await visit(2 * DAY)
  expect(service.asked).toEqual(['index', ...'bcdefghi'])
  const undisturbed = setUp()
  await undisturbed.visit()
  expect(savedTexts()).toEqual(undisturbed.savedTexts())
})

test('the daily refresh takes only guides that changed or are over 30 days old', async () => {
  const { service, visit, savedTexts } = setUp()
  await visit()
  await visit(24 * HOUR)
  expect(service.asked).toEqual([])

  service.index = () => IDS.map(id => ({ ...listingOf(id), ...(id === 'c' && { reviewedAt: '2027-03-11' }) }))
  service.guide = id => guideOf(id, 'Second text')
  const { records } = await visit(1)
  expect(service.asked).toEqual(['index', 'c'])
  expect((await textOf(records, 'c')).sections[0]).toMatchObject({
    html: 'Second text',
    reviewedAt: '2027-03-11',
  })

  await visit(29 * DAY)
  expect(service.asked).toEqual(['index', ...'abdefghij'])
  expect(savedTexts()).toHaveLength(10)
})

test('a clock that was once far ahead does not put refreshes off', async () => {
  const { service, visit } = setUp()
  await visit(400 * DAY)
  await visit(-400 * DAY)
  expect(service.asked).toEqual(['index', ...IDS])
})

test('Refresh guides takes all of them, once however often it is tapped', async () => {
  const { service, start, visit } = setUp()
  await visit()
  const { downloads } = await start(HOUR)
  expect(await Promise.all([downloads.refreshAll(), downloads.refreshAll()])).toEqual([true, true])
  expect(service.asked).toEqual(['index', ...IDS])
})

test('Refresh guides during a download leaves none outdated', async () => {
  const { service, device, start, holdReplies, savedTexts } = setUp()
  const held = holdReplies()
  const { downloads } = await start()
  downloads.catchUp()
  await settle()
  device.clock.set(device.clock.now() + 1000)
  const refreshed = downloads.refreshAll()
  await settle()
  service.guide = id => guideOf(id)
  held.forEach(reply => reply())
  expect(await refreshed).toBe(true)
  expect(savedTexts()).toHaveLength(10)
})

test.each([
  ['is refused', () => Promise.reject(new Error('500'))],
  ['is empty', () => []],
  ['is a web page', () => '<html>Sign in to the Wi-Fi</html>'],
  ['has unsound entries', () => [null, { id: '../a', title: 'Type' }, { id: 'z', title: ' ' }, ...IDS.map(listingOf)]],
  [
    'has unsound fields',
    () => [
      { id: 'a', title: 'Type a', synonyms: 7, reviewedAt: 'May', webUrl: 'javascript:1' },
      ...IDS.slice(1).map(listingOf),
    ],
  ],
])('the list stays whole when the index %s', async (_, index) => {
  const { service, visit } = setUp()
  const before = (await visit()).records.all(guideIndex.en)
  service.index = index
  expect((await visit(2 * DAY)).records.all(guideIndex.en)).toEqual(before)
  expect(service.asked).toEqual(['index'])
})

test.each([
  ['is refused', () => Promise.reject(new Error('404'))],
  ['has no sections', id => ({ id, sections: [] })],
  ['has blank sections', id => guideOf(id, ' \n')],
  ['is about another guide', () => guideOf('other', 'Wrong text')],
  ['is too long for Android to read back', id => guideOf(id, '癌'.repeat(150_000))],
])('a copy stays as it was when the reply %s', async (_, guide) => {
  const { service, start, visit, savedTexts } = setUp()
  await visit()
  const before = savedTexts()
  service.guide = guide
  expect(await (await start(HOUR)).downloads.refreshAll()).toBe(false)
  expect(savedTexts()).toEqual(before)
})

test('a section that a reply leaves out is kept, with its own review date', async () => {
  const { service, start, visit } = setUp()
  await visit()
  service.guide = id => ({ id, reviewedAt: '2027-03-01T08:00:00Z', sections: [{ key: 'treatment', html: 'New text' }] })
  const { records, downloads } = await start(HOUR)
  await downloads.refreshAll()
  expect((await textOf(records, 'a')).sections.slice(0, 2)).toEqual([
    { key: 'overview', html: 'First text', reviewedAt: '2026-05-01' },
    { key: 'treatment', html: 'New text', reviewedAt: '2027-03-01' },
  ])
})

test('a damaged copy or index is fetched again', async () => {
  const { service, device, visit, savedTexts } = setUp()
  await visit()
  device.values.set(savedTexts()[0][0], '{"version":1,"rec')
  const { records, downloads } = await visit()
  expect(await textOf(records, 'a')).toBeUndefined()
  expect(await downloads.languages.en.fetchFirst('a')).toBe(true)

  device.values.set('guideIndex', '')
  expect((await visit(HOUR)).records.all(guideIndex.en)).toHaveLength(10)
  expect(service.asked[0]).toBe('index')
})

test.each([
  ['storage fills up', { storage: 'full' }],
  ['the connection is lost', { offline: '1' }],
])('stops asking when %s, and goes on later', async (_, fault) => {
  const { service, device, start, holdReplies } = setUp()
  const held = holdReplies()
  const { records, downloads } = await start()
  const firstTry = downloads.catchUp()
  await settle()
  device.switches.setState(fault)
  held.forEach(reply => reply())
  await firstTry
  expect(service.asked).toEqual(['index', ...'abcdef'])

  device.switches.setState({ storage: 'working', offline: '0' })
  service.guide = id => guideOf(id)
  await downloads.catchUp()
  expect(outdatedGuides(records, 'en')).toEqual([])
})
