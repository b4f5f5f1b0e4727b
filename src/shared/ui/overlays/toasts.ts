import { createContext, useEffect } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { createStore, useStore } from 'zustand'
import { explain, useProvided } from '@/shared/lib'

const READ_MS = 4000
const UNDO_MS = 12_000
const FRESH_MS = 500

export interface Toast {
  message: string
  failed?: boolean
  undo?(): Promise<unknown>
}

export function createToasts() {
  /** `fresh` is true while the action that made the notice may still be leading to another screen. */
  const store = createStore<{ toast?: Toast; fresh: boolean }>(() => ({ fresh: true }))
  const put = (toast: Toast | undefined) => store.setState({ toast, fresh: true })

  return {
    store,
    show: (message: string, undo?: Toast['undo']) => put({ message, undo }),
    fail(error: unknown) {
      // The keyboard would hide it.
      Keyboard.dismiss()
      put({ message: explain(error), failed: true })
    },
    hide: () => put(undefined),
  }
}

type Toasts = ReturnType<typeof createToasts>

export const ToastContext = createContext<Toasts | undefined>(undefined)

/** Short notices at the foot of the screen, shown and spoken. */
export function useToast() {
  return useProvided(ToastContext)
}

/** Speaks each notice once and ends it in time, whichever screen shows it. A failure stays until it is acknowledged. */
export function useToastLife({ store, hide }: Toasts) {
  const toast = useStore(store, state => state.toast)
  useEffect(() => {
    if (!toast) {
      return undefined
    }
    AccessibilityInfo.announceForAccessibility(toast.message)
    const ageing = setTimeout(() => store.setState({ fresh: false }), FRESH_MS)
    const ending = toast.failed ? undefined : setTimeout(hide, toast.undo ? UNDO_MS : READ_MS)
    return () => [ageing, ending].forEach(timer => clearTimeout(timer))
  }, [toast, store, hide])
}
