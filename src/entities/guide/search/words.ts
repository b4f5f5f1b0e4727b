import { fold } from '@/shared/lib'
import { DIAGNOSIS_WORDS, JOINING_WORDS } from './nameVocabulary'

const JOINING = new Set(JOINING_WORDS.split(' '))

/** One form for British and American spellings, and for singular and plural. It need not be a real word. */
function plainSpelling(word: string): string {
  return word
    .replace(/[ao]e/g, 'e')
    .replace(/(..)our/, '$1or')
    .replace(/(..[^s])s$/, '$1')
}

/** The words that count, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const words = fold(text)
    .replace(/['’]/g, '')
    .replace(/\b([a-z])\./g, '$1')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
  const telling = words.filter(word => !JOINING.has(word))
  // On its own, "an" is the start of "anal".
  return [...new Set((telling.length > 0 ? telling : words).map(plainSpelling))]
}

const DIAGNOSES = new Set(wordsOf(DIAGNOSIS_WORDS))

/** Tells "lung cancer" from "lung function". */
export const namesDiagnosis = (words: string[]) => words.some(word => DIAGNOSES.has(word) || /...oma$/.test(word))
