import FileSystem from 'react-native-fs'
import { StorageError } from '@/shared/device'

// SQLite, Android's files, and iOS, whose words are translated but whose codes 640 and 28 are not.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|CocoaErrorDomain\D*640|POSIXErrorDomain\D*28\b/i
const NO_ROOM_BYTES = 5_000_000

/** How a native module rejects. On iOS it is not always an `Error`. */
export interface NativeError {
  code?: string
  message: string
}

/** Ask before removing what was written. */
export async function isOutOfRoom(): Promise<boolean> {
  return (await FileSystem.getFSInfo()).freeSpace < NO_ROOM_BYTES
}

/** Some libraries drop the cause, so the disk is asked too. */
async function isFullDisk({ code = '', message }: NativeError): Promise<boolean> {
  return FULL_DISK.test(`${code} ${message}`) || (await isOutOfRoom())
}

/** For a call that does nothing but write. */
export async function failedWrite(error: NativeError): Promise<never> {
  throw new StorageError((await isFullDisk(error)) ? 'full' : 'failing', error)
}

/** For a call that can fail in other ways too, which are passed on as they are. */
export async function namingFullDisk(error: NativeError): Promise<never> {
  throw (await isFullDisk(error)) ? new StorageError('full', error) : error
}

/** For libraries that reject when the user merely closes a dialog. Any other fault is passed on. */
export function expecting(code: string) {
  return (error: NativeError): undefined => {
    if (error.code !== code) {
      throw error
    }
  }
}
