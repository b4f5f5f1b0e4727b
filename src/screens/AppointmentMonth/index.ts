export { AppointmentMonthScreen } from './AppointmentMonthScreen'
