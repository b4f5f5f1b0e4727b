import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { bridged, IOS, phone, refuse } from './phone'

// The space shows up code that takes an address for a path, or a path for an address.
const SANDBOX = fs.mkdtempSync(join(tmpdir(), 'fernway phone '))

export const DOCUMENTS = join(SANDBOX, 'documents')
export const CACHES = join(SANDBOX, 'caches')
export const TEMPORARY = IOS ? join(SANDBOX, 'tmp/') : CACHES

export const uninstallApp = () => fs.rmSync(SANDBOX, { recursive: true, force: true })

export function installApp() {
  uninstallApp()
  for (const folder of [DOCUMENTS, CACHES, TEMPORARY]) {
    fs.mkdirSync(folder, { recursive: true })
  }
}

/** Every file that the app has but for its flags, as in `documents/private/photos/a.jpg`. */
export function filesOnPhone() {
  const items = fs.readdirSync(SANDBOX, { recursive: true, withFileTypes: true })
  return items
    .filter(item => item.isFile() && item.parentPath !== join(DOCUMENTS, 'flags'))
    .map(item => relative(SANDBOX, join(item.parentPath, item.name)))
}

export const fileAt = uri => (/^file:\/\/\S+$/.test(uri) ? decodeURIComponent(uri.slice(7)) : refuse('Not an address'))

/** Writes a file as a native library would, and gives its address. */
export function putFile(path, content) {
  fs.mkdirSync(join(path, '..'), { recursive: true })
  fs.writeFileSync(path, content)
  return encodeURI(`file://${path}`)
}

const withRoom = path => (phone.diskFull ? refuse(IOS ? 'ENSCOCOAERRORDOMAIN640' : 'ENOSPC') : path)
const vacant = path => (IOS && fs.existsSync(path) ? refuse('An item with the same name already exists') : path)

/** react-native-fs, over real files. */
export const fileModule = {
  RNFSDocumentDirectoryPath: DOCUMENTS,
  RNFSCachesDirectoryPath: CACHES,
  RNFSTemporaryDirectoryPath: TEMPORARY,
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  ...bridged({
    exists: path => fs.existsSync(path),
    getFSInfo: () => ({ freeSpace: phone.diskFull || phone.nearlyFull ? 0 : 1e10 }),
    stat: path => ({ size: fs.statSync(path).size }),
    readDir: folder =>
      fs.readdirSync(folder, { withFileTypes: true }).map(item => ({
        name: item.name,
        path: join(folder, item.name),
        size: fs.statSync(join(folder, item.name)).size,
        type: Number(item.isDirectory()),
      })),
    mkdir(folder, options) {
      fs.mkdirSync(folder, { recursive: true })
      if (options.NSURLIsExcludedFromBackupKey) {
        phone.notBackedUp.add(folder)
      }
    },
    readFile: path => fs.readFileSync(path, 'base64'),
    writeFile: (path, base64) => fs.writeFileSync(base64 ? withRoom(path) : path, base64, 'base64'),
    copyFile: (from, to) => fs.copyFileSync(from, withRoom(vacant(to))),
    moveFile: (from, to) => fs.renameSync(from, vacant(to)),
    unlink: path => fs.rmSync(path, { recursive: true }),
  }),
}
