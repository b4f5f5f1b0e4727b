import MiniSearch, { type Options } from 'minisearch'
import { isLinkLabel, passagesOf, type Passage } from '../html/passages'
import { withoutCode } from '../html/withoutCode'
import type { GuideText, SectionKey } from '../model/guide'
import { splitWords, stemLine, type Stems } from './stems'

/** A heading of one guide, or the start of a section that has none. */
export interface Place {
  guideId: string
  section: SectionKey
  heading?: string
  /** A `stemLine` of the heading, and of one directly above it. */
  stems: string
}

export interface IndexedPassage {
  text: string
  /** A `stemLine` of the text, with a full stop between sentences so that no phrase spans two. */
  stems: string
  isLabel: boolean
  /** Positions in the volume's places: one for each guide that has this text. */
  places: number[]
}

interface Contents {
  passages: IndexedPassage[]
  places: Place[]
  /** As they are spelt. */
  words: string[]
  /** How many passages hold each stem. */
  counts: [string, number][]
}

/** The searchable text of a few guides. Each volume is built, stored and read on its own. */
export interface Volume extends Omit<Contents, 'counts'> {
  counts: Map<string, number>
  /** Its ids are positions in `passages`. */
  index: MiniSearch
}

const SENTENCE_END = /[.?!·] /
const OPTIONS: Options = { fields: ['stems'], tokenize: line => line.split(' '), processTerm: stem => stem }

/** Pauses after each passage, where the caller may let other work run. */
export function* buildVolume(texts: readonly GuideText[], stemmer: Stems): Generator<undefined, Volume> {
  const index = new MiniSearch(OPTIONS)
  const byText = new Map<string, IndexedPassage>()
  const places: Place[] = []
  const words = new Set<string>()
  const counts = new Map<string, number>()

  function stemsOf(text: string): string[] {
    const telling = splitWords(text).filter(word => stemmer.ofWord(word))
    telling.forEach(word => words.add(word))
    return telling.map(word => stemmer.ofWord(word))
  }

  function add(passage: Passage, headingStems: string[]): IndexedPassage {
    const sentences = passage.text.split(SENTENCE_END).map(stemsOf)
    const stems = sentences.map(sentence => sentence.join(' '))
    const indexed = [...headingStems, ...sentences.flat()]
    new Set(indexed).forEach(stem => counts.set(stem, (counts.get(stem) ?? 0) + 1))
    index.add({ id: byText.size, stems: indexed.join(' ') })
    const added = {
      text: passage.text,
      stems: stemLine([stems.join(' . ')]),
      isLabel: isLinkLabel(passage),
      places: [],
    }
    byText.set(passage.text, added)
    return added
  }

  for (const { id: guideId, sections } of texts) {
    const placed = new Set<IndexedPassage>()
    for (const { key: section, html } of sections) {
      let headings: string[] | undefined
      for (const passage of passagesOf(withoutCode(html))) {
        // A heading's words find only the first passage under it.
        const isFirst = passage.headings !== headings
        const headingStems = isFirst ? stemsOf(passage.headings.join(' ')) : []
        if (isFirst) {
          headings = passage.headings
          places.push({ guideId, section, heading: headings.at(-1), stems: stemLine(headingStems) })
        }
        const indexed = byText.get(passage.text) ?? add(passage, headingStems)
        if (!placed.has(indexed)) {
          placed.add(indexed)
          indexed.places.push(places.length - 1)
        }
        yield
      }
    }
  }
  return { passages: [...byText.values()], places, words: [...words], counts, index }
}

/** Two lines of JSON, since the library reads its own in steps. */
export function* volumeToText({ index, counts, ...rest }: Volume): Generator<undefined, string> {
  const contentsLine = JSON.stringify({ ...rest, counts: [...counts] } satisfies Contents)
  yield
  const plainIndex = index.toJSON()
  yield
  return `${contentsLine}\n${JSON.stringify(plainIndex)}`
}

/** Rejects when the text is damaged. */
export async function volumeFromText(text: string): Promise<Volume> {
  const [contentsLine = '', indexLine = ''] = text.split('\n')
  const index = await MiniSearch.loadJSONAsync(indexLine, OPTIONS)
  const contents = JSON.parse(contentsLine) as Contents
  return { ...contents, counts: new Map(contents.counts), index }
}
