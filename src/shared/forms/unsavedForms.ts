import { useEffect } from 'react'

let unsavedForms = 0

export function useCountAsUnsaved(unsaved: boolean) {
  useEffect(() => {
    unsavedForms += Number(unsaved)
    return () => {
      unsavedForms -= Number(unsaved)
    }
  }, [unsaved])
}

/** True while reloading the app would lose typing. */
export const hasUnsavedForm = () => unsavedForms > 0
