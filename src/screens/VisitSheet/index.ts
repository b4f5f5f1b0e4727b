export { VisitSheetScreen } from './VisitSheetScreen'
