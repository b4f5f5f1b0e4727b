import { nextDoctorBookings, type Appointment, type Booking } from '@/entities/appointment'
import { newestFirst, openVisitOn, type Visit } from '@/entities/visit'

export interface VisitAhead {
  doctorId: string
  booking?: Booking
  /** Set once something has been typed in it. */
  begun?: Visit
}

/** The next day's appointments with doctors, then visits that were begun and not finished. One of today comes first. */
export function visitsAhead(
  appointments: readonly Appointment[],
  visits: readonly Visit[],
  today: string,
): VisitAhead[] {
  const booked = nextDoctorBookings(appointments, today).flatMap(booking => {
    const { doctorId = '' } = booking.appointment
    const begun = openVisitOn(visits, doctorId, today)
    return begun && booking.session.day !== today ? [] : { doctorId, booking, begun }
  })
  const unfinished = newestFirst(
    visits.filter(visit => !visit.finished && !booked.some(({ begun }) => begun === visit)),
  ).flatMap(begun => (begun.doctorId ? { doctorId: begun.doctorId, begun } : []))
  const ofToday = unfinished.filter(({ begun }) => begun.day === today)
  return [...ofToday, ...booked, ...unfinished.filter(each => !ofToday.includes(each))]
}
