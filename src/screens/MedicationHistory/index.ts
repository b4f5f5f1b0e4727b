export { MedicationHistoryScreen } from './MedicationHistoryScreen'
