import { createContext } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { createStore } from 'zustand'
import { useProvided } from '@/shared/lib'

const DOUBLE_TAP_MS = 500

/** How far a trembling finger strays, each way. It is less than the distance between two controls' centres. */
export const DOUBLE_TAP_REACH = 32

/** Holds the place of the last tap, for as long as another there would be the second half of a double tap. */
export function createLastTap() {
  const store = createStore<{ spot?: { x: number; y: number } }>(() => ({}))
  let timer: ReturnType<typeof setTimeout> | undefined

  // A keyboard or a screen reader presses a control without touching a place.
  const spotOf = (event: GestureResponderEvent | undefined) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    return x && y ? { x, y } : undefined
  }

  return {
    store,
    isRepeatedBy(event: GestureResponderEvent): boolean {
      const [first, second] = [store.getState().spot, spotOf(event)]
      return Boolean(
        first && second && Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_REACH,
      )
    },
    note(event: GestureResponderEvent) {
      const spot = spotOf(event)
      if (spot) {
        clearTimeout(timer)
        timer = setTimeout(() => store.setState({ spot: undefined }), DOUBLE_TAP_MS)
        store.setState({ spot })
      }
    },
  }
}

export const LastTapContext = createContext<ReturnType<typeof createLastTap> | undefined>(undefined)

export function useLastTap() {
  return useProvided(LastTapContext)
}
