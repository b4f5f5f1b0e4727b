import { reloadAppAsync } from 'expo'
import { AppState } from 'react-native'
import { systemClock, watchClock, type ClockPort } from '@/shared/device'
import { hasUnsavedForm } from '@/shared/forms'

export function createClock(): ClockPort {
  // Hermes's `Date` keeps the zone that it started in, so after a journey doses would show at the wrong hour.
  const startingZone = systemClock.timeZone()
  watchClock(() => {
    if (systemClock.timeZone() !== startingZone && AppState.currentState === 'active' && !hasUnsavedForm()) {
      reloadAppAsync()
    }
  })
  // Until that reload, the zone that the app names must be the one that its dates are worked out in.
  return { ...systemClock, timeZone: () => startingZone }
}
