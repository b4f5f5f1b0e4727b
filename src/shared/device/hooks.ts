import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { AppState, useWindowDimensions } from 'react-native'
import { dayOf, MINUTE } from '@/shared/lib'
import { useDevice } from './device'

const CLOCK_CHECK_MS = 5000
const CRAMPED_WIDTH = 300

export function watchForeground(onReturn: () => void) {
  const subscription = AppState.addEventListener('change', state => state === 'active' && onReturn())
  return () => subscription.remove()
}

export function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CLOCK_CHECK_MS)
  const stopWatching = watchForeground(onTick)
  return () => {
    clearInterval(timer)
    stopWatching()
  }
}

/** Runs each time the app comes back from the background. */
export function useForeground(onReturn: () => void) {
  const handleReturn = useEffectEvent(onReturn)
  useEffect(() => watchForeground(() => handleReturn()), [])
}

/** The time of this render. The component draws again as each minute begins. */
export function useNow(): number {
  const { clock } = useDevice()
  useSyncExternalStore(watchClock, () => Math.floor(clock.now() / MINUTE))
  return clock.now()
}

/** The local day, which moves on at midnight. */
export function useToday(): string {
  const { clock } = useDevice()
  return useSyncExternalStore(watchClock, () => dayOf(clock.now()))
}

export function useOnline(): boolean {
  const { network } = useDevice()
  const subscribe = useCallback((onChange: () => void) => network.subscribe(onChange), [network])
  return useSyncExternalStore(subscribe, () => network.isOnline())
}

/** `cramped` is true when enlarged text leaves no room to put things side by side. */
export function useTextRoom() {
  const { width } = useWindowDimensions()
  const fontScale = useDevice().system.fontScale()
  return { width, fontScale, cramped: width / fontScale < CRAMPED_WIDTH }
}
