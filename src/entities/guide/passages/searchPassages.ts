import type { Guide, SectionKey } from '../model/guide'
import { findHits, type Hit } from './hits'
import type { PassageIndex } from './passageIndex'
import { topicsOf, type Topic } from './topics'
import type { Place } from './volume'

export interface PassageMatch {
  guide: Guide
  section: SectionKey
  heading?: string
  text: string
  /** How many more guides have the same text. */
  otherGuides: number
  isOwn: boolean
  /** True of a word, as it is written, that the query asked for. */
  isWanted(word: string): boolean
}

export interface PassageScope {
  /** The preferred language first. */
  indexes: readonly PassageIndex[]
  guidesById: ReadonlyMap<string, Guide>
  ownIds: ReadonlySet<string>
}

const MOST_PASSAGES = 20
/** Against the best fit. A close passage is as good an answer, and a weak one is not worth showing. */
const CLOSE = 0.8
const WEAK = 0.5
/** Of stems, on each side of the word found. Guides often share a sentence but for the cancer's name. */
const SAME_WORDS_SPAN = 45

function wantedWordsOf(topics: Topic[], { stems }: PassageIndex, line: string) {
  const telling = topics.some(({ isAsking }) => !isAsking) ? topics.filter(({ isAsking }) => !isAsking) : topics
  const isWanted = (stem: string) =>
    telling.some(({ wordings }) =>
      wordings.some(each => each.stems.includes(stem) && (each.isTyped || line.includes(each.line))),
    )
  return (word: string) => stems.ofText(word).some(isWanted)
}

/** Close passages come first: real text before link labels, and within each the user's own guides first. */
function* inOrder(hits: Hit[], isOwn: (hit: Hit) => boolean): Generator<Hit> {
  let best = 0
  let bestText = 0
  for (const { fit, passage } of hits) {
    best = Math.max(best, fit)
    bestText = passage.isLabel ? bestText : Math.max(bestText, fit)
  }
  // A label is a few words that stand together, so it would set a mark that few sentences reach.
  const close = CLOSE * Math.max(bestText, Math.min(1, best))
  const ranks: Hit[][] = [[], [], [], [], [], []]
  for (const hit of hits.filter(({ fit }) => fit >= best * WEAK)) {
    const label = Number(hit.passage.isLabel)
    ranks[hit.fit >= close ? 2 * label + Number(!isOwn(hit)) : 4 + label]?.push(hit)
  }
  for (const rank of ranks) {
    yield* rank.sort((a, b) => b.score - a.score)
  }
}

function searchIndex(query: string, index: PassageIndex, { indexes, guidesById, ownIds }: PassageScope) {
  const topics = topicsOf(query, index, indexes)

  /** Nothing for a guide that is withdrawn, has a new id, or is shown in another language. */
  function guideAt({ guideId }: Place): Guide | undefined {
    const guide = guidesById.get(guideId)
    return guide?.id === guideId && guide.language === index.language && guide.absence !== 'withdrawn'
      ? guide
      : undefined
  }
  const isOwn = (place: Place) => ownIds.has(place.guideId) && guideAt(place) !== undefined
  function placeOf({ copies }: Hit, fits: (place: Place) => unknown): Place | undefined {
    for (const { passage, volume } of copies) {
      const found = passage.places.find(position => fits(volume.places[position] as Place))
      if (found !== undefined) {
        return volume.places[found]
      }
    }
    return undefined
  }
  const ownPlaceOf = (hit: Hit) => (ownIds.size > 0 ? placeOf(hit, isOwn) : undefined)

  const matches: PassageMatch[] = []
  const seen = new Set<string | Place>()
  for (const hit of inOrder(
    findHits(index, topics, index.titleLines(guidesById)),
    each => ownPlaceOf(each) !== undefined,
  )) {
    const { passage, copies, at } = hit
    const place = ownPlaceOf(hit) ?? placeOf(hit, guideAt)
    const guide = place && guideAt(place)
    const words = passage.stems.slice(Math.max(0, at - SAME_WORDS_SPAN), at + SAME_WORDS_SPAN)
    if (guide && !seen.has(words) && !(place.heading && seen.has(place))) {
      seen.add(words).add(place)
      const otherGuides = copies.reduce((sum, copy) => sum + copy.passage.places.length, -1)
      const { section, heading } = place
      const isWanted = wantedWordsOf(topics, index, passage.stems)
      matches.push({ guide, section, heading, text: passage.text, otherGuides, isOwn: isOwn(place), isWanted })
    }
    if (matches.length === MOST_PASSAGES) {
      break
    }
  }
  return matches
}

/** The best passages for a query: each text once, and one from under any heading. */
export function searchPassages(query: string, scope: PassageScope): PassageMatch[] {
  return scope.indexes.flatMap(index => searchIndex(query, index, scope)).slice(0, MOST_PASSAGES)
}
