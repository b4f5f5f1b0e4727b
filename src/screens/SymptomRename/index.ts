export { SymptomRenameScreen } from './SymptomRenameScreen'
