import { sortBy } from '@/shared/lib'
import type { Guide, SectionKey } from '../model/guide'
import { namesDiagnosis, wordsOf } from '../search/words'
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
  countOtherGuides(): number
  isOwn: boolean
  /** How much the query asks for a word, as it is written. Most words have 0. */
  weightOf(word: string): number
}

export interface PassageScope {
  /** The preferred language first. */
  indexes: readonly PassageIndex[]
  guidesById: ReadonlyMap<string, Guide>
  ownIds: ReadonlySet<string>
}

const MOST_PASSAGES = 20
/** From this share of the best fit, a passage is as good an answer. */
const CLOSE = 0.8
/** Of stems, on each side of the word found. Guides often share a sentence but for the cancer's name. */
const SAME_WORDS_SPAN = 45

/** The words of an everyday wording count only in a passage that has the whole of it. */
function wordWeights(topics: Topic[], { stems }: PassageIndex, line: string) {
  return (word: string) => {
    const [stem = ''] = stems.ofText(word)
    const topic = topics.find(({ wordings }) =>
      wordings.some(each => each.stems.includes(stem) && (each.isTyped || line.includes(each.line))),
    )
    return topic && (!topic.isAsking || topics.every(({ isAsking }) => isAsking)) ? topic.weight : 0
  }
}

/** Close passages come first: real text before link labels, and within each the user's own guides first. */
function* inOrder(hits: Hit[], isOwn: (hit: Hit) => boolean): Generator<{ hit: Hit; rank: number }> {
  let best = 0
  let bestText = 0
  for (const { fit, passage } of hits) {
    best = Math.max(best, fit)
    bestText = passage.isLabel ? bestText : Math.max(bestText, fit)
  }
  // A label is a few words that stand together, so it would set a mark that few sentences reach.
  const close = CLOSE * Math.max(bestText, Math.min(1, best))
  const ranks: Hit[][] = [[], [], [], [], [], []]
  for (const hit of hits) {
    const label = Number(hit.passage.isLabel)
    ranks[hit.fit >= close ? 2 * label + Number(!isOwn(hit)) : 4 + label]?.push(hit)
  }
  // Another language may hold the whole of a query that this one holds only in part.
  const firstRank = best < CLOSE ? ranks.length : 0
  for (const [rank, ofRank] of ranks.entries()) {
    for (const hit of ofRank.sort((a, b) => b.score - a.score)) {
      yield { hit, rank: firstRank + rank }
    }
  }
}

function searchIndex(query: string, index: PassageIndex, { indexes, guidesById, ownIds }: PassageScope) {
  const topics = topicsOf(query, index, indexes)
  // "Bone pain" must not favour the guide to bone cancer.
  const titles = namesDiagnosis(wordsOf(query)) ? index.titleLines(guidesById) : new Map<string, string>()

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

  const matches: (PassageMatch & { rank: number })[] = []
  const seen = new Set<string | Place>()
  for (const { hit, rank } of inOrder(findHits(index, topics, titles), each => ownPlaceOf(each) !== undefined)) {
    const { passage, copies, at } = hit
    const place = ownPlaceOf(hit) ?? placeOf(hit, guideAt)
    const guide = place && guideAt(place)
    const words = passage.stems.slice(Math.max(0, at - SAME_WORDS_SPAN), at + SAME_WORDS_SPAN)
    if (guide && !seen.has(words) && !(place.heading && seen.has(place))) {
      seen.add(words).add(place)
      const countOtherGuides = () =>
        copies.flatMap(({ passage: { places }, volume }) =>
          places.filter(each => guideAt(volume.places[each] as Place)),
        ).length - 1
      const { section, heading } = place
      const weightOf = wordWeights(topics, index, passage.stems)
      matches.push({
        guide,
        section,
        heading,
        text: passage.text,
        countOtherGuides,
        isOwn: isOwn(place),
        weightOf,
        rank,
      })
    }
    if (matches.length === MOST_PASSAGES) {
      break
    }
  }
  return matches
}

/** The best passages for a query: each text once, and one from under any heading. */
export function searchPassages(query: string, scope: PassageScope): PassageMatch[] {
  const matches = sortBy(
    scope.indexes.flatMap(index => searchIndex(query, index, scope)),
    ({ rank }) => rank,
  )
  const texts = new Set<string>()
  return matches.filter(({ text }) => !texts.has(text) && texts.add(text)).slice(0, MOST_PASSAGES)
}
