import { groupBy, sortBy } from '@/shared/lib'
import type { Guide } from '../model/guide'
import { EVERYDAY_NAMES, PLAIN_WORDS, SYMPTOM_WORDS } from './nameVocabulary'
import { DISTANCE, NameWords, type Meanings } from './nameWords'
import { namesDiagnosis, wordsOf } from './words'

export interface GuideMatch extends Guide {
  /** The other name that matched, when the title did not. */
  synonym?: string
  /** Found only by mending or leaving out a typed word, so it may be about something else. */
  approximate: boolean
}

/** A title, a synonym, or an everyday name of ours. */
interface Name {
  guide: Guide
  /** Only the publisher's names are shown. */
  text?: string
  words: string[]
}

/** One typed word, and where it is found. */
interface Term {
  word: string
  distances: Map<Name, number>
  guides: Set<Guide>
}

const COST = { wholeSynonym: 0.1, partOfSynonym: 1.5, absentWord: 8, absentCommonWord: 2, titleLetter: 0.0001 }
/** A word that more of the guides share, such as "cancer", picks none of them out. */
const COMMON_SHARE = 0.25
const SHORTEST_CLUE = 4
const SYMPTOMS = new Set(wordsOf(SYMPTOM_WORDS))
const PLAIN = new Set(wordsOf(PLAIN_WORDS))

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

/** A whole one-word name such as an abbreviation or, in a diagnosis, a fair-sized word of the title. */
function isClue({ word, distances }: Term, name: Name, inDiagnosis: boolean): boolean {
  const distance = distances.get(name)
  const isWholeWord = distance === DISTANCE.same || distance === DISTANCE.stem
  const inTitle = inDiagnosis && isTitle(name) && word.length >= SHORTEST_CLUE && isWholeWord
  return inTitle || (name.words.length === 1 && distance === DISTANCE.same && (inDiagnosis || !PLAIN.has(word)))
}

function namesOfGuide(guide: Guide): Name[] {
  const published = [guide.title, ...guide.synonyms].map(text => ({ guide, text, words: wordsOf(text) }))
  const everyday = Object.entries(EVERYDAY_NAMES).filter(([word]) => published[0]?.words.includes(word))
  return [...published, ...everyday.flatMap(([, texts]) => texts.map(text => ({ guide, words: wordsOf(text) })))]
}

class GuideSearch {
  private readonly uses: Map<string, { name: Name }[]>
  private readonly vocabulary: NameWords

  constructor(private readonly guides: readonly Guide[]) {
    const names = guides.flatMap(namesOfGuide)
    const uses = names.flatMap(name => name.words.map(word => ({ word, name })))
    this.uses = groupBy(uses, ({ word }) => word)
    this.vocabulary = new NameWords([...this.uses.keys()])
  }

  find(words: string[]): GuideMatch[] {
    const { vocabulary } = this
    const typed = words.map(word => this.termOf(word, vocabulary.meaningsOf(word)))
    const found = this.holdingAll(typed)
    if (found.length > 0) {
      return this.rank(found, typed, false)
    }
    // Someone with bone pain must not be offered bone cancer as a guess.
    if (words.some(word => SYMPTOMS.has(word))) {
      return []
    }
    const parts = words.flatMap(word => vocabulary.partsOf(word))
    const mended = parts.map(word => this.termOf(word, vocabulary.correctionsOf(word)))
    const corrected = this.holdingAll(mended)
    return this.rank(corrected.length > 0 ? corrected : this.holdingAny(mended), mended, true)
  }

  private termOf(word: string, meanings: Meanings): Term {
    const term: Term = { word, distances: new Map(), guides: new Set() }
    // "Ache" is inside "trachea".
    const farthest = SYMPTOMS.has(word) ? DISTANCE.start : Infinity
    for (const [known, distance] of [...meanings].filter(([, each]) => each <= farthest)) {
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
    const inDiagnosis = needed.length < terms.length || namesDiagnosis(terms.map(({ word }) => word))
    return namesOf(needed).filter(name => needed.some(term => isClue(term, name, inDiagnosis)))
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

const searches = new WeakMap<readonly Guide[], GuideSearch>()

/** A list of guides is indexed at the first word typed, not at start-up. */
export function searchGuides(guides: readonly Guide[], query: string): GuideMatch[] {
  const words = wordsOf(query)
  if (words.length === 0) {
    return []
  }
  const search = searches.get(guides) ?? new GuideSearch(guides)
  searches.set(guides, search)
  return search.find(words)
}
