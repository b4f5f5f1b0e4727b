import { addDays, dayNumberOf, dayOfNumber, daysBetween, isoOf, newId, sortBy, weekdayOf } from '@/shared/lib'
import { firstDays, runsFrom, within, type CalendarRecurrence } from '@/shared/recurrence'
import { APPOINTMENT_LIMITS, type Appointment, type Session, type When } from './appointment'
import { keptSessions, sessionOrder, type Booking } from './bookings'

/** One session, or it and all after it. */
export type Reach = 'one' | 'rest'

export function withSessions(appointment: Appointment, sessions: readonly Session[]): Appointment {
  return { ...appointment, sessions: sortBy(sessions, sessionOrder) }
}

export function withSession({ appointment, session }: Booking, fields: Partial<Session>): Appointment {
  return replaced(appointment, [{ ...session, ...fields }])
}

function replaced(appointment: Appointment, edited: readonly Session[]): Appointment {
  const sessions = appointment.sessions.map(session => edited.find(({ id }) => id === session.id) ?? session)
  return withSessions(appointment, sessions)
}

export const lastSessionId = (sessions: readonly Session[]) => Math.max(0, ...sessions.map(({ id }) => id))

export function newVisitWith(doctorId: string, when: When, now: number): Appointment {
  return { id: newId(), kind: 'visit', doctorId, sessions: [{ id: 1, ...when }], createdAt: isoOf(now) }
}

/** The first days of a rule from a start, leaving some out. */
export function daysByRule(
  repeat: CalendarRecurrence,
  { start, count }: { start: string; count: number },
  skipped: readonly string[] = [],
) {
  return firstDays(runsFrom(dayNumberOf(start), repeat), count + skipped.length)
    .map(dayOfNumber)
    .filter(day => !skipped.includes(day))
    .slice(0, count)
}

/** The booking's session, and for `rest` the later ones that are booked, or cancelled, as it is. */
export function sessionsReached({ appointment, session }: Booking, reach: Reach): Session[] {
  const alike = appointment.sessions.filter(({ cancelled }) => cancelled === session.cancelled)
  return reach === 'one' ? [session] : alike.slice(alike.findIndex(({ id }) => id === session.id))
}

/** Later sessions keep their distance, or on set weekdays take the next days that are not cancelled. */
export function moveSessions(booking: Booking, to: When, reach: Reach): Appointment {
  const { appointment, session: first } = booking
  const moving = sessionsReached(booking, reach)
  const shift = daysBetween(first.day, to.day)
  const weekly = reach === 'rest' && appointment.repeat?.kind === 'weekdays' && appointment.repeat.weekdays.length === 1
  const repeat = weekly && shift ? { kind: 'weekdays' as const, weekdays: [weekdayOf(to.day)] } : appointment.repeat
  const closed = appointment.sessions.flatMap(({ cancelled, day }) => (cancelled ? day : []))
  const days =
    shift && (repeat?.kind === 'weekdays' || repeat?.kind === 'months')
      ? [to.day, ...daysByRule(repeat, { start: to.day, count: moving.length - 1 }, [to.day, ...closed])]
      : []

  const moved = moving.map((session, index): Session => {
    const day = days[index] ?? addDays(session.day, shift)
    const booked = session.movedFrom ?? session.day
    const time = to.time === first.time ? session.time : to.time
    return { ...session, day, time, movedFrom: day === booked ? undefined : booked }
  })
  return replaced({ ...appointment, repeat }, moved)
}

/** A session whose visit is finished took place, and stays. */
export function cancelSessions(booking: Booking, reach: Reach): Appointment {
  const cancelled = sessionsReached(booking, reach)
    .filter(({ visitId }) => !visitId)
    .map((session): Session => ({ ...session, cancelled: 'byUser' }))
  return replaced(booking.appointment, cancelled)
}

export function restoreSessions(booking: Booking, reach: Reach): Appointment {
  const restored = sessionsReached(booking, reach).map(session => ({ ...session, cancelled: undefined }))
  return replaced(booking.appointment, restored)
}

/** Nothing when no rule gives further days, or the series is full. */
export function addSessions(appointment: Appointment, count = 1): Appointment | undefined {
  const { repeat, sessions } = appointment
  if (!repeat || repeat.kind === 'cycle' || keptSessions(appointment).length + count > APPOINTMENT_LIMITS.sessions) {
    return undefined
  }
  const [first = NaN, last = NaN] = [sessions.at(0), sessions.at(-1)].map(each => dayNumberOf(each?.day ?? ''))
  const onward = (start: number, from: number) => within(runsFrom(start, repeat), { from, until: Infinity })
  // Counting from the first keeps a 31st after a shorter month, but holds only while the series is still in step.
  const start = firstDays(onward(first, last), 1)[0] === last ? first : last
  const added = firstDays(onward(start, last + 1), count).map((day, index) => ({
    id: lastSessionId(sessions) + index + 1,
    day: dayOfNumber(day),
    time: sessions.at(-1)?.time,
  }))
  return withSessions(appointment, [...sessions, ...added])
}
