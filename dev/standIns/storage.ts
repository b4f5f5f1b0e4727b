import type { StoragePort } from '@/shared/device'
import type { Shelf } from './shelf'
import type { Switches } from './switches'

const ANDROID_READ_LIMIT = 2 * 1024 * 1024

const tooLargeToRead = (value: string) =>
  value.length > ANDROID_READ_LIMIT / 3 && new Blob([value]).size > ANDROID_READ_LIMIT

export function createStorage(shelf: Shelf<string>, switches: Switches): StoragePort {
  return {
    listKeys: () => shelf.keys(),
    async read(key) {
      const value = (await shelf.get(key)) ?? null
      if (switches.getState().storage === 'unreadable' || tooLargeToRead(value ?? '')) {
        throw new Error('The value cannot be read')
      }
      return value
    },
    async write(key, value) {
      if (switches.getState().storage === 'full') {
        throw new Error('The disk is full')
      }
      await shelf.set(key, value)
    },
    async remove(key) {
      await shelf.delete(key)
    },
  }
}
