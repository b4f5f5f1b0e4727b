export { AppLockScreen } from './AppLockScreen'
