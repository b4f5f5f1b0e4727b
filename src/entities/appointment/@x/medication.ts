export { appointments, type Appointment } from '../model/appointment'
export { appointmentName, keptSessions } from '../model/bookings'
