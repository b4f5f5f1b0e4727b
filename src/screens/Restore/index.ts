export { RestoreScreen } from './RestoreScreen'
