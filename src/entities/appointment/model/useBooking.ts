import { useToday } from '@/shared/device'
import { useRecord } from '@/shared/records'
import { appointments } from './appointment'
import { bookingOf, nearestBooking, type Booking } from './bookings'

/** The session that a route names. When it names none, or that one is gone, the nearest. */
export function useBooking({ id, sessionId }: { id: string; sessionId?: number }): Booking | undefined {
  const today = useToday()
  const appointment = useRecord(appointments, id)
  const session = appointment?.sessions.find(each => each.id === sessionId)
  return appointment && (session ? bookingOf(appointment, session) : nearestBooking(appointment, today))
}
