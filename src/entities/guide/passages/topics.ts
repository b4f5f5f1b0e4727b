import { sortBy } from '@/shared/lib'
import type { PassageIndex } from './passageIndex'
import { splitWords, stemLine } from './stems'

/** One way of writing a topic. */
interface Wording {
  stems: string[]
  /** Their `stemLine`. */
  line: string
  /** The stem that the fewest passages hold, and how many do. */
  rarest: string
  count: number
  /** The user's own, and not from the table of everyday words. */
  isTyped: boolean
}

/** One thing that a query asks about: a word, or a phrase with a meaning of its own. */
export interface Topic {
  wordings: Wording[]
  /** Its stems, when it was typed as several words. They count for something even apart. */
  typedPhrase?: string[]
  /** At most this many passages hold it. */
  count: number
  /** The rarer, the more. */
  weight: number
  /** Such as "help" or "cancer". */
  isAsking: boolean
}

const MOST_WORDS = 12
const LONGEST_PHRASE = 4
const SHORTEST_START = 3
const MOST_GUESSES = 3
const ASKING_WEIGHT = 0.5
/** Of a word that no guide has. It stops the rest of the query from passing for the whole. */
const UNKNOWN_WEIGHT = 3
/** A very rare word is as often a stray one as the point of the query. */
const MOST_WEIGHT = 6

/** The stems that a typed word may stand for, the likeliest first. */
function readingsOf(word: string, index: PassageIndex, isLast: boolean): string[] {
  const { speller, stems } = index
  const completions = isLast && word.length >= SHORTEST_START ? speller.completionsOf(word) : []
  const guesses = completions.length > 0 ? completions : speller.correctionsOf(word)
  const found = [...new Set((guesses.length > 0 ? guesses : [word]).map(guess => stems.ofWord(guess)))]
  return sortBy(found, stem => -index.count(stem)).slice(0, completions.length > 0 ? MOST_GUESSES : 1)
}

/** "Gall bladder" is one word in the guides. */
function withHalvesJoined(words: string[], index: PassageIndex): string[] {
  const joined: string[] = []
  for (const word of words) {
    const half = joined.at(-1) ?? ''
    const isSecondHalf = index.stems.ofWord(word) && half.length > 2 && index.speller.has(half + word)
    joined.push(isSecondHalf ? joined.pop() + word : word)
  }
  return joined
}

function topicOf(typed: string[][], everyday: string[][], index: PassageIndex): Topic {
  const byLine = new Map([...everyday, ...typed].map(stems => [stemLine(stems), stems]))
  const wordings = [...byLine].flatMap(([line, stems]) => {
    const counts = stems.map(stem => index.count(stem))
    const count = Math.min(...counts)
    return count > 0
      ? { stems, line, count, isTyped: typed.includes(stems), rarest: stems[counts.indexOf(count)] ?? '' }
      : []
  })
  const count = wordings.reduce((sum, wording) => sum + wording.count, 0)
  const isAsking = typed.every(stems => stems.every(stem => index.askingStems.has(stem)))
  const rarity = count > 0 ? Math.min(MOST_WEIGHT, Math.log(1 + index.count() / count)) : UNKNOWN_WEIGHT
  const typedPhrase = typed.find(stems => stems.length > 1)
  return { wordings, typedPhrase, count, isAsking, weight: isAsking ? ASKING_WEIGHT : rarity }
}

/** What a query asks of one index. A word is never corrected when any of the languages in use has it. */
export function topicsOf(query: string, index: PassageIndex, inUse: readonly PassageIndex[]): Topic[] {
  const typed = withHalvesJoined(splitWords(query), index)
  const isFiller = (word: string) => inUse.some(({ stems }) => !stems.ofWord(word))
  const readings = typed
    .filter(word => !isFiller(word))
    .slice(0, MOST_WORDS)
    .map(word =>
      inUse.some(each => each.knows(word))
        ? [index.stems.ofWord(word)]
        : readingsOf(word, index, word === typed.at(-1)),
    )

  const topics: Topic[] = []
  while (readings.length > 0) {
    const phrase = readings.slice(0, LONGEST_PHRASE).map(([likeliest = '']) => likeliest)
    while (phrase.length > 1 && !index.everyday.has(stemLine(phrase))) {
      phrase.pop()
    }
    const [first = []] = readings.splice(0, phrase.length)
    const asTyped = phrase.length > 1 ? [phrase] : first.map(stem => [stem])
    topics.push(topicOf(asTyped, index.everyday.get(stemLine(phrase)) ?? [], index))
  }
  return topics
}
