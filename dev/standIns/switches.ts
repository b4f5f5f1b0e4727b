import { createStore, type StoreApi } from 'zustand'

/** Each is also an address option, as in `?calendar=denied`. The first position is the usual one. */
export const SWITCH_POSITIONS = {
  guides: ['working', 'slow', 'failing', 'empty'],
  offline: ['0', '1'],
  calendar: ['allowed', 'denied', 'failing', 'none'],
  camera: ['allowed', 'denied'],
  storage: ['working', 'full', 'unreadable'],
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
    storage: 'working',
  }))
}
