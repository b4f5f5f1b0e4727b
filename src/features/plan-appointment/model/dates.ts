import {
  addSessions,
  APPOINTMENT_LIMITS,
  daysByRule,
  hasBegun,
  keptSessions,
  lastSessionId,
  placesIn,
  sessionOrder,
  type Appointment,
  type Session,
} from '@/entities/appointment'
import { addDays, dayOf, sortBy } from '@/shared/lib'
import type { Cycles } from '@/shared/recurrence'

/** What the form says of the dates. */
export interface Timing {
  repeat: Appointment['repeat']
  cycles: Cycles | undefined
  day: string | undefined
  time: string | undefined
  count: number | undefined
}

/** The sessions that no edit may rewrite, and the first day left for the others. */
export function pastOf(before: Appointment | undefined, now: number) {
  const past = before?.sessions.filter(session => hasBegun(session, now)) ?? []
  const held = keptSessions({ sessions: past })
  const today = dayOf(now)
  return { past, held: held.length, firstFree: held.at(-1)?.day === today ? addDays(today, 1) : today }
}

/** The sessions by a new rule or first day. Those that have passed stay, and so does a day cancelled in mid-series. */
export function bookedAfresh(before: Appointment | undefined, timing: Timing, now: number): Session[] {
  const { repeat, cycles, day = '', time, count = 1 } = timing
  const { past, held, firstFree } = pastOf(before, now)
  const later = before?.sessions.filter(session => !past.includes(session)) ?? []
  const ahead = keptSessions({ sessions: later })
  const gaps = later.filter(
    each => each.cancelled === 'byUser' && each.day > day && each.day < (ahead.at(-1)?.day ?? ''),
  )

  let dates: Omit<Session, 'id'>[] = [{ day }]
  if (repeat?.kind === 'cycle') {
    const places = cycles ? placesIn(cycles, repeat).filter(place => place.day >= firstFree) : []
    dates = cycles?.count === Infinity ? places.slice(0, APPOINTMENT_LIMITS.sessions - held) : places
  } else if (repeat) {
    const skipped = gaps.map(gap => gap.day)
    dates = daysByRule(repeat, { start: day, count: count - held }, skipped).map(each => ({ day: each }))
  }

  const lastId = lastSessionId(before?.sessions ?? [])
  const fresh = dates.map((date, index) => ({ id: ahead[index]?.id ?? lastId + index + 1, ...date, time }))
  const keptGaps = repeat?.kind === 'cycle' ? [] : gaps.filter(gap => gap.day < (fresh.at(-1)?.day ?? ''))
  return sortBy([...past, ...keptGaps, ...fresh], sessionOrder)
}

/** The same dates with another usual time or number. A session that was given a time of its own keeps it. */
export function adjusted(
  before: Appointment,
  { time, count }: Timing,
  usual: { time?: string; now: number },
): Session[] {
  const sessions = before.sessions.map(session =>
    !hasBegun(session, usual.now) && session.time === usual.time ? { ...session, time } : session,
  )
  const kept = keptSessions({ sessions })
  if (count === undefined || count === kept.length) {
    return sessions
  }
  return count > kept.length
    ? (addSessions({ ...before, sessions }, count - kept.length)?.sessions ?? sessions)
    : sessions.slice(0, sessions.findIndex(session => session === kept[count - 1]) + 1)
}
