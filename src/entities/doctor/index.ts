export { DOCTOR_LIMITS, doctors, type Doctor } from './model/doctor'
export { CallRow } from './ui/CallRow'
export { DoctorField } from './ui/DoctorField'
