export { DoseEditScreen } from './DoseEditScreen'
