import FileSystem from 'react-native-fs'
import { discard } from './files'

const folder = () => `${FileSystem.DocumentDirectoryPath}/flags`

export const hasFlag = (name: string) => FileSystem.exists(`${folder()}/${name}`)

/** A flag is an empty file. */
export async function setFlag(name: string, raised: boolean) {
  if (raised) {
    // A flag that reached a new phone without the records would look like their loss.
    await FileSystem.mkdir(folder(), { NSURLIsExcludedFromBackupKey: true })
    await FileSystem.writeFile(`${folder()}/${name}`, '')
  } else {
    await discard(`${folder()}/${name}`)
  }
}
