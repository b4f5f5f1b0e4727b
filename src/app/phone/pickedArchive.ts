import FileSystem from 'react-native-fs'
import { ErrorCodes, listContents, unzipWithPassword } from 'react-native-zip-archive'
import { StorageError, type PickedArchive } from '@/shared/device'
import { newId } from '@/shared/lib'
import { discard, inside } from './files'
import { failedWrite, type NativeError } from './nativeErrors'
import { moveToPrivate } from './privateFolder'

// The library has no code for a full disk, and on iOS gives damaged contents the code of a wrong password.
const FULL_DISK = /failed to write|ENOSPC/
const DAMAGED_ENTRY = /^failed to (read|extract) zip entry/

function outcomeOf({ code, message }: NativeError) {
  if (code === ErrorCodes.UNSAFE_PATH) {
    return 'unsafe-path'
  }
  if (FULL_DISK.test(message)) {
    throw new StorageError('full')
  }
  return code === ErrorCodes.WRONG_PASSWORD && !DAMAGED_ENTRY.test(message) ? 'wrong-passphrase' : 'damaged'
}

/** A zip in a work folder of its own, which it is unpacked into and removed with. */
export function openArchive({ folder, zip, bytes }: { folder: string; zip: string; bytes: number }): PickedArchive {
  const unpacked = `${folder}/unpacked`
  return {
    bytes,

    list: () =>
      listContents(zip).then(
        entries => entries.map(({ path, size, isEncrypted }) => ({ name: path, bytes: size, encrypted: isEncrypted })),
        () => 'unreadable',
      ),

    unlock: passphrase =>
      unzipWithPassword(zip, unpacked, passphrase).then(
        () => 'unlocked',
        (error: NativeError) => discard(unpacked).then(() => outcomeOf(error)),
      ),

    readText: async name => await FileSystem.readFile(inside(unpacked, name)),

    async keepPhoto(name, photoPath) {
      const copy = `${folder}/${newId()}`
      await FileSystem.copyFile(inside(unpacked, name), copy).catch(failedWrite)
      await moveToPrivate(copy, photoPath).catch(failedWrite)
    },

    close: () => discard(folder),
  }
}
