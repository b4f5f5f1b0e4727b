import type { Doctor } from '@/entities/doctor'
import type { Question } from '@/entities/question'
import { fold } from '@/shared/lib'

const folded = new WeakMap<Question, string>()

function wordsOf(question: Question): string {
  const words = folded.get(question) ?? fold(`${question.text} ${question.answer ?? ''}`)
  folded.set(question, words)
  return words
}

/** Those with every word somewhere in their text, their answer or their doctor's name. */
export function searchQuestions(list: readonly Question[], query: string, doctors: readonly Doctor[]) {
  // "Dr." finds "Dr", and "2.5" stays whole.
  const words = fold(query)
    .split(/[.,]*(?: |$)/)
    .filter(Boolean)
  const names = new Map<string | undefined, string>(doctors.map(({ id, name }) => [id, fold(name)]))
  return list.filter(question =>
    words.every(word => wordsOf(question).includes(word) || names.get(question.doctorId)?.includes(word)),
  )
}
