import { useEffect, useEffectEvent, useState } from 'react'

const REFRESH_MS = 700

/** A list from a stand-in, which tells nobody when it changes. */
export function usePolled<T>(read: () => Promise<T[]>): T[] {
  const [items, setItems] = useState<T[]>([])
  const refresh = useEffectEvent(async () => {
    const found = await read()
    if (JSON.stringify(found) !== JSON.stringify(items)) {
      setItems(found)
    }
  })

  useEffect(() => {
    const timer = setInterval(() => refresh(), REFRESH_MS)
    return () => clearInterval(timer)
  }, [])
  return items
}
