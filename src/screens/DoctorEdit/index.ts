export { DoctorEditScreen } from './DoctorEditScreen'
