export { SymptomListScreen } from './SymptomListScreen'
