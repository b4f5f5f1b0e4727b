import { useRef } from 'react'
import { useDevice } from '@/shared/device'
import type { Action } from './Touchable'

const DOUBLE_TAP_MS = 600

/** For a control that saves at once and stays in place: a trembling double tap counts as one. */
export function useSteadyPress(action: Action): Action {
  const { clock } = useDevice()
  const last = useRef(0)
  return () => {
    const repeated = Math.abs(clock.now() - last.current) < DOUBLE_TAP_MS
    last.current = clock.now()
    return repeated || action()
  }
}
