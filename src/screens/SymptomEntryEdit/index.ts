export { SymptomEntryEditScreen } from './SymptomEntryEditScreen'
