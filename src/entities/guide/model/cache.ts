import type { Language } from '@/shared/i18n'
import { DAY, isoOf } from '@/shared/lib'
import type { Change, Records } from '@/shared/records'
import {
  copyNameOf,
  guideIndex,
  guideTexts,
  MOST_GUIDES,
  SECTION_KEYS,
  type Guide,
  type GuideSummary,
  type GuideText,
} from './guide'
import type { Listing } from './replies'

const COPY_LIFE_MS = 30 * DAY
/** At three bytes a character, this is near the 2 MB that Android can read back. */
const LONGEST_COPY = 650_000

export type GuideRef = Pick<Guide, 'id' | 'language'>

const guideIdOf = (copyName: string) => copyName.slice(0, copyName.indexOf('/'))

export const canDownload = ({ absence, tooLarge }: GuideSummary) => absence !== 'withdrawn' && !tooLarge

export function copyNamesOf(records: Records, { id, language }: GuideRef): string[] {
  return records.partNames(guideTexts[language]).filter(name => guideIdOf(name) === id)
}

/** The name of each saved guide's copy, by the guide's id. */
export function savedCopies(records: Records, language: Language): Map<string, string> {
  return new Map(records.partNames(guideTexts[language]).map(name => [guideIdOf(name), name]))
}

/** Guides that are yet to get any text on the phone. */
export function missingGuides(records: Records, language: Language): GuideSummary[] {
  const saved = savedCopies(records, language)
  return records.all(guideIndex[language]).filter(guide => canDownload(guide) && !saved.has(guide.id))
}

/** Guides whose text a refresh has asked for and not yet had an answer about. */
export function outdatedGuides(records: Records, language: Language): GuideSummary[] {
  const saved = new Set(records.partNames(guideTexts[language]))
  return records.all(guideIndex[language]).filter(guide => canDownload(guide) && !saved.has(copyNameOf(guide)))
}

interface Refresh {
  language: Language
  now: number
  everything: boolean
  /** From `savedCopies`. */
  saved: Map<string, string>
}

function entryOf(listing: Listing, known: GuideSummary | undefined, { now, everything }: Refresh): GuideSummary {
  const {
    synonyms = known?.synonyms ?? [],
    summary = known?.summary ?? '',
    reviewedAt = known?.reviewedAt,
    webUrl = known?.webUrl,
  } = listing
  const entry = { ...listing, synonyms, summary, reviewedAt, webUrl }
  const unchanged =
    known &&
    !known.absence &&
    known.reviewedAt === reviewedAt &&
    Math.abs(now - Date.parse(known.fetchedAt)) <= COPY_LIFE_MS
  return unchanged && !everything ? { ...known, ...entry } : { ...entry, fetchedAt: isoOf(now) }
}

/** Adds and updates entries, and notes whose text is due. One left out may be a fault, so it is kept and asked about. */
export function putIndex(change: Change, listings: Listing[], refresh: Refresh) {
  const kind = guideIndex[refresh.language]
  const listed = new Set(listings.map(({ id }) => id))
  const leftOut = change.all(kind).filter(({ id }) => !listed.has(id))
  for (const listing of listings) {
    change.put(kind, entryOf(listing, change.get(kind, listing.id), refresh))
  }
  for (const guide of leftOut) {
    if (listed.size + leftOut.length > MOST_GUIDES && !refresh.saved.has(guide.id)) {
      change.remove(kind, guide)
    } else if (guide.absence !== 'withdrawn') {
      change.put(kind, { ...guide, absence: 'unlisted', tooLarge: undefined, fetchedAt: isoOf(refresh.now) })
    }
  }
}

/** Nothing when the guide has no copy, or a damaged one. */
export async function readGuideText(records: Records, guide: GuideRef): Promise<GuideText | undefined> {
  const names = copyNamesOf(records, guide)
  const copies = await Promise.all(names.map(name => records.read(guideTexts[guide.language], name)))
  return copies.flat().at(-1)
}

/** Replaces the guide's copy, keeping any section that the new text lacks. False when it is too long to read back. */
export async function saveGuideText(records: Records, language: Language, text: GuideText): Promise<boolean> {
  const guide = { id: text.id, language }
  const before = await readGuideText(records, guide)
  const offered = [...text.sections, ...(before?.sections ?? [])]
  const sections = SECTION_KEYS.flatMap(key => offered.find(section => section.key === key) ?? [])
  if (JSON.stringify(sections).length > LONGEST_COPY) {
    return false
  }
  await records.change(change => {
    for (const name of copyNamesOf(records, guide)) {
      change.remove(guideTexts[language], { ...text, fetchedAt: name.slice(text.id.length + 1) })
    }
    change.put(guideTexts[language], { ...text, sections })
  })
  return true
}
