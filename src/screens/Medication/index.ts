export { MedicationScreen } from './MedicationScreen'
