export { AppointmentEditScreen } from './AppointmentEditScreen'
