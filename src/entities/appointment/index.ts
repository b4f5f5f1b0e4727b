export {
  APPOINTMENT_KINDS,
  APPOINTMENT_LIMITS,
  appointments,
  type Appointment,
  type Session,
} from './model/appointment'
export { APPOINTMENT_LOOKS, appointmentName, bookingsBetween, keptSessions, type Booking } from './model/bookings'
export { followCourse, placesIn } from './model/followCourse'
