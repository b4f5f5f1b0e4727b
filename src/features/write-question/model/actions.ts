import { newQuestion, questions, type Question } from '@/entities/question'
import { newId } from '@/shared/lib'
import type { Services } from '@/shared/records'

/** The words of a question, whom it is for, and what it is about. */
export type Wording = Pick<Question, 'text'> &
  Partial<Pick<Question, 'doctorId' | 'guideId' | 'linkedSymptomTypeIds' | 'linkedMedicationIds'>>

/** True when these words already wait to be put to that doctor. */
export function isOnList(all: readonly Question[], { text, doctorId }: Wording): boolean {
  return all.some(
    other =>
      other.status === 'open' && other.text === text && (!doctorId || !other.doctorId || other.doctorId === doctorId),
  )
}

/** Adds a new open question, so that any earlier one with these words keeps its answer. */
export function addQuestion({ records, device }: Services, wording: Wording) {
  const { text, doctorId, guideId, linkedSymptomTypeIds = [], linkedMedicationIds = [] } = wording
  const links = { doctorId, guideId, linkedSymptomTypeIds, linkedMedicationIds }
  return records.change(change =>
    change.put(questions, { ...newQuestion(newId(), text, device.clock.now()), ...links }),
  )
}

export function starQuestion({ records }: Services, id: string, starred: boolean) {
  return records.change(change => change.patch(questions, id, { starred }))
}

export function deleteQuestion({ records }: Services, question: Question) {
  return records.remove(questions, question)
}
