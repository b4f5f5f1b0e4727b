import { BlobReader, BlobWriter, configure, ERR_INVALID_PASSWORD, ZipReader, ZipWriter } from '@zip.js/zip.js'
import type { ArchivePort, PickedArchive } from '@/shared/device'
import type { Shelf } from './shelf'

const AES_256 = 3

configure({ useWebWorkers: false })

interface FileDialogs {
  save(file: Blob, name: string): void
  choose(): Promise<Blob | undefined>
}

function openArchive(file: Blob, photos: Shelf<Blob>): PickedArchive {
  const entries = () => new ZipReader(new BlobReader(file)).getEntries({ filenameValidation: 'tolerant' })
  const unpacked = new Map<string, Blob>()

  function unpackedFile(name: string): Promise<Blob> {
    const found = unpacked.get(name)
    return found ? Promise.resolve(found) : Promise.reject(new Error('No such entry'))
  }

  return {
    bytes: file.size,
    list: () =>
      entries().then(
        found =>
          found.map(({ filename, uncompressedSize, encrypted }) => ({
            name: filename,
            bytes: uncompressedSize,
            encrypted,
          })),
        () => 'unreadable',
      ),
    async unlock(password) {
      try {
        const found = await entries()
        if (!found.some(entry => entry.encrypted)) {
          return 'damaged'
        }
        if (found.some(entry => entry.filename.split('/').includes('..'))) {
          return 'unsafe-path'
        }
        for (const entry of found) {
          if (!entry.directory) {
            unpacked.set(entry.filename, await entry.getData(new BlobWriter(), { password }))
          }
        }
        return 'unlocked'
      } catch (error) {
        unpacked.clear()
        return (error as Error).message === ERR_INVALID_PASSWORD ? 'wrong-passphrase' : 'damaged'
      }
    },
    readText: async name => (await unpackedFile(name)).text(),
    async keepPhoto(name, photoPath) {
      await photos.set(photoPath, new Blob([await unpackedFile(name)], { type: 'image/jpeg' }))
    },
    close: () => Promise.resolve(unpacked.clear()),
  }
}

/** Reads and writes the same AES-256 zip as the phone. */
export function createArchive(photos: Shelf<Blob>, dialogs: FileDialogs): ArchivePort {
  return {
    async save({ fileName, passphrase, entries, onProgress }) {
      const zip = new ZipWriter(new BlobWriter('application/zip'), {
        password: passphrase,
        encryptionStrength: AES_256,
      })
      for (const [index, entry] of entries.entries()) {
        const content = 'text' in entry ? new Blob([entry.text]) : await photos.get(entry.photoPath)
        if (!content) {
          throw new Error('No such photo')
        }
        await zip.add(entry.name, new BlobReader(content))
        onProgress((index + 1) / entries.length)
      }
      dialogs.save(await zip.close(), fileName)
      return 'saved'
    },
    async pick(maxBytes) {
      const file = await dialogs.choose()
      if (!file) {
        return 'cancelled'
      }
      return file.size > maxBytes ? 'too-large' : openArchive(file, photos)
    },
  }
}
