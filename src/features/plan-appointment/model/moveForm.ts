import * as z from 'zod'
import {
  hasPassed,
  keptSessions,
  moveSessions,
  sessionsReached,
  type Booking,
  type Reach,
} from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { addDays, formatDay, typed } from '@/shared/lib'

export function moveValues({ session: { day, time } }: Booking) {
  return { day, time, reach: 'one' as Reach }
}

/** Later sessions can come along only while none of them has passed. */
export function canMoveRest(booking: Booking, today: string): boolean {
  const later = sessionsReached(booking, 'rest').slice(1)
  return later.length > 0 && !later.some(session => hasPassed(session, today))
}

export function moveRules(booking: Booking, { time, reach }: ReturnType<typeof moveValues>) {
  const previous = keptSessions(booking.appointment).findLast(({ day }) => day < booking.session.day)
  const earliest = reach === 'rest' && previous ? addDays(previous.day, 1) : undefined
  const tooEarly = earliest ? t('courses.notBefore', { day: formatDay(earliest) }) : ''
  return z
    .object({ day: typed.optionalDayFrom(earliest, tooEarly).pipe(z.string()) })
    .transform(({ day }) => moveSessions(booking, { day, time }, reach))
}
