import type { PhotoEncoding, PhotoPort, PhotoSize } from '@/shared/device'
import { newId } from '@/shared/lib'
import type { Shelf } from './shelf'
import { checkWritable } from './storage'
import type { Switches } from './switches'

export interface Camera {
  choose(multiple: boolean): Promise<Blob[]>
  measure(file: Blob): Promise<PhotoSize>
  encode(file: Blob, encoding: PhotoEncoding): Promise<Blob>
  addressOf(file: Blob): string
}

export function createPhotos(shelf: Shelf<Blob>, switches: Switches, camera: Camera): PhotoPort {
  const picked = new Map<string, Blob>()

  function pickedFile(uri: string): Promise<Blob> {
    const file = picked.get(uri)
    return file ? Promise.resolve(file) : Promise.reject(new Error('No such temporary file'))
  }

  return {
    async pick(source, limit) {
      if (source === 'camera' && switches.getState().camera === 'denied') {
        return 'denied'
      }
      const files = await camera.choose(source === 'library' && limit > 1)
      const uris = files.slice(0, limit).map(file => {
        const uri = `picked:${newId()}`
        picked.set(uri, file)
        return uri
      })
      return uris.length > 0 ? { uris } : 'cancelled'
    },
    measure: async uri => camera.measure(await pickedFile(uri)),
    async keep(uri, path, encoding) {
      checkWritable(switches)
      await shelf.set(path, await camera.encode(await pickedFile(uri), encoding))
    },
    locate: path => shelf.get(path).then(file => file && camera.addressOf(file)),
    list: () => shelf.keys(),
    async remove(path) {
      await shelf.delete(path)
    },
    clearTemporary: () => Promise.resolve(picked.clear()),
  }
}
