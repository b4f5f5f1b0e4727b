export { AppointmentMoveScreen } from './AppointmentMoveScreen'
