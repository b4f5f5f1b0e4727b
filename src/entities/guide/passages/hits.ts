import { sortBy } from '@/shared/lib'
import type { PassageIndex } from './passageIndex'
import type { Topic } from './topics'
import type { IndexedPassage, Place, Volume } from './volume'
import { isAboutSigns, weigh, worthOf } from './weigh'

/** A text that holds enough of the query. */
export interface Hit {
  passage: IndexedPassage
  /** The same text in each volume that has it. */
  copies: { passage: IndexedPassage; volume: Volume }[]
  /** How much of the query it holds: 1 for all of it, and more when the words stand together. */
  fit: number
  /** The fit, and all else that makes it worth reading. */
  score: number
  /** Where the weightiest topic is in its stems, or -1. */
  at: number
}

/** Past this many passages, a commoner word only ranks those that the rarer ones found. */
const ENOUGH_PASSAGES = 150
/** A word in more than this many, such as "cancer", picks none of them out. */
const TOO_MANY_PASSAGES = 4000
const LEAST_FIT = 0.3
/** Under this share of the best fit, a passage is not worth showing. */
const WEAK = 0.5
const RELEVANCE_BOOST = 0.25
/** Text that guides share is general, so it is likelier to apply. */
const SHARED_BOOST = 1.1

/** The topics worth looking up: the rarest, and more while that stays cheap. */
function leadsOf(topics: Topic[]): Topic[] {
  const known = topics.filter(({ count }) => count > 0 && count < TOO_MANY_PASSAGES)
  const telling = known.filter(({ isAsking }) => !isAsking)
  let passages = 0
  return sortBy(telling.length > 0 ? telling : known, ({ count }) => count).filter(({ count }, order) => {
    passages += count
    return order === 0 || passages <= ENOUGH_PASSAGES
  })
}

/** The library finds the passages with the rarest words, and each is then weighed against the whole query. */
export function findHits(index: PassageIndex, topics: Topic[], titles: ReadonlyMap<string, string>): Hit[] {
  const query = {
    weight: topics.reduce((sum, { weight }) => sum + weight, 0),
    asksForSigns: topics.some(({ wordings }) => wordings.some(({ line }) => isAboutSigns(line))),
  }
  const hits: Hit[] = []
  let leastFit = LEAST_FIT
  /** `null` for a text that holds too little. */
  const byText = new Map<string, Hit | null>()

  function consider(passage: IndexedPassage, volume: Volume, relevance: number) {
    const known = byText.get(passage.text)
    if (known && !known.copies.some(copy => copy.volume === volume)) {
      known.score *= known.copies.length === 1 ? SHARED_BOOST : 1
      known.copies.push({ passage, volume })
    }
    if (known !== undefined) {
      return
    }
    const place = volume.places[passage.places[0] ?? 0] as Place
    const { held, at } = weigh(
      { text: passage.stems, heading: place.stems, title: titles.get(place.guideId) ?? '' },
      topics,
    )
    const fit = held / query.weight
    if (fit < leastFit) {
      byText.set(passage.text, null)
      return
    }
    leastFit = Math.max(leastFit, fit * WEAK)
    const score = fit * worthOf(place, topics, query) * (1 + RELEVANCE_BOOST * relevance)
    const hit = { passage, copies: [{ passage, volume }], fit, score, at }
    byText.set(passage.text, hit)
    hits.push(hit)
  }

  for (const { wordings } of leadsOf(topics)) {
    const stems = [...new Set(wordings.map(({ rarest }) => rarest))]
    index.volumes.forEach(volume => {
      const held = stems.filter(stem => volume.counts.has(stem))
      const results = held.length > 0 ? volume.index.search(held.join(' ')) : []
      // Volumes score on scales of their own.
      const topScore = results[0]?.score ?? 1
      results.forEach(({ id, score }) =>
        consider(volume.passages[id as number] as IndexedPassage, volume, score / topScore),
      )
    })
    // Once a passage holds the whole query, those without its rarest word are not worth finding.
    if (hits.some(({ fit, passage }) => fit >= 1 && !passage.isLabel)) {
      break
    }
  }
  return hits.filter(({ fit }) => fit >= leastFit)
}
