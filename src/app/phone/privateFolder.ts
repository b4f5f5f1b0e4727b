import FileSystem from 'react-native-fs'
import { discard, inside } from './files'

// iOS moves this folder when the app is updated, so only paths relative to it are ever stored.
const privateFolder = () => `${FileSystem.DocumentDirectoryPath}/private`

export const privatePath = (path: string) => inside(privateFolder(), path)

/** The flag covers all that the folder holds. File operations can reset it, so it is set again and again. */
const keepOutOfCloudBackup = () => FileSystem.mkdir(privateFolder(), { NSURLIsExcludedFromBackupKey: true })

/** Moves a finished file in, in place of any there, so that a file cut short is never kept. */
export async function moveToPrivate(source: string, path: string) {
  const target = privatePath(path)
  await keepOutOfCloudBackup()
  await FileSystem.mkdir(target.slice(0, target.lastIndexOf('/')))
  // iOS will not move a file over another.
  await discard(target)
  await FileSystem.moveFile(source, target)
}

async function filesUnder(prefix: string): Promise<string[]> {
  const items = await FileSystem.readDir(`${privateFolder()}/${prefix}`)
  const paths = items.map(item => (item.isDirectory() ? filesUnder(`${prefix}${item.name}/`) : prefix + item.name))
  return (await Promise.all(paths)).flat()
}

export async function listPrivate(): Promise<string[]> {
  await keepOutOfCloudBackup()
  return filesUnder('')
}
