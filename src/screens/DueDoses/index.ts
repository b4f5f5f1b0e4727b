export { DueDosesScreen } from './DueDosesScreen'
