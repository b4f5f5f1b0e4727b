import { StorageError, type StoragePort } from '@/shared/device'
import { memoryShelf, type Shelf } from './shelf'
import type { Switches } from './switches'

const ANDROID_READ_LIMIT = 2 * 1024 * 1024

const tooLargeToRead = (value: string) =>
  value.length > ANDROID_READ_LIMIT / 3 && new Blob([value]).size > ANDROID_READ_LIMIT

export function checkWritable(switches: Switches) {
  const { storage } = switches.getState()
  if (storage === 'full' || storage === 'failing') {
    throw new StorageError(storage)
  }
}

export function createStorage(shelf: Shelf<string>, switches: Switches, flags = memoryShelf<string>()): StoragePort {
  function checkWorking() {
    if (switches.getState().storage === 'failing') {
      throw new StorageError('failing')
    }
  }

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
      checkWritable(switches)
      await shelf.set(key, value)
    },
    async remove(key) {
      checkWorking()
      await shelf.delete(key)
    },
    hasFlag: async flag => (await flags.get(flag)) !== undefined,
    async setFlag(flag, raised) {
      checkWorking()
      await (raised ? flags.set(flag, '') : flags.delete(flag))
    },
  }
}
