import { guidePins, searchPassages } from '@/entities/guide'
import { DAY, numbersFrom } from '@/shared/lib'
import { guideOf, IDS, listingOf, setUp } from '../../../../test/support/guideService'
import { PassageLibrary } from './passageLibrary'

const isOfIndex = key => key.startsWith('guidePassages/')

function phoneWithGuides(textOf = id => `<p>About marker${id}.</p>`) {
  const { service, device, visit } = setUp()
  service.guide = id => guideOf(id, textOf(id))
  const read = jest.spyOn(device.storage, 'read')
  const write = jest.spyOn(device.storage, 'write')
  const keysOf = spy => spy.mock.calls.map(([key]) => key)

  async function launch(later) {
    read.mockClear()
    write.mockClear()
    const { records } = await visit(later)
    const library = new PassageLibrary(records, device.storage)
    const guidesById = new Map(IDS.map(id => [id, { id, title: id, language: 'en' }]))
    const search = async query => {
      await library.open()
      const found = searchPassages(query, { ...library.progress.getState(), guidesById, ownIds: new Set() })
      return found.map(({ guide }) => guide.id)
    }
    return { records, library, search }
  }
  const indexKeys = () => [...device.values.keys()].filter(isOfIndex)
  return { service, device, launch, indexKeys, keysRead: () => keysOf(read), keysWritten: () => keysOf(write) }
}

test('a launch reads nothing of the index, and a search then reads no guide and writes nothing', async () => {
  const { launch, keysRead, keysWritten } = phoneWithGuides()
  await (await launch()).library.catchUp()

  const { library, search } = await launch()
  await library.catchUp()
  expect(keysRead().filter(isOfIndex)).toEqual([])
  expect(await search('markerj')).toEqual(['j'])
  expect([keysRead().filter(key => key.startsWith('guides/')), keysWritten()]).toEqual([[], []])
})

test('a changed guide rebuilds only its own volume, and its old text is gone', async () => {
  const { service, launch, indexKeys, keysWritten } = phoneWithGuides(id => (id === 'j' ? 'Lumpectomy' : 'Other'))
  await (await launch()).library.catchUp()
  service.index = () => IDS.map(id => ({ ...listingOf(id), ...(id === 'j' && { reviewedAt: '2027-03-11' }) }))
  service.guide = id => guideOf(id, 'Radiation')

  const { search } = await launch(2 * DAY)
  expect([await search('lumpectomy'), await search('radiation')]).toEqual([[], ['j']])
  expect([keysWritten().filter(isOfIndex).length, indexKeys().length]).toEqual([1, 2])
})

test('large guides are stored in small values, and a save does not wait for the indexing', async () => {
  const paragraphs = id => numbersFrom(1, 1500).map(number => `<p>${'癌'.repeat(40)} part${id}${number}</p>`)
  const { device, launch, indexKeys } = phoneWithGuides(id => paragraphs(id).join(''))
  const { records, library } = await launch()
  const indexing = library.catchUp()
  await new Promise(resolve => setTimeout(resolve))
  await records.change(change => change.put(guidePins, { id: 'a', section: 'cost' }))
  expect(indexKeys()).toEqual([])

  await indexing
  expect(indexKeys().length).toBeGreaterThan(4)
  expect(Math.max(...indexKeys().map(key => Buffer.byteLength(device.values.get(key))))).toBeLessThan(1_000_000)

  device.values.delete(indexKeys()[1])
  expect(await (await launch()).search('partb777')).toEqual(['b'])
})

test('a damaged volume is built again', async () => {
  const { device, launch, indexKeys } = phoneWithGuides()
  await (await launch()).library.catchUp()
  const [key] = indexKeys()
  const sound = device.values.get(key)
  device.values.set(key, sound.slice(0, -20))

  expect(await (await launch()).search('markerb')).toEqual(['b'])
  expect(device.values.get(key)).toBe(sound)
})

test.each([
  ['full', ['b'], false],
  ['unreadable', [], true],
])('on %s storage a search finds %j, and reports unread guides: %s', async (storage, found, unreadable) => {
  const { device, launch } = phoneWithGuides()
  const { library, search } = await launch()
  device.switches.setState({ storage })
  expect(await search('markerb')).toEqual(found)
  expect(library.progress.getState()).toMatchObject({ share: 1, unreadable })
})
