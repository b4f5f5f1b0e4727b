import { newQuestion, questions, withAnswer } from '@/entities/question'
import { visits, type FiledAnswer } from '@/entities/visit'
import { suggestedQuestions, TOPICS } from '@/features/write-question'
import { numbersFrom } from '@/shared/lib'
import { addAppointments, addPastAppointments } from './appointments'
import { addDoctors } from './doctors'
import { addQuestions } from './questions'
import type { Seeding } from './seeding'

/** With the present week, five years come to 500 questions. */
const QUESTIONS_A_YEAR = 98.6
const QUESTIONS_A_VISIT = 8

export function addVisits(seeding: Seeding) {
  addDoctors(seeding)
  addAppointments(seeding)
  addQuestions(seeding)
}

export function addPastVisits(seeding: Seeding, years: number) {
  const { change, day, at, id, pick, spread } = seeding
  const texts = TOPICS.flatMap(suggestedQuestions)
  const current = ['fatigue', 'nausea', 'neuropathy', 'hands']
  const answer = 'We talked it through, and will come back to it next time.'
  let answers: FiledAnswer[] = []
  addPastAppointments(seeding, years)
  spread(years, QUESTIONS_A_YEAR, offset => {
    const time = Date.parse(at(offset - 20, '11:00'))
    const question = {
      ...newQuestion(id(), pick(texts), time),
      doctorId: 'oncologist',
      linkedSymptomTypeIds: [pick(current)],
    }
    change.put(questions, withAnswer(question, answer, time))
    answers.push({ questionId: question.id, question: question.text, answer })
    if (answers.length === QUESTIONS_A_VISIT) {
      const doctor = { doctorId: 'oncologist', doctorName: 'Dr Okafor' }
      change.put(visits, { id: id(), ...doctor, day: day(offset - 20), finished: true, answers })
      answers = []
    }
  })
}

/** Brings the open questions to 500. */
export function addManyQuestions({ change, at, id, pick }: Seeding) {
  const texts = TOPICS.flatMap(suggestedQuestions)
  numbersFrom(1, 495).forEach(() =>
    change.put(questions, { ...newQuestion(id(), pick(texts), Date.parse(at(-1, '18:00'))), doctorId: 'oncologist' }),
  )
}
