export { VisitFinishScreen } from './VisitFinishScreen'
