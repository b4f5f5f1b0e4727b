import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import {
  configure,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js'
import { DeviceEventEmitter } from 'react-native'
import { putFile } from './files'
import { bridged, IOS, phone, refuse } from './phone'

configure({ useWebWorkers: false })

export async function zipOf(files, options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options)
  for (const [name, content] of Object.entries(files)) {
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))))
  }
  return Buffer.from(await writer.close())
}

export const entriesOf = bytes =>
  new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries({ filenameValidation: 'tolerant' })

const open = path => entriesOf(readFileSync(path)).catch(() => refuse(IOS ? 'ERR_FILE_NOT_FOUND' : 'ERR_UNZIP'))

function refuseEntry({ message }) {
  if (message === ERR_INVALID_PASSWORD) {
    refuse('ERR_WRONG_PASSWORD', IOS ? 'wrong password or failed to open encrypted zip entry' : 'Wrong Password')
  }
  return IOS
    ? refuse('ERR_WRONG_PASSWORD', 'failed to extract zip entry (wrong password or corrupt archive)')
    : refuse('ERR_UNZIP', 'Reached end of data for this entry, but aes verification failed')
}

/** react-native-zip-archive, over real zip files. */
export const zipModule = bridged({
  async zipFolderWithPassword(...[folder, target, password, method]) {
    const report = progress => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress })
    const files = Object.fromEntries(readdirSync(folder).map(name => [name, readFileSync(join(folder, name))]))
    report(0)
    const zip = await zipOf(files, { password, zipCrypto: method !== 'AES-256' })
    if (phone.nearlyFull) {
      // iOS reports success, and the directory at the file's end can be whole though some bytes before it are not.
      const directory = zip.indexOf('PK\x01\x02')
      zip.fill(IOS ? 0 : refuse('ERR_ZIP', 'write failed: ENOSPC'), directory - 50, directory - 30)
    }
    writeFileSync(target, zip)
    report(1)
  },
  listContents: async path =>
    (await open(path)).map(entry => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    })),
  async unzipWithPassword(path, folder, password) {
    const entries = await open(path)
    if (!entries.some(entry => entry.encrypted)) {
      refuse('ERR_NOT_PASSWORD_PROTECTED')
    }
    // What was unpacked before a fault stays where it is.
    for (const entry of entries) {
      const target = join(folder, entry.filename)
      if (!target.startsWith(`${folder}/`)) {
        refuse('ERR_UNSAFE_PATH')
      }
      const bytes = await entry.getData(new Uint8ArrayWriter(), { password, checkSignature: true }).catch(refuseEntry)
      if (phone.diskFull) {
        refuse('ERR_UNZIP', IOS ? 'failed to write extracted file' : 'write failed: ENOSPC (No space left on device)')
      }
      putFile(target, bytes)
    }
  },
})
