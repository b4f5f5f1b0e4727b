export { CheckInScreen } from './CheckInScreen'
