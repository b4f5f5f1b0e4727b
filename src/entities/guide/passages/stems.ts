import { stemmer } from 'stemmer'
import type { Language } from '@/shared/i18n'
import { FILLER_WORDS } from './searchVocabulary'

const STAGES = new Map(Object.entries({ i: '1', ii: '2', iii: '3', iv: '4' }))
const STAGE_WORDS = ['stage', 'stages', 'grade', 'estadio', 'etapa']
const LONGEST_WORD = 40

/** The library would make one word of "mucositis" and "mucosal", and spell "ray" with an i. */
function englishStem(word: string): string {
  const stem = word.endsWith('itis') ? word : stemmer(word)
  return /[aeou]i$/.test(stem) ? word.slice(0, stem.length) : stem
}

/** Takes off only number and gender, which is most of what differs between a question and a guide. */
function spanishStem(word: string): string {
  return word.length > 4 ? word.replace(/ces$/, 'z').replace(/[aeo]s?$/, '') : word.replace(/(...)[aeos]$/, '$1')
}

/** Without case, accents or punctuation. "Stage IV" reads as "stage 4". */
export function splitWords(text: string): string[] {
  const plain = text.normalize('NFKD').toLowerCase()
  const words = plain.replace(/[\u0300-\u036f'’]/g, '').match(/[a-z0-9]+/g) ?? []
  return words.map(
    (word, at) => (STAGES.has(word) && STAGE_WORDS.includes(words[at - 1] ?? '') && STAGES.get(word)) || word,
  )
}

/** Reduces one language's words to the forms that are indexed. */
export class Stems {
  /** A filler word has an empty stem. */
  private readonly known: Map<string, string>

  constructor(readonly language: Language) {
    this.known = new Map(splitWords(FILLER_WORDS[language]).map(word => [word, '']))
  }

  ofWord(word: string): string {
    let stem = this.known.get(word)
    if (stem === undefined) {
      const stemOf = this.language === 'es' ? spanishStem : englishStem
      stem = word.length > LONGEST_WORD ? '' : stemOf(word)
      this.known.set(word, stem)
    }
    return stem
  }

  ofText(text: string): string[] {
    return splitWords(text)
      .map(word => this.ofWord(word))
      .filter(Boolean)
  }
}

/** Stems with a space on both sides of each, so that `includes` finds a whole word or phrase. */
export const stemLine = (stems: readonly string[]) => ` ${stems.join(' ')} `
