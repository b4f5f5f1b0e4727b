import type { ClockPort } from './device'

export const systemClock: ClockPort = {
  now: () => Date.now(),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
}
