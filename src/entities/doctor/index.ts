export { DOCTOR_LIMITS, doctors, seenNext, upcomingAppointment, type Doctor } from './model/doctor'
export { DoctorField } from './ui/DoctorField'
