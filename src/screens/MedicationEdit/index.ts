export { MedicationEditScreen } from './MedicationEditScreen'
