import type { Language } from '@/shared/i18n'
import type { Guide } from '../model/guide'
import { Speller } from '../search/speller'
import { ASKING_WORDS, EVERYDAY_WORDS } from './searchVocabulary'
import { splitWords, stemLine, Stems } from './stems'
import type { Volume } from './volume'

const WORDS_A_STEP = 200

/** The volumes of one language that are in memory, and what is known about their words. */
export class PassageIndex {
  readonly volumes = new Map<string, Volume>()
  readonly speller = new Speller()
  readonly stems: Stems
  readonly askingStems: Set<string>
  /** For the `stemLine` of a wording, the stems of the wordings that guides use for it. */
  readonly everyday = new Map<string, string[][]>()
  private readonly everydayStems = new Set<string>()
  private readonly titles = new WeakMap<object, Map<string, string>>()

  constructor(readonly language: Language) {
    const stems = (this.stems = new Stems(language))
    this.askingStems = new Set(stems.ofText(ASKING_WORDS[language]))
    for (const line of EVERYDAY_WORDS[language].trim().split('\n')) {
      const [typed = [], written = []] = line.split('>').map(side => side.split(',').map(text => stems.ofText(text)))
      typed.concat(written).forEach(wording => this.everyday.set(stemLine(wording), written))
    }
    for (const word of splitWords(EVERYDAY_WORDS[language]).filter(each => stems.ofWord(each))) {
      this.speller.add(word)
      this.everydayStems.add(stems.ofWord(word))
    }
  }

  /** Pauses now and then, where the caller may let other work run. */
  *add(name: string, volume: Volume): Generator<undefined, void> {
    for (let from = 0; from < volume.words.length; from += WORDS_A_STEP) {
      volume.words.slice(from, from + WORDS_A_STEP).forEach(word => this.speller.add(word))
      yield
    }
    this.volumes.set(name, volume)
  }

  /** How many passages hold the stem, or how many there are. */
  count(stem?: string): number {
    let sum = 0
    for (const { counts, passages } of this.volumes.values()) {
      sum += stem === undefined ? passages.length : (counts.get(stem) ?? 0)
    }
    return sum
  }

  /** The `stemLine` of each guide's title, by its id. */
  titleLines(guidesById: ReadonlyMap<string, Guide>): Map<string, string> {
    const lines =
      this.titles.get(guidesById) ??
      new Map([...guidesById].map(([id, { title }]) => [id, stemLine(this.stems.ofText(title))]))
    this.titles.set(guidesById, lines)
    return lines
  }

  /** True of a word that needs no correcting. */
  knows(word: string): boolean {
    const stem = this.stems.ofWord(word)
    return !stem || this.askingStems.has(stem) || this.everydayStems.has(stem) || this.count(stem) > 0
  }
}
