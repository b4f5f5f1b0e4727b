import type { Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { sortBy, type DayRange } from '@/shared/lib'
import type { IconName } from '@/shared/ui'
import type { Appointment, Session } from './appointment'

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
  return name ?? t(`appointments.kind.${kind}`)
}

export function keptSessions({ sessions }: Pick<Appointment, 'sessions'>): Session[] {
  return sessions.filter(({ cancelled }) => !cancelled)
}

export const sessionOrder = ({ day, time = '24:00' }: Session) => `${day} ${time}`

/** Those not cancelled, in order. One with no time comes last in its day. */
export function bookingsBetween(all: readonly Appointment[], { from, to }: DayRange): Booking[] {
  const found = all.flatMap(appointment =>
    appointment.sessions
      .filter(({ day, cancelled }) => !cancelled && day >= from && day <= to)
      .map(session => ({ id: `${appointment.id}:${session.id}`, appointment, session })),
  )
  return sortBy(found, ({ session }) => sessionOrder(session))
}
