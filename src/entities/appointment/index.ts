export {
  APPOINTMENT_KINDS,
  APPOINTMENT_LIMITS,
  appointments,
  type Appointment,
  type Session,
  type When,
} from './model/appointment'
export {
  APPOINTMENT_LOOKS,
  appointmentName,
  bookingOf,
  bookingsBetween,
  hasBegun,
  hasPassed,
  keptSessions,
  nearestBooking,
  nextBookings,
  nextBookingWith,
  nextDoctorBookings,
  sessionOrder,
  type Booking,
} from './model/bookings'
export { followCourse, placesIn, type CourseMove } from './model/followCourse'
export { followsAppointment } from './model/followers'
export {
  addSessions,
  cancelSessions,
  daysByRule,
  lastSessionId,
  moveSessions,
  newVisitWith,
  restoreSessions,
  sessionsReached,
  withSession,
  type Reach,
} from './model/sessions'
export {
  describeDates,
  describeRule,
  describeSeriesProgress,
  describeSession,
  describeWhen,
  WORKING_DAYS,
} from './model/words'
export { useBooking } from './model/useBooking'
export { BookingCard } from './ui/BookingCard'
export { WhenField } from './ui/WhenField'
