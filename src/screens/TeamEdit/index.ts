export { TeamEditScreen } from './TeamEditScreen'
