export type { Appointment } from '../model/appointment'
export { bookingOf, keptSessions, type Booking } from '../model/bookings'
