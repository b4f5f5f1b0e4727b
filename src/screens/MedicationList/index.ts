export { AllMedicationsScreen } from './AllMedicationsScreen'
export { AsNeededScreen } from './AsNeededScreen'
export { MedicationListScreen } from './MedicationListScreen'
