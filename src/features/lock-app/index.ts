export { allowCardWhileLocked, turnLock } from './model/lockChoices'
export { createLockState, LockStateContext, useLockState } from './model/lockState'
