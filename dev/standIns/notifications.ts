import type { ClockPort } from '@/shared/device'
import type { Shelf } from './shelf'
import type { Switches } from './switches'

export function createNotifications(shelf: Shelf<string>, switches: Switches, clock: ClockPort) {
  return { shelf, switches, clock }
}
