import SearchableMap from 'minisearch/SearchableMap'
import { numbersFrom } from '@/shared/lib'

const SHORTEST_CORRECTED = 4
/** From how many sounds a word may have one wrong, and two. With less care, "hospice" becomes "office". */
const ONE_SLIP = 5
const TWO_SLIPS = 8

const SOUNDS: Record<string, string> = {
  ...{ ph: 'f', ck: 'k', ce: 'se', ci: 'si', cy: 'si', c: 'k', q: 'k', x: 'ks', sh: 'x', z: 's', y: 'i', h: '' },
  ...{ ae: 'e', oe: 'e', oa: 'o', ou: 'o', eu: 'u', oo: 'u', gue: 'g' },
}
const SPELLINGS = new RegExp(Object.keys(SOUNDS).join('|'), 'g')

/** One form for spellings that sound alike, such as "limfoma" and "lymphoma". */
function soundOf(word: string): string {
  return word
    .replace(SPELLINGS, (letters, at) => (letters === 'h' && at === 0 ? letters : (SOUNDS[letters] ?? letters)))
    .replace(/(.)\1+|e$/g, '$1')
}

function withNeighboursSwapped(word: string): string[] {
  return numbersFrom(1, word.length - 1).map(at => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1))
}

/** Finds the known words that a mistyped or unfinished one may be. */
export class Speller {
  private readonly words = new Set<string>()
  /** By first sound, which people seldom get wrong, and then by the whole sound. */
  private readonly sounds = new Map<string, SearchableMap<string[]>>()

  add(word: string) {
    if (!this.words.has(word)) {
      const sound = soundOf(word)
      const alike = this.sounds.get(sound.charAt(0)) ?? new SearchableMap<string[]>()
      alike.fetch(sound, () => []).push(word)
      this.sounds.set(sound.charAt(0), alike)
      this.words.add(word)
    }
  }

  has(word: string): boolean {
    return this.words.has(word)
  }

  completionsOf(start: string): string[] {
    // The last letter's sound may depend on the next.
    const sound = soundOf(start).slice(0, -1)
    const alike = this.sounds.get(sound.charAt(0))?.atPrefix(sound).values() ?? []
    return [...alike].flat().filter(word => word.startsWith(start))
  }

  /** The nearest only: words that sound the same, or else those with the fewest wrong letters. */
  correctionsOf(typed: string): string[] {
    const sound = soundOf(typed)
    const alike = this.sounds.get(sound.charAt(0))
    if (typed.length < SHORTEST_CORRECTED || /\d/.test(typed)) {
      return []
    }
    let found = [...(alike?.get(sound) ?? []), ...withNeighboursSwapped(typed).filter(word => this.words.has(word))]
    for (const [index, shortest] of [ONE_SLIP, TWO_SLIPS].entries()) {
      if (alike && found.length === 0 && sound.length >= shortest) {
        found = [...alike.fuzzyGet(sound, index + 1).values()].flatMap(([words]) => words)
      }
    }
    return found.filter(word => Math.abs(word.length - typed.length) <= 2)
  }
}
