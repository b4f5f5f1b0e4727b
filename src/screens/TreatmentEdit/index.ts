export { TreatmentEditScreen } from './TreatmentEditScreen'
