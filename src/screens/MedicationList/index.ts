export { MedicationListScreen } from './MedicationListScreen'
