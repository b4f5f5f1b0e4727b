import * as z from 'zod'
import { isoOf, sortBy, stampAt, stampDay, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const QUESTION_LIMITS = { text: 500, answer: 2000 } as const

const schema = z.object({
  id: stored.id,
  text: stored.text(QUESTION_LIMITS.text),
  doctorId: stored.id.optional(),
  guideId: stored.text(200).optional(),
  linkedSymptomTypeIds: z.array(stored.id),
  linkedMedicationIds: z.array(stored.id),
  answer: stored.text(QUESTION_LIMITS.answer).optional(),
  answeredAt: stored.instant.optional(),
  answeredOffset: stored.offset.optional(),
  forNextAppointment: z.boolean(),
  starred: z.boolean(),
  status: z.enum(['open', 'answered']),
  calendarEventId: z.string().optional(),
  createdAt: stored.instant,
  updatedAt: stored.instant,
})

export type Question = z.infer<typeof schema>

export const questions = defineKind<Question>({
  key: 'questions',
  label: 'questions.records',
  scope: 'personal',
  version: 2,
  schema,
  upgrades: { 1: question => question },
  partOf: ({ createdAt }) => createdAt.slice(0, 4),
  links: { doctorId: 'doctors', linkedSymptomTypeIds: 'symptomTypes', linkedMedicationIds: 'medications' },
  deviceFields: ['calendarEventId'],
})

export function newQuestion(id: string, text: string, now: number): Question {
  return {
    id,
    text,
    linkedSymptomTypeIds: [],
    linkedMedicationIds: [],
    forNextAppointment: true,
    starred: false,
    status: 'open',
    createdAt: isoOf(now),
    updatedAt: isoOf(now),
  }
}

/** The answer decides the status. Its date is set at the first answer, and cleared with it. */
export function withAnswer(question: Question, answer: string | undefined, now: number): Question {
  const updated = { ...question, updatedAt: isoOf(now) }
  const { at, offset } = stampAt(now)
  const dated = question.answeredAt ? updated : { ...updated, answeredAt: at, answeredOffset: offset }
  return answer?.trim()
    ? { ...dated, answer, status: 'answered' }
    : { ...updated, answer: undefined, answeredAt: undefined, answeredOffset: undefined, status: 'open' }
}

/** The day where it was answered. */
export function answerDay({ answeredAt, answeredOffset }: Partial<Question>): string | undefined {
  return answeredAt && stampDay({ at: answeredAt, offset: answeredOffset })
}

export function isFlagged({ status, forNextAppointment }: Question): boolean {
  return status === 'open' && forNextAppointment
}

/** Flagged questions for these doctors or for none. With no doctors given, every flagged question. */
export function forVisitWith(all: readonly Question[], doctorIds: readonly string[]): Question[] {
  return all
    .filter(isFlagged)
    .filter(({ doctorId }) => doctorIds.length === 0 || !doctorId || doctorIds.includes(doctorId))
}

/** Starred first, then as they were written. */
export function inAskingOrder(list: readonly Question[]): Question[] {
  return sortBy(list, ({ starred, createdAt }) => `${starred ? 0 : 1}${createdAt}`)
}
