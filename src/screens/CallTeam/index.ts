export { CallTeamScreen } from './CallTeamScreen'
