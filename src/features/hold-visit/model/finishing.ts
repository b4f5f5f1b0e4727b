import * as z from 'zod'
import {
  appointments,
  bookingOf,
  bookingsBetween,
  hasBegun,
  newVisitWith,
  nextBookingWith,
  sessionOrder,
  withSession,
  type Appointment,
  type Booking,
  type When,
} from '@/entities/appointment'
import { VISIT_NOTES_LIMIT, visitInProgress, visits, type HeldVisit, type Visit } from '@/entities/visit'
import { t } from '@/shared/i18n'
import { dayOf, lastDays, timeOf, typed } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'

const RECENT_DAYS = 14

interface Occasion {
  doctorId?: string
  day: string
  /** The user says that the visit was the appointment whose time has not come yet. */
  seenEarly?: boolean
}

const bookingsOn = (all: readonly Appointment[], { doctorId, day }: Occasion) =>
  bookingsBetween(all, { from: day, to: day }).filter(
    ({ appointment }) => doctorId && appointment.doctorId === doctorId,
  )

/**
 * `held` is the appointment that a visit took place at. One later in the day is only `later`, and stays ahead,
 * unless the user says otherwise. `next` is the doctor's next appointment once the visit is finished.
 */
export function bookingsAround(all: readonly Appointment[], occasion: Occasion, now: number) {
  const free = bookingsOn(all, occasion).filter(({ session }) => !session.visitId)
  const consultations = free.filter(({ appointment }) => appointment.kind === 'visit')
  const begun = ({ session }: Booking) => hasBegun(session, now)
  const sure = consultations.find(booking => begun(booking) || !booking.session.time)
  const later = sure ? undefined : consultations[0]
  const held = sure ?? ((occasion.seenEarly && later) || free.find(begun))
  const left = all.map(each =>
    each === held?.appointment
      ? { ...each, sessions: each.sessions.filter(session => session !== held.session) }
      : each,
  )
  return { held, later, next: nextBookingWith(left, occasion.doctorId, dayOf(now)) }
}

/** The day of a recent appointment with no visit yet. A visit that is typed later may well be about it. */
export function lastUnwrittenDay(all: readonly Appointment[], { doctorId, day }: Occasion): string | undefined {
  return bookingsBetween(all, lastDays(RECENT_DAYS, day)).findLast(
    ({ appointment, session }) => appointment.doctorId === doctorId && appointment.kind === 'visit' && !session.visitId,
  )?.session.day
}

function linkToAppointment(change: Change, visit: Visit & Occasion, now: number) {
  const { held } = bookingsAround(change.all(appointments), visit, now)
  if (held) {
    change.put(appointments, withSession(held, { visitId: visit.id }))
  }
}

function unlinkFromAppointment(change: Change, id: string) {
  for (const appointment of change.all(appointments)) {
    const session = appointment.sessions.find(({ visitId }) => visitId === id)
    if (session) {
      change.put(appointments, withSession(bookingOf(appointment, session), { visitId: undefined }))
    }
  }
}

const visitDay = (now: number) => typed.optionalPastDay(now).pipe(z.string())

export function finishRules({ now }: { now: number }) {
  const isAhead = (when: When | undefined) =>
    !when || sessionOrder(when) > sessionOrder({ day: dayOf(now), time: timeOf(now) })
  return z.object({
    day: visitDay(now),
    seenEarly: z.boolean().optional(),
    next: z.custom<When>().optional().refine(isAhead, t('visits.nextHasPassed')),
  })
}

/** Unanswered questions stay flagged, which carries them to the next visit. No booking is moved or dropped. */
export function finishVisit(
  { records, device }: Services,
  held: HeldVisit,
  { day, seenEarly, next }: z.infer<ReturnType<typeof finishRules>>,
) {
  const now = device.clock.now()
  return records.change(change => {
    const visit = change.put(visits, { ...visitInProgress(change, held, now), day, finished: true })
    linkToAppointment(change, { ...visit, seenEarly }, now)
    if (
      next &&
      !bookingsOn(change.all(appointments), { ...held, ...next }).some(({ session }) => session.time === next.time)
    ) {
      change.put(appointments, newVisitWith(held.doctorId, next, now))
    }
    return visit
  })
}

export function correctionRules({ now }: { now: number }) {
  return z.object({ day: visitDay(now), notes: typed.optionalText(VISIT_NOTES_LIMIT) })
}

export function correctVisit(
  { records, device }: Services,
  id: string,
  fields: z.infer<ReturnType<typeof correctionRules>>,
) {
  return records.change(change => {
    const redated = change.get(visits, id)?.day !== fields.day
    const visit = change.patch(visits, id, fields)
    if (visit && redated) {
      unlinkFromAppointment(change, id)
      linkToAppointment(change, visit, device.clock.now())
    }
    return visit
  })
}

/** Its questions keep their answers. */
export function deleteVisit({ records }: Services, id: string) {
  return records.change(change => {
    const visit = change.get(visits, id)
    if (visit) {
      unlinkFromAppointment(change, id)
      change.remove(visits, visit)
    }
  })
}
