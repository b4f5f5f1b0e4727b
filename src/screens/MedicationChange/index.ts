export { MedicationChangeScreen } from './MedicationChangeScreen'
