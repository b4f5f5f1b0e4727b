import { DAY, isoOf } from '@/shared/lib'
import type { Change, Records } from '@/shared/records'
import { copyNameOf, guideIndex, guideTexts, SECTION_KEYS, type GuideSummary, type GuideText } from './guide'
import type { Listing } from './replies'

const COPY_LIFE_MS = 30 * DAY
/** At three bytes a character, this is near the 2 MB that Android can read back. */
const LONGEST_COPY = 650_000

const guideIdOf = (copyName: string) => copyName.slice(0, copyName.indexOf('/'))

export function copyNamesOf(records: Records, guideId: string): string[] {
  return records.partNames(guideTexts).filter(name => guideIdOf(name) === guideId)
}

/** Guides with no text on the phone. */
export function missingGuides(records: Records): GuideSummary[] {
  const saved = new Set(records.partNames(guideTexts).map(guideIdOf))
  return records.all(guideIndex).filter(({ id }) => !saved.has(id))
}

/** Guides whose text a refresh has asked for and not yet saved. */
export function outdatedGuides(records: Records): GuideSummary[] {
  const saved = new Set(records.partNames(guideTexts))
  return records.all(guideIndex).filter(guide => !saved.has(copyNameOf(guide)))
}

/** Adds and updates entries, and marks whose text is due. What a reply leaves out is kept, since that may be a fault. */
export function putIndex(change: Change, listings: Listing[], refresh: { now: number; everything: boolean }) {
  for (const listing of listings) {
    const known = change.get(guideIndex, listing.id)
    const {
      synonyms = known?.synonyms ?? [],
      summary = known?.summary ?? '',
      reviewedAt = known?.reviewedAt,
      webUrl = known?.webUrl,
    } = listing
    const unchanged =
      known && known.reviewedAt === reviewedAt && Math.abs(refresh.now - Date.parse(known.fetchedAt)) <= COPY_LIFE_MS
    const fetchedAt = unchanged && !refresh.everything ? known.fetchedAt : isoOf(refresh.now)
    change.put(guideIndex, { ...listing, synonyms, summary, reviewedAt, webUrl, fetchedAt })
  }
}

/** Nothing when the guide has no copy, or a damaged one. */
export async function readGuideText(records: Records, guideId: string): Promise<GuideText | undefined> {
  const copies = await Promise.all(copyNamesOf(records, guideId).map(name => records.read(guideTexts, name)))
  return copies.flat().at(-1)
}

/** Replaces the guide's copy, keeping any section that the new text lacks. One too long to read back is not saved. */
export async function saveGuideText(records: Records, text: GuideText) {
  const before = await readGuideText(records, text.id)
  const offered = [...text.sections, ...(before?.sections ?? [])]
  const sections = SECTION_KEYS.flatMap(key => offered.find(section => section.key === key) ?? [])
  if (JSON.stringify(sections).length > LONGEST_COPY) {
    return
  }
  await records.change(change => {
    for (const name of copyNamesOf(records, text.id)) {
      change.remove(guideTexts, { ...text, fetchedAt: name.slice(text.id.length + 1) })
    }
    change.put(guideTexts, { ...text, sections })
  })
}
