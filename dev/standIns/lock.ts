import type { Switches } from './switches'

export function createLock(switches: Switches) {
  return { switches }
}
