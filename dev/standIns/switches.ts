import { createStore, type StoreApi } from 'zustand'

/** Each is also an address option, as in `?calendar=denied`. The first position is the usual one. */
export const SWITCH_POSITIONS = {
  guides: ['working', 'slow', 'failing', 'empty'],
  offline: ['0', '1'],
  calendar: ['allowed', 'denied', 'failing', 'none'],
  camera: ['allowed', 'denied'],
  notifications: ['allowed', 'denied', 'inexact'],
  lock: ['passes', 'fails', 'none'],
  storage: ['working', 'full', 'unreadable', 'failing'],
} as const

export type SwitchName = keyof typeof SWITCH_POSITIONS

type Positions = { [Name in SwitchName]: (typeof SWITCH_POSITIONS)[Name][number] }

export type Switches = StoreApi<Positions>

export function createSwitches(): Switches {
  return createStore<Positions>(() => ({
    guides: 'working',
    offline: '0',
    calendar: 'allowed',
    camera: 'allowed',
    notifications: 'allowed',
    lock: 'passes',
    storage: 'working',
  }))
}
