import { readGuideText, SECTION_KEYS } from '@/entities/guide'
import { GuideDownloads } from '@/features/refresh-guides/model/guideDownloads'
import { createTestDevice, openRecords } from './testDevice'

export const IDS = [...'abcdefghij']
export const listingOf = id => ({
  id,
  title: `Type ${id}`,
  synonyms: ['other name'],
  summary: 'A summary.',
  reviewedAt: '2026-05-01',
  webUrl: `https://example.org/${id}`,
})
export const guideOf = (id, html = 'First text') => ({ id, sections: SECTION_KEYS.map(key => ({ key, html })) })
export const settle = () => new Promise(resolve => setTimeout(resolve))

export const textOf = (records, id) => readGuideText(records, { id, language: 'en' })

/** A phone with a guide service whose replies a test sets. */
export function setUp() {
  const service = { asked: [], index: () => IDS.map(listingOf), guide: id => guideOf(id) }
  const ask = async name => {
    service.asked.push(name)
    return await (name === 'index' ? service.index() : service.guide(name))
  }
  const device = { ...createTestDevice(), guides: { fetchIndex: () => ask('index'), fetchGuide: ask } }

  async function start(later = 0) {
    device.clock.set(device.clock.now() + later)
    service.asked = []
    const records = await openRecords(device)
    return { records, downloads: new GuideDownloads(records, device) }
  }
  async function visit(later) {
    const app = await start(later)
    await app.downloads.catchUp()
    return app
  }
  /** Keeps each reply back until the test calls its function. */
  function holdReplies() {
    const held = new Map()
    service.guide = id => new Promise(resolve => held.set(id, () => resolve(guideOf(id))))
    return held
  }
  const savedTexts = () => [...device.values].filter(([key]) => key.startsWith('guides/')).sort()
  return { service, device, start, visit, holdReplies, savedTexts }
}
