export { useTreatmentHistory } from './model/history'
export { useTreatmentSummary } from './model/treatmentSummary'
