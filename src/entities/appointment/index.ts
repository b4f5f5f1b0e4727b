export {
  APPOINTMENT_KINDS,
  APPOINTMENT_LIMITS,
  appointments,
  type Appointment,
  type Session,
} from './model/appointment'
export {
  APPOINTMENT_LOOKS,
  appointmentName,
  bookingOf,
  bookingsBetween,
  hasPassed,
  keptSessions,
  nextBookings,
  nextBookingWith,
  nextDoctorBookings,
  sessionOrder,
  type Booking,
} from './model/bookings'
export { followCourse, placesIn } from './model/followCourse'
export { followsAppointment } from './model/followers'
export {
  describeDates,
  describeRule,
  describeSeriesProgress,
  describeSession,
  describeWhen,
  WORKING_DAYS,
} from './model/words'
export { BookingCard } from './ui/BookingCard'
