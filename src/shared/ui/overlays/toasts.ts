import { createContext } from 'react'
import { createStore } from 'zustand'
import { explain, useProvided } from '@/shared/lib'

export interface Toast {
  id: number
  message: string
  failed?: boolean
  undo?(): Promise<unknown>
}

export function createToasts() {
  const store = createStore<{ toast?: Toast }>(() => ({}))
  let lastId = 0
  const put = (toast: Omit<Toast, 'id'>) => store.setState({ toast: { ...toast, id: ++lastId } })
  return {
    store,
    show: (message: string, undo?: Toast['undo']) => put({ message, undo }),
    fail: (error: unknown) => put({ message: explain(error), failed: true }),
    hide: () => store.setState({ toast: undefined }),
  }
}

export const ToastContext = createContext<ReturnType<typeof createToasts> | undefined>(undefined)

/** Short notices at the foot of the screen, shown and spoken. */
export function useToast() {
  return useProvided(ToastContext)
}
