export { DoctorListScreen } from './DoctorListScreen'
