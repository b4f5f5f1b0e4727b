import * as z from 'zod'
import { sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const VISIT_NOTES_LIMIT = 10_000

/** A copy, so that the visit stays as it happened whatever becomes of the question. */
const filedAnswer = z.object({
  questionId: stored.id,
  question: z.string().min(1),
  /** Missing only where format 1 had already lost it. */
  answer: z.string().min(1).optional(),
  /** Only from format 1, for an answer dated after the visit, which may not be the one given there. */
  writtenOn: stored.day.optional(),
})

const schema = z.object({
  id: stored.id,
  doctorId: stored.id.optional(),
  /** Kept so that the visit outlives its doctor's record. */
  doctorName: stored.text(80),
  day: stored.day,
  finished: z.boolean(),
  notes: stored.text(VISIT_NOTES_LIMIT).optional(),
  answers: z.array(filedAnswer),
})

export type Visit = z.infer<typeof schema>
export type FiledAnswer = z.infer<typeof filedAnswer>

export const visits = defineKind<Visit>({
  key: 'visits',
  label: 'visits.records',
  scope: 'personal',
  version: 2,
  schema,
  partOf: ({ day }) => day.slice(0, 4),
  links: { doctorId: 'doctors' },
})

export function openVisitOn(all: readonly Visit[], doctorId: string, day: string): Visit | undefined {
  return all.find(visit => visit.doctorId === doctorId && visit.day === day && !visit.finished)
}

export function newestFirst(all: readonly Visit[]): Visit[] {
  return sortBy(all, ({ day }) => day).reverse()
}

/** The latest finished visit before a day, with this doctor or, when none is given, with anyone. */
export function lastVisitBefore(all: readonly Visit[], day: string, doctorId?: string): Visit | undefined {
  return newestFirst(all).find(visit => visit.finished && visit.day < day && (!doctorId || visit.doctorId === doctorId))
}

export function answerTo(visit: Visit | undefined, questionId: string): FiledAnswer | undefined {
  return visit?.answers.find(filed => filed.questionId === questionId)
}
