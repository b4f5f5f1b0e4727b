import { useEffect } from 'react'
import { createStore } from 'zustand'

const unsavedForms = createStore(() => 0)

export function useCountAsUnsaved(unsaved: boolean) {
  useEffect(() => {
    if (!unsaved) {
      return undefined
    }
    unsavedForms.setState(count => count + 1)
    return () => unsavedForms.setState(count => count - 1)
  }, [unsaved])
}

/** True while reloading the app would lose typing. */
export const hasUnsavedForm = () => unsavedForms.getState() > 0

export const watchUnsavedForms = (listener: () => void) => unsavedForms.subscribe(listener)
