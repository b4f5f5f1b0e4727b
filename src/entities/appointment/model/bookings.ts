import type { Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { dayOf, sortBy, timeOf, type DayRange } from '@/shared/lib'
import type { IconName } from '@/shared/ui'
import type { Appointment, Session, When } from './appointment'

/** One date of an appointment. */
export interface Booking {
  id: string
  appointment: Appointment
  session: Session
}

export const APPOINTMENT_LOOKS: Record<Appointment['kind'], { icon: IconName; hue: Hue }> = {
  visit: { icon: 'user', hue: 'brand' },
  infusion: { icon: 'drip', hue: 'teal' },
  radiation: { icon: 'target', hue: 'violet' },
  bloodTest: { icon: 'droplet', hue: 'plum' },
  scan: { icon: 'aperture', hue: 'blue' },
  procedure: { icon: 'plus-square', hue: 'slate' },
  other: { icon: 'calendar', hue: 'slate' },
}

export function appointmentName({ name, kind }: Pick<Appointment, 'name' | 'kind'>): string {
  return name ?? t(kind === 'other' ? 'appointments.appointment' : `appointments.kind.${kind}`)
}

export function keptSessions({ sessions }: Pick<Appointment, 'sessions'>): Session[] {
  return sessions.filter(({ cancelled }) => !cancelled)
}

export const sessionOrder = ({ day, time = '24:00' }: When) => `${day} ${time}`

export function bookingOf(appointment: Appointment, session: Session): Booking {
  return { id: `${appointment.id}:${session.id}`, appointment, session }
}

/** A session is ahead until its day ends, since clinics run late, or until its visit is finished. */
export function hasPassed({ day, visitId }: Session, today: string): boolean {
  return day < today || visitId !== undefined
}

/** True from its time of day on, when it may have happened. */
export function hasBegun(session: Session, now: number): boolean {
  const day = dayOf(now)
  return hasPassed(session, day) || sessionOrder(session) <= sessionOrder({ day, time: timeOf(now) })
}

/** Those not cancelled, in order. One with no time comes last in its day. */
export function bookingsBetween(all: readonly Appointment[], { from, to }: DayRange): Booking[] {
  const found = all.flatMap(appointment =>
    appointment.sessions
      .filter(({ day, cancelled }) => !cancelled && day >= from && day <= to)
      .map(session => bookingOf(appointment, session)),
  )
  return sortBy(found, ({ session }) => sessionOrder(session))
}

/** The next date of each appointment that has one, soonest first. */
export function nextBookings(all: readonly Appointment[], today: string): Booking[] {
  const found = all.flatMap(appointment => {
    const session = appointment.sessions.find(each => !each.cancelled && !hasPassed(each, today))
    return session ? bookingOf(appointment, session) : []
  })
  return sortBy(found, ({ session }) => sessionOrder(session))
}

/** Its next date, or else its last. */
export function nearestBooking(appointment: Appointment, today: string): Booking | undefined {
  const last = keptSessions(appointment).at(-1) ?? appointment.sessions.at(-1)
  return nextBookings([appointment], today).at(0) ?? (last && bookingOf(appointment, last))
}

/** The doctor's next appointment. */
export function nextBookingWith(all: readonly Appointment[], doctorId: string | undefined, today: string) {
  const theirs = all.filter(appointment => doctorId && appointment.doctorId === doctorId)
  return nextBookings(theirs, today).at(0)
}

/** One booking for each doctor who is seen on the soonest day that has any, in time order. */
export function nextDoctorBookings(all: readonly Appointment[], today: string): Booking[] {
  const next = nextBookings(all, today).filter(({ appointment }) => appointment.doctorId)
  return next.filter(
    (booking, _, [first]) =>
      booking.session.day === first?.session.day &&
      booking === next.find(({ appointment }) => appointment.doctorId === booking.appointment.doctorId),
  )
}
