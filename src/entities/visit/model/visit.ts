import * as z from 'zod'
import { sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const VISIT_NOTES_LIMIT = 10_000

const schema = z.object({
  id: stored.id,
  doctorId: stored.id.optional(),
  /** Kept so that the visit outlives its doctor's record. */
  doctorName: stored.text(80),
  day: stored.day,
  finished: z.boolean(),
  notes: stored.text(VISIT_NOTES_LIMIT).optional(),
  /** The questions answered at the visit. */
  questionIds: z.array(stored.id),
})

export type Visit = z.infer<typeof schema>

export const visits = defineKind<Visit>({
  key: 'visits',
  label: 'visits.records',
  scope: 'personal',
  version: 1,
  schema,
  partOf: ({ day }) => day.slice(0, 4),
  links: { doctorId: 'doctors', questionIds: 'questions' },
})

export function openVisitWith(all: readonly Visit[], doctorId: string): Visit | undefined {
  return all.find(visit => visit.doctorId === doctorId && !visit.finished)
}

/** The latest past visit before a day, with this doctor or, when none is given, with anyone. */
export function lastVisitBefore(all: readonly Visit[], day: string, doctorId?: string): Visit | undefined {
  return pastVisits(all).find(visit => visit.day < day && (!doctorId || visit.doctorId === doctorId))
}

/** Newest first. A visit whose doctor was deleted can no longer be finished, so it counts as past. */
export function pastVisits(all: readonly Visit[]): Visit[] {
  return sortBy(
    all.filter(({ finished, doctorId }) => finished || !doctorId),
    ({ day }) => day,
  ).reverse()
}
