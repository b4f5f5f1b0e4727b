export { appLock, useLockIsOn } from './model/appLock'
