import { createStore, del, get, keys, set } from 'idb-keyval'
import type { Shelf } from '../standIns/shelf'

/** IndexedDB, since localStorage is too small for the guides. */
export function browserShelf<T>(name: string): Shelf<T> {
  const store = createStore(`fernway-${name}`, name)
  return {
    keys: () => keys<string>(store),
    get: key => get<T>(key, store),
    set: (key, value) => set(key, value, store),
    delete: key => del(key, store),
  }
}
