import { measurements } from '@/entities/measurement'
import { medications } from '@/entities/medication'
import { newQuestion, questions, withAnswer } from '@/entities/question'
import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { visits } from '@/entities/visit'
import { SUGGESTED_QUESTIONS } from '@/features/write-question'
import type { Seeding } from './seeding'
import { SYMPTOMS } from './treatment'

/** With the present week, five years come to 20,000 entries, 10,000 doses, 500 questions and 60 medications. */
const PER_YEAR = { entries: 3995.2, medications: 10.8, questions: 98.6, temperatures: 200 }
const COURSE_DAYS = 98
const QUESTIONS_A_VISIT = 8
const PAST_SYMPTOMS = ['Pain', 'Constipation', 'Mouth sores', 'Trouble sleeping']
const PAST_DRUGS = ['Omeprazole', 'Gabapentin', 'Ferrous sulfate', 'Folic acid', 'Senna', 'Loratadine']
const TEXTS = Object.values(SUGGESTED_QUESTIONS).flat()

/** Years of heavy use that end a week ago. */
export function addHistory(seeding: Seeding, years: number) {
  const { change, random, day, at, near, id } = seeding
  const span = years * 365
  const pick = (list: readonly string[]) => list[Math.floor(random() * list.length)] ?? ''
  const spread = (perYear: number, add: (offset: number, index: number) => unknown) => {
    const count = Math.round(perYear * years)
    for (let index = 0; index < count; index++) {
      add(Math.floor((index / count) * span) - span - 6, index)
    }
  }

  const current = SYMPTOMS.map(symptom => symptom.id)
  const past = PAST_SYMPTOMS.map(
    name => change.put(symptomTypes, { id: id(), name, inCheckIn: false, createdAt: at(-span, '09:00') }).id,
  )
  spread(PER_YEAR.entries, (offset, index) =>
    change.put(symptomEntries, {
      id: id(),
      symptomTypeId: pick(offset < -span / 2 && random() < 0.5 ? past : current),
      severity: Math.floor(2.5 + 2 * Math.sin(offset / 90) + 2 * random() + 4.4 * random() ** 60),
      recordedAt: near(offset, `${10 + (index % 11)}:00`),
      notes: random() < 0.1 ? 'Worse after the walk to the shops, and better once I had rested.' : undefined,
    }),
  )

  spread(PER_YEAR.temperatures, offset =>
    change.put(measurements, {
      id: id(),
      measure: 'temperature',
      value: Math.round(362 + random() * 12) / 10,
      unit: '°C',
      recordedAt: near(offset, '07:30'),
    }),
  )

  spread(PER_YEAR.medications, offset => {
    const range = { from: day(offset - COURSE_DAYS), to: day(offset) }
    const medication = change.put(medications, {
      id: id(),
      name: pick(PAST_DRUGS),
      doseAmount: 1,
      doseUnit: 'tablet',
      frequency: { timesPerPeriod: 2, period: 'day' },
      schedule: { times: ['08:00', '20:00'] },
      changes: [],
      photoUris: [],
      startDate: range.from,
      stopDate: range.to,
      createdAt: at(offset - COURSE_DAYS, '07:00'),
    })
    seeding.markDoses(medication, range)
  })

  let questionIds: string[] = []
  spread(PER_YEAR.questions, offset => {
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
