import { newQuestion, questions, withAnswer, type Question } from '@/entities/question'
import { visits } from '@/entities/visit'
import type { Seeding } from './seeding'

const LAST_VISIT = -10

export function addQuestions({ change, day, at, id }: Seeding) {
  const ask = (offset: number, text: string, fields: Partial<Question> = {}) =>
    change.put(questions, {
      ...newQuestion(id(), text, Date.parse(at(offset, '18:00'))),
      doctorId: 'oncologist',
      ...fields,
    })
  const answer = (question: Question, text: string) => {
    change.put(questions, withAnswer(question, text, Date.parse(at(LAST_VISIT, '11:00'))))
    return { questionId: question.id, question: question.text, answer: text }
  }

  ask(-7, 'Is there anything more I can try for the nausea in the first days?', {
    linkedSymptomTypeIds: ['nausea'],
    linkedMedicationIds: ['ondansetron'],
  })
  ask(-5, 'The tingling lasts longer with each cycle. Will it go away?', {
    starred: true,
    linkedSymptomTypeIds: ['neuropathy'],
  })
  ask(-4, 'Can I travel in the rest week?')
  ask(-3, 'When is the next scan?', { doctorId: undefined, guideId: 'colon' })
  ask(-2, 'When can I lift my grandson again?', { doctorId: 'surgeon' })

  change.put(visits, {
    id: id(),
    doctorId: 'oncologist',
    doctorName: 'Dr Okafor',
    day: day(LAST_VISIT),
    finished: true,
    notes: 'Cycle 3 goes ahead as planned. Bring the tablet boxes next time.',
    answers: [
      answer(
        ask(-16, 'My hands are red and sore. Should the dose change?', {
          linkedSymptomTypeIds: ['hands'],
          linkedMedicationIds: ['capecitabine'],
        }),
        'She lowered it from cycle 3, and will look again next time.',
      ),
      answer(ask(-14, 'Can the infusion be later in the morning?'), 'Yes. The day unit will book 10:00 from now on.'),
    ],
  })
}
