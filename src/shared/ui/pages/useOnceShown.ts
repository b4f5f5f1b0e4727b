import { startTransition, useEffect, useState } from 'react'

/** True once a frame has been shown with `ready` set. A deferred value alone can be drawn ahead of that frame. */
export function useOnceShown(ready = true): boolean {
  const [shown, setShown] = useState(false)
  useEffect(() => {
    if (!ready) {
      return undefined
    }
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setShown(true)))
    })
    return () => cancelAnimationFrame(frame)
  }, [ready])
  return shown
}
