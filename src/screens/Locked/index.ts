export { LockCover } from './LockCover'
export { LockedScreen } from './LockedScreen'
