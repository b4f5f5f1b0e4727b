export { EmergencyCardScreen } from './EmergencyCardScreen'
