import type { LockPort } from '@/shared/device'
import type { Switches } from './switches'

export function createLock(switches: Switches): LockPort {
  return {
    isAvailable: () => Promise.resolve(switches.getState().lock !== 'none'),
    confirm: () => Promise.resolve(switches.getState().lock === 'passes'),
    hideFromSwitcher: () => Promise.resolve(),
  }
}
