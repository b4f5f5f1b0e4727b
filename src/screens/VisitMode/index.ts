export { VisitModeScreen } from './VisitModeScreen'
