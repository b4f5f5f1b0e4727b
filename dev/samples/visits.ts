import { newQuestion, questions, withAnswer } from '@/entities/question'
import { visits } from '@/entities/visit'
import { SUGGESTED_QUESTIONS } from '@/features/write-question'
import { numbersFrom } from '@/shared/lib'
import { addDoctors } from './doctors'
import { addQuestions } from './questions'
import type { Seeding } from './seeding'

/** With the present week, five years come to 500 questions. */
const QUESTIONS_A_YEAR = 98.6
const QUESTIONS_A_VISIT = 8
const TEXTS = Object.values(SUGGESTED_QUESTIONS).flat()

export function addVisits(seeding: Seeding) {
  addDoctors(seeding)
  addQuestions(seeding)
}

export function addPastVisits({ change, day, at, id, pick, spread }: Seeding, years: number) {
  const current = ['fatigue', 'nausea', 'neuropathy', 'hands']
  let questionIds: string[] = []
  spread(years, QUESTIONS_A_YEAR, offset => {
    const time = Date.parse(at(offset - 20, '11:00'))
    const question = {
      ...newQuestion(id(), pick(TEXTS), time),
      doctorId: 'oncologist',
      linkedSymptomTypeIds: [pick(current)],
    }
    questionIds.push(
      change.put(questions, withAnswer(question, 'We talked it through, and will come back to it next time.', time)).id,
    )
    if (questionIds.length === QUESTIONS_A_VISIT) {
      change.put(visits, {
        id: id(),
        doctorId: 'oncologist',
        doctorName: 'Dr Okafor',
        day: day(offset - 20),
        finished: true,
        questionIds,
      })
      questionIds = []
    }
  })
}

/** Brings the open questions to 500. */
export function addManyQuestions({ change, at, id, pick }: Seeding) {
  numbersFrom(1, 495).forEach(() =>
    change.put(questions, { ...newQuestion(id(), pick(TEXTS), Date.parse(at(-1, '18:00'))), doctorId: 'oncologist' }),
  )
}
