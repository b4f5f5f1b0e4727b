import { Speller } from './speller'

/** Known words that a typed word may mean, each with its distance from what was typed. */
export type Meanings = Map<string, number>

export const DISTANCE = { same: 0, start: 1, stem: 2, inside: 4 }
const SHORTEST_PART = 3
const SHORTEST_STEM = 4
const LONGEST_ENDING = 3

/** "ovary" and "ovarian", or "pancreas" and "pancreatic". */
function sharesStem(typed: string, known: string, longestEnding: number): boolean {
  const stem = typed.slice(0, -1)
  return stem.length >= SHORTEST_STEM && known.startsWith(stem) && known.length - stem.length <= longestEnding
}

function distanceBetween(typed: string, known: string): number | undefined {
  if (known.startsWith(typed)) {
    return known === typed ? DISTANCE.same : DISTANCE.start
  }
  if (typed.length >= SHORTEST_PART && known.includes(typed)) {
    return DISTANCE.inside
  }
  // Known words have "e" for "ae" and "oe", and typing may have stopped between the two letters.
  const halfwayThroughPair = known.startsWith(typed.replace(/[ao]$/, 'e'))
  return halfwayThroughPair || sharesStem(typed, known, LONGEST_ENDING) ? DISTANCE.stem : undefined
}

/** Every word of every title and synonym, once. */
export class NameWords {
  private speller: Speller | undefined

  constructor(private readonly words: readonly string[]) {}

  meaningsOf(typed: string): Meanings {
    const meanings: Meanings = new Map()
    const opening = typed.slice(0, SHORTEST_STEM)
    for (const known of this.words.filter(word => word.includes(opening))) {
      const distance = distanceBetween(typed, known)
      if (distance !== undefined) {
        meanings.set(known, distance)
      }
    }
    return meanings
  }

  /** Two known words that were run together, or else the word as it is. */
  partsOf(typed: string): string[] {
    const isPart = (word: string) => word.length >= SHORTEST_PART && this.words.includes(word)
    const first = this.words.find(word => typed.startsWith(word) && isPart(word) && isPart(typed.slice(word.length)))
    return first && !isPart(typed) ? [first, typed.slice(first.length)] : [typed]
  }

  /** The meanings of a word that may be mistyped. */
  correctionsOf(typed: string): Meanings {
    const meanings = this.meaningsOf(typed)
    if (meanings.size > 0 || typed.length < SHORTEST_STEM) {
      return meanings
    }
    const stemmed = this.words.filter(word => sharesStem(typed, word, Infinity))
    // A correction costs nothing, or a name that lacks the word would rank above one that has it.
    return new Map([
      ...stemmed.map(word => [word, DISTANCE.stem] as const),
      ...this.spellingsOf(typed).map(word => [word, DISTANCE.same] as const),
    ])
  }

  private spellingsOf(typed: string): string[] {
    if (!this.speller) {
      this.speller = new Speller()
      this.words.forEach(word => this.speller?.add(word))
    }
    return this.speller.correctionsOf(typed)
  }
}
