import { groupBy, sortBy } from '@/shared/lib'
import type { GuideSummary } from '../model/guide'
import { Vocabulary, type Meanings } from './vocabulary'
import { wordsOf } from './words'

export interface GuideMatch extends GuideSummary {
  /** The other name that matched, when the title did not. */
  synonym?: string
  /** Found only by mending or leaving out a typed word, so it may be about something else. */
  approximate: boolean
}

/** A title or a synonym. */
interface Name {
  guide: GuideSummary
  text: string
  words: string[]
}

/** One typed word, and where it is found. */
interface Term {
  word: string
  distances: Map<Name, number>
  guides: Set<GuideSummary>
}

const COST = { wholeSynonym: 0.1, partOfSynonym: 1.5, absentWord: 8, absentCommonWord: 2, titleLetter: 0.0001 }
/** A word that more of the guides share, such as "cancer", picks none of them out. */
const COMMON_SHARE = 0.25
const SHORTEST_CLUE = 4

const isTitle = (name: Name) => name.text === name.guide.title
const namesOf = (terms: Term[]) => [...new Set(terms.flatMap(({ distances }) => [...distances.keys()]))]

function costOf(name: Name, terms: Term[], needed: Term[]): number {
  let distance = 0
  let untyped = name.words.length
  for (const term of terms) {
    distance += term.distances.get(name) ?? (needed.includes(term) ? COST.absentWord : COST.absentCommonWord)
    untyped -= Number(term.distances.has(name))
  }
  const misfit = distance + Math.max(0, untyped) / name.words.length
  const asSynonym = misfit === 0 ? COST.wholeSynonym : COST.partOfSynonym
  // Of guides that share a synonym, the one with the shorter title is the more general.
  return misfit + (isTitle(name) ? 0 : asSynonym) + name.guide.title.length * COST.titleLetter
}

/** A fair-sized word of the title, or a whole one-word name such as an abbreviation. */
function isClue({ word, distances }: Term, name: Name): boolean {
  const inTitle = isTitle(name) && word.length >= SHORTEST_CLUE && distances.has(name)
  return inTitle || (name.words.length === 1 && distances.get(name) === 0)
}

class GuideSearch {
  private readonly uses: Map<string, { name: Name }[]>
  private readonly vocabulary: Vocabulary

  constructor(private readonly guides: readonly GuideSummary[]) {
    const names = guides.flatMap(guide =>
      [guide.title, ...guide.synonyms].map(text => ({ guide, text, words: wordsOf(text) })),
    )
    const uses = names.flatMap(name => name.words.map(word => ({ word, name })))
    this.uses = groupBy(uses, ({ word }) => word)
    this.vocabulary = new Vocabulary([...this.uses.keys()])
  }

  find(words: string[]): GuideMatch[] {
    const { vocabulary } = this
    const typed = words.map(word => this.termOf(word, vocabulary.meaningsOf(word)))
    const found = this.holdingAll(typed)
    if (found.length > 0) {
      return this.rank(found, typed, false)
    }
    const parts = words.flatMap(word => vocabulary.partsOf(word))
    const mended = parts.map(word => this.termOf(word, vocabulary.correctionsOf(word)))
    const corrected = this.holdingAll(mended)
    return this.rank(corrected.length > 0 ? corrected : this.holdingAny(mended), mended, true)
  }

  private termOf(word: string, meanings: Meanings): Term {
    const term: Term = { word, distances: new Map(), guides: new Set() }
    for (const [known, distance] of meanings) {
      for (const { name } of this.uses.get(known) ?? []) {
        term.distances.set(name, Math.min(distance, term.distances.get(name) ?? distance))
        term.guides.add(name.guide)
      }
    }
    return term
  }

  /** Common words only affect the order, unless nothing else was typed. */
  private neededOf(terms: Term[]): Term[] {
    const telling = terms.filter(({ guides }) => guides.size <= this.guides.length * COMMON_SHARE)
    return telling.length > 0 ? telling : terms
  }

  private holdingAll(terms: Term[]): Name[] {
    const needed = this.neededOf(terms)
    return namesOf(needed).filter(name => needed.every(({ guides }) => guides.has(name.guide)))
  }

  private holdingAny(terms: Term[]): Name[] {
    const needed = this.neededOf(terms)
    return namesOf(needed).filter(name => needed.some(term => isClue(term, name)))
  }

  private rank(names: Name[], terms: Term[], approximate: boolean): GuideMatch[] {
    const needed = this.neededOf(terms)
    const heldBy = (name: Name) => needed.filter(({ distances }) => distances.has(name)).length
    const bestFirst = sortBy(names, name => costOf(name, terms, needed))
    return [...groupBy(bestFirst, name => name.guide)].map(([guide, fitting]) => {
      const [best] = fitting
      const title = fitting.find(isTitle)
      return { ...guide, approximate, synonym: best && title && heldBy(title) >= heldBy(best) ? undefined : best?.text }
    })
  }
}

const searches = new WeakMap<readonly GuideSummary[], GuideSearch>()

/** A list of guides is indexed at the first word typed, not at start-up. */
export function searchGuides(guides: readonly GuideSummary[], query: string): GuideMatch[] {
  const words = wordsOf(query)
  if (words.length === 0) {
    return []
  }
  const search = searches.get(guides) ?? new GuideSearch(guides)
  searches.set(guides, search)
  return search.find(words)
}
