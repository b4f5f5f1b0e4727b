import * as z from 'zod'
import type { Appointment } from '@/entities/appointment'
import type { FiledAnswer } from '@/entities/visit'
import { dayOf, daysBetween, groupBy, sortBy, stored, timeOf } from '@/shared/lib'
import type { Migration } from '@/shared/records'

// These hold only the fields that a migration reshapes. The rest pass through.
const oldDoctor = z.looseObject({ id: stored.id, nextAppointmentAt: stored.instant, createdAt: stored.instant })

const oldVisit = z.looseObject({
  day: stored.day,
  doctorId: stored.id.optional(),
  finished: z.boolean(),
  questionIds: z.array(stored.id),
})

const oldQuestion = z.object({
  id: stored.id,
  text: z.string().min(1),
  answer: z.string().min(1).optional(),
  answeredAt: stored.instant.optional(),
})

type OldVisit = z.infer<typeof oldVisit>

/** A doctor's one date becomes an appointment, on the day and at the time that the phone showed for it. */
const doctorDatesToAppointments: Migration = {
  reads: ['doctors'],
  run({ doctors = [] }) {
    const appointments: Appointment[] = []
    const undated = doctors.map(record => {
      const { data } = oldDoctor.safeParse(record)
      if (!data) {
        return record
      }
      const { nextAppointmentAt: at, ...doctor } = data
      const sessions = [{ id: 1, day: dayOf(at), time: timeOf(at) }]
      appointments.push({
        id: `with-${doctor.id}`,
        kind: 'visit',
        doctorId: doctor.id,
        sessions,
        createdAt: doctor.createdAt,
      })
      return doctor
    })
    return { doctors: undated, appointments }
  },
}

/** Format 1 kept one answer for each question. It goes to the visit nearest its date, and any other says that it has none. */
function filedAt(visit: OldVisit, question: z.infer<typeof oldQuestion>, askedAt: readonly OldVisit[]): FiledAnswer {
  const { id: questionId, text, answer, answeredAt } = question
  const day = answeredAt ? dayOf(answeredAt) : visit.day
  const [nearest] = sortBy([...askedAt].reverse(), each => Math.abs(daysBetween(each.day, day)))
  return answer && nearest === visit
    ? { questionId, question: text, answer, writtenOn: day > visit.day ? day : undefined }
    : { questionId, question: text }
}

const visitsToFacts: Migration = {
  reads: ['visits', 'questions'],
  run({ visits = [], questions = [] }) {
    const byId = new Map(
      questions.flatMap(record => oldQuestion.safeParse(record).data ?? []).map(each => [each.id, each]),
    )
    const parsed = visits.map(record => oldVisit.safeParse(record).data)
    const askings = groupBy(
      parsed.flatMap(visit => visit?.questionIds.map(id => ({ id, visit })) ?? []),
      ({ id }) => id,
    )
    return {
      visits: parsed.map((visit, index) => {
        if (!visit) {
          return visits[index]
        }
        const { questionIds, ...rest } = visit
        const answers = questionIds.flatMap(id => {
          const question = byId.get(id)
          return question ? filedAt(visit, question, askings.get(id)?.map(asking => asking.visit) ?? []) : []
        })
        // One whose doctor was deleted was already shown as past.
        return { ...rest, finished: visit.finished || !visit.doctorId, answers }
      }),
    }
  },
}

export const VISIT_MIGRATIONS: Migration[] = [doctorDatesToAppointments, visitsToFacts]
