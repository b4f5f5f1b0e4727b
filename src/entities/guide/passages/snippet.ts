import type { PassageMatch } from './searchPassages'

export interface SnippetPart {
  text: string
  /** A word that was searched for. */
  wanted: boolean
}

const WORD = /([\p{L}\p{N}]+(?:['’]\p{L}+)?)/gu
const SENTENCE_END = /[.?!] (?=[^a-z])/g
const LENGTH = 190
/** The most that is shown before the word found. A sentence's start often holds its "not" or "rarely". */
const LONGEST_LEAD = 150
const SHORT_LEAD = 70
const MOST_FINDS = 50

type Source = Pick<PassageMatch, 'text' | 'weightOf'>

/** Where the stretch that holds the most of the query begins. */
function richestOffset({ text, weightOf }: Source): number {
  const finds = [...text.matchAll(WORD)]
    .map(({ 0: word, index }) => ({ word: word.toLowerCase(), index, weight: weightOf(word) }))
    .filter(({ weight }) => weight > 0)
    .slice(0, MOST_FINDS)
  const richness = finds.map(({ index: from }) => {
    const near = finds.filter(({ index }) => index >= from && index < from + SHORT_LEAD)
    return [...new Map(near.map(({ word, weight }) => [word, weight])).values()].reduce((sum, weight) => sum + weight)
  })
  return finds[richness.indexOf(Math.max(...richness))]?.index ?? 0
}

/** A few lines of a passage around the words found, from the start of their sentence where that is near. */
export function snippetOf(match: Source): SnippetPart[] {
  const { text, weightOf } = match
  const found = richestOffset(match)
  const breaks = [...text.matchAll(SENTENCE_END)].map(({ index }) => index + 2)
  const sentence = breaks.filter(offset => offset <= found).at(-1) ?? 0
  const start = found - sentence <= LONGEST_LEAD ? sentence : text.lastIndexOf(' ', found - SHORT_LEAD) + 1
  const limit = Math.max(start + LENGTH, found + SHORT_LEAD + 20)
  const sentenceEnd = [...breaks, text.length + 1].filter(offset => offset > found && offset <= limit + 1).at(-1)
  const lastSpace = text.lastIndexOf(' ', limit)
  const cut = lastSpace > found ? lastSpace : limit
  const shown =
    (start === sentence ? '' : '…') + (sentenceEnd ? text.slice(start, sentenceEnd - 1) : `${text.slice(start, cut)}…`)

  const parts: SnippetPart[] = []
  for (const [position, piece] of shown.split(WORD).entries()) {
    const wanted = position % 2 === 1 && weightOf(piece) > 0
    const last = parts.at(-1)
    if (last?.wanted === wanted) {
      last.text += piece
    } else if (piece) {
      parts.push({ text: piece, wanted })
    }
  }
  return parts
}
