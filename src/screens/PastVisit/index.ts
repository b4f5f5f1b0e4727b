export { PastVisitScreen } from './PastVisitScreen'
