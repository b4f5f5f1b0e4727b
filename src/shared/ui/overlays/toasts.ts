import { createContext, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { createStore, useStore } from 'zustand'
import { explain, useProvided } from '@/shared/lib'

const READ_MS = 4000
const UNDO_MS = 12_000
export const DOUBLE_TAP_MS = 500

export interface Toast {
  message: string
  failed?: boolean
  undo?(): Promise<unknown>
}

export function createToasts() {
  /** `settled` is false for as long as a tap could still be the second of a double tap. */
  const store = createStore<{ toast?: Toast; settled: boolean }>(() => ({ settled: false }))
  const put = (toast: Toast | undefined) => store.setState({ toast, settled: false })

  return {
    store,
    show: (message: string, undo?: Toast['undo']) => put({ message, undo }),
    fail: (error: unknown) => put({ message: explain(error), failed: true }),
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
    const settling = setTimeout(() => store.setState({ settled: true }), DOUBLE_TAP_MS)
    const ending = toast.failed ? undefined : setTimeout(hide, toast.undo ? UNDO_MS : READ_MS)
    return () => [settling, ending].forEach(timer => clearTimeout(timer))
  }, [toast, store, hide])
}
