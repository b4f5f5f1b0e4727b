import FileSystem from 'react-native-fs'

// react-native-fs takes bare paths and decodes nothing. The other libraries give and take addresses.
export const addressOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`
export const pathOf = (address: string) => decodeURIComponent(address.replace(/^file:\/\//, ''))

/** Refuses a path that would leave the folder, since paths also come from backup files. */
export function inside(folder: string, relativePath: string): string {
  if (relativePath.split('/').some(part => ['', '.', '..'].includes(part))) {
    throw new Error('The path leaves its folder')
  }
  return `${folder}/${relativePath}`
}

/** Removes a file or a whole folder, if it is there. */
export async function discard(path: string) {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path)
  }
}

/** Removes what has such a name from the top of the cache and temporary folders, which are one on Android. */
export async function discardTemporary(names: readonly RegExp[]) {
  for (const folder of new Set([FileSystem.CachesDirectoryPath, FileSystem.TemporaryDirectoryPath])) {
    const items = await FileSystem.readDir(folder)
    await Promise.all(items.filter(item => names.some(name => name.test(item.name))).map(item => discard(item.path)))
  }
}
