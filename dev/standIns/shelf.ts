/** Where a stand-in keeps things: a map in tests, IndexedDB in the browser. */
export interface Shelf<T> {
  keys(): Promise<string[]>
  get(key: string): Promise<T | undefined>
  set(key: string, value: T): Promise<unknown>
  delete(key: string): Promise<unknown>
}

export function memoryShelf<T>(items = new Map<string, T>()): Shelf<T> {
  return {
    keys: () => Promise.resolve([...items.keys()]),
    get: key => Promise.resolve(items.get(key)),
    set: (key, value) => Promise.resolve(items.set(key, value)),
    delete: key => Promise.resolve(items.delete(key)),
  }
}
