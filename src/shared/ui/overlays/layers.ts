import { createContext, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { createStore } from 'zustand'
import { useProvided } from '@/shared/lib'

export type Close<T> = (result?: T) => void

export interface Layer {
  id: number
  label: string
  content: ReactNode
  visible: boolean
  close(): void
  onGone(): void
}

export function createLayers() {
  const store = createStore(() => ({ layers: [] as Layer[] }))
  const update = (next: (layers: Layer[]) => Layer[]) => store.setState(({ layers }) => ({ layers: next(layers) }))
  let lastId = 0

  /**
   * Shows a sheet or dialog and resolves with its result, or with nothing when it is dismissed. It resolves only once
   * the layer is gone, because iOS will not present the camera or another dialog over one that is still leaving.
   */
  function present<T>(label: string, render: (close: Close<T>) => ReactNode): Promise<T | undefined> {
    Keyboard.dismiss()
    return new Promise(resolve => {
      const id = ++lastId
      let outcome: T | undefined
      const close: Close<T> = result => {
        outcome ??= result
        update(layers => layers.map(layer => (layer.id === id ? { ...layer, visible: false } : layer)))
      }
      const onGone = () => {
        update(layers => layers.filter(layer => layer.id !== id))
        resolve(outcome)
      }
      update(layers => [...layers, { id, label, content: render(close), visible: true, close: () => close(), onGone }])
    })
  }

  return { store, present }
}

export const LayerContext = createContext<ReturnType<typeof createLayers> | undefined>(undefined)

export function useLayers() {
  return useProvided(LayerContext)
}

/** True beneath a cover, from where nothing may be spoken. */
export const CoveredContext = createContext(false)
