import { t } from '@/shared/i18n'
import { formatDay, formatNearDay, formatTime, formatWeekday, listInWords } from '@/shared/lib'
import { writeCycles, writeNumbers, type CycleRecurrence } from '@/shared/recurrence'
import type { Appointment, When } from './appointment'
import { hasPassed, keptSessions, type Booking } from './bookings'

export const WORKING_DAYS = [1, 2, 3, 4, 5]

/** Given `today`, it says Today or Tomorrow where it can. */
export function describeWhen({ day, time }: When, today?: string): string {
  const date = today ? formatNearDay(day, today) : formatDay(day, 'full')
  return time ? t('dates.dayAtTime', { day: date, time: formatTime(time) }) : date
}

/** "Session 3 of 28" or "For cycle 4". Nothing for a one-off or a cancelled session. */
export function describeSession({ appointment, session }: Booking): string | undefined {
  const kept = keptSessions(appointment)
  const number = kept.findIndex(({ id }) => id === session.id) + 1
  if (appointment.repeat?.kind === 'cycle') {
    return session.place && t('appointments.forCycle', session.place)
  }
  return kept.length > 1 && number > 0 ? t('appointments.sessionOf', { number, total: kept.length }) : undefined
}

/** "28 sessions, 10 May 2027 to 16 Jun 2027", or a one-off's date. */
export function describeDates(appointment: Pick<Appointment, 'sessions'>): string {
  const kept = keptSessions(appointment)
  const [first, last] = [kept.at(0), kept.at(-1)]
  if (!first || !last) {
    return t('appointments.noneLeft')
  }
  return first === last
    ? describeWhen(first)
    : t('appointments.sessionsFromTo', { total: kept.length, from: formatDay(first.day), to: formatDay(last.day) })
}

/** "12 of 28 sessions so far, as booked". Attendance is not logged, so this counts dates that have passed. */
export function describeSeriesProgress(appointment: Appointment, today: string): string {
  const kept = keptSessions(appointment)
  const [count, passed] = [kept.length, kept.filter(session => hasPassed(session, today)).length]
  if (passed === 0) {
    return count > 0 ? t('appointments.sessionsBooked', { count }) : t('appointments.cancelled')
  }
  return passed < count
    ? t('appointments.sessionsSoFar', { passed, total: count })
    : t('appointments.sessionsPassed', { count })
}

function describeInCycles(repeat: CycleRecurrence): string {
  const { cycleDays, cycles } = repeat
  const [first = 1] = cycleDays
  const rule =
    first < 0 && cycleDays.length === 1
      ? t('appointments.beforeEachCycle', { count: -first })
      : t('appointments.onCycleDays', { count: cycleDays.length, days: listInWords(writeNumbers(cycleDays)) })
  return cycles ? t('appointments.onlyInCycles', { rule, cycles: writeCycles(repeat) }) : rule
}

/** "Every weekday" or "2 days before each cycle" */
export function describeRule({ repeat }: Pick<Appointment, 'repeat'>): string | undefined {
  switch (repeat?.kind) {
    case 'weekdays':
      return repeat.weekdays.join() === WORKING_DAYS.join()
        ? t('appointments.repeat.workingDays')
        : t('appointments.onWeekdays', { weekdays: listInWords(repeat.weekdays.map(day => formatWeekday(day))) })
    case 'interval':
      return repeat.every % 7 === 0
        ? t('appointments.every.week', { count: repeat.every / 7 })
        : t('appointments.every.day', { count: repeat.every })
    case 'months':
      return t('appointments.every.month', { count: repeat.every })
    case 'cycle':
      return describeInCycles(repeat)
    default:
      return undefined
  }
}
