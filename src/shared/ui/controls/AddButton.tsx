import { createContext, use, useLayoutEffect, useRef } from 'react'
import type { Action } from '../basics/Touchable'

export interface AddAction {
  label: string
  onPress: Action
}

export const AddButtonSlot = createContext<(action: AddAction | undefined) => void>(() => undefined)

/** The round add button. The screen's frame draws it, so that it stays put when a notice comes or goes. */
export function AddButton({ label, onPress }: AddAction) {
  const fillSlot = use(AddButtonSlot)
  const latest = useRef(onPress)

  useLayoutEffect(() => {
    latest.current = onPress
  })

  useLayoutEffect(() => {
    fillSlot({ label, onPress: () => latest.current() })
    return () => fillSlot(undefined)
  }, [fillSlot, label])

  return null
}
