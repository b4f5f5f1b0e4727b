export { BackupScreen } from './BackupScreen'
