export { AppointmentScreen } from './AppointmentScreen'
