export { ResultTableScreen } from './ResultTableScreen'
