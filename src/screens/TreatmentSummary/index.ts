export { TreatmentSummaryScreen } from './TreatmentSummaryScreen'
