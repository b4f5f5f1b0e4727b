import { reloadAppAsync } from 'expo'
import { systemClock, watchForeground, type ClockPort } from '@/shared/device'

export function createClock(): ClockPort {
  // Hermes's `Date` keeps the zone that it started in, so after a journey doses would show at the wrong hour.
  const startingZone = systemClock.timeZone()
  watchForeground(() => systemClock.timeZone() !== startingZone && reloadAppAsync('The time zone changed'))
  return systemClock
}
