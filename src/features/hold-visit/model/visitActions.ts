import { doctors, type Doctor } from '@/entities/doctor'
import { forVisitWith, inAskingOrder, questions, withAnswer, type Question } from '@/entities/question'
import { openVisitWith, visits, type Visit } from '@/entities/visit'
import { dayOf, newId } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'

/** A visit is stored from the first word typed in it, so that a look at visit mode leaves nothing behind. */
function visitWith(change: Change, { id: doctorId, name: doctorName }: Doctor, now: number): Visit {
  const fresh = { id: newId(), doctorId, doctorName, day: dayOf(now), finished: false, questionIds: [] }
  return openVisitWith(change.all(visits), doctorId) ?? fresh
}

/** Those still to ask and those answered so far, in an order that answering does not change. */
export function questionsOfVisit(all: readonly Question[], doctorId: string, visit: Visit | undefined): Question[] {
  const ids = new Set([...forVisitWith(all, [doctorId]).map(({ id }) => id), ...(visit?.questionIds ?? [])])
  return inAskingOrder(all.filter(({ id }) => ids.has(id)))
}

export function saveAnswer({ records, device }: Services, doctor: Doctor, { id, text }: { id: string; text: string }) {
  const now = device.clock.now()
  return records.change(change => {
    const question = change.get(questions, id)
    const visit = visitWith(change, doctor, now)
    const answered = question && change.put(questions, withAnswer(question, text, now)).status === 'answered'
    if (Boolean(answered) !== visit.questionIds.includes(id)) {
      const others = visit.questionIds.filter(other => other !== id)
      change.put(visits, { ...visit, questionIds: answered ? [...others, id] : others })
    }
  })
}

export function saveVisitNotes({ records, device }: Services, doctor: Doctor, text: string) {
  return records.change(change =>
    change.put(visits, { ...visitWith(change, doctor, device.clock.now()), notes: text.trim() ? text : undefined }),
  )
}

/** Unanswered questions stay flagged, which carries them to the next visit. */
export function finishVisit(
  { records, device }: Services,
  doctor: Doctor,
  { day, nextAppointmentAt }: { day: string; nextAppointmentAt?: string },
) {
  return records.change(change => {
    change.patch(doctors, doctor.id, { nextAppointmentAt })
    return change.put(visits, { ...visitWith(change, doctor, device.clock.now()), day, finished: true })
  })
}
