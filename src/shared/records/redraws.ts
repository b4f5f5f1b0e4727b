import { createContext } from 'react'

const CATCH_UP_MS = 500

/** Lets a screen that is hidden, or about to close, draw changed records later, so that a save does not wait for it. */
export function createRedraws(isInFront: () => boolean) {
  const waiting = new Set<() => void>()
  let holds = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  function catchUp() {
    clearTimeout(timer)
    timer = undefined
    const due = [...waiting]
    waiting.clear()
    due.forEach(redraw => redraw())
  }

  return {
    catchUp,
    follow(store: { subscribe(listener: () => void): () => void }, redraw: () => void) {
      const stop = store.subscribe(() => {
        if (holds === 0 && isInFront()) {
          redraw()
        } else {
          waiting.add(redraw)
          timer ??= setTimeout(catchUp, CATCH_UP_MS)
        }
      })
      return () => {
        stop()
        waiting.delete(redraw)
      }
    },
    /** Until just after the work, by when the screen may have closed. */
    holdDuring<T>(work: Promise<T>): Promise<T> {
      holds++
      return work.finally(() => {
        holds--
        setTimeout(catchUp)
      })
    },
  }
}

export const RedrawsContext = createContext(createRedraws(() => true))
