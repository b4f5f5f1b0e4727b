export { EmergencyCardEditScreen } from './EmergencyCardEditScreen'
