import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import FileSystem from 'react-native-fs'
import { EncryptionMethods, subscribe, zipWithPassword } from 'react-native-zip-archive'
import type { ArchivePort, ArchiveRequest } from '@/shared/device'
import { ExplainedError, newId } from '@/shared/lib'
import { addressOf, discard, discardTemporary, inside, pathOf } from './files'
import { expecting } from './nativeErrors'
import { openArchive } from './pickedArchive'
import { privatePath } from './privateFolder'

// iOS hands over a picked file in an inbox, and the picker then keeps it in a folder named by a UUID.
const PICKER_LEFTOVERS = [/-Inbox$/, /^[\da-f-]{36}$/i]

export const ARCHIVE_LEFTOVERS = [/^archive-/, ...PICKER_LEFTOVERS]

const unlessCancelled = expecting(errorCodes.OPERATION_CANCELED)

async function makeWorkFolder() {
  const folder = `${FileSystem.CachesDirectoryPath}/archive-${newId()}`
  await FileSystem.mkdir(folder)
  return folder
}

/** The library zips only files, so the entries are first written out. They are gone before any dialog opens. */
async function writeZip({ entries, passphrase, onProgress }: ArchiveRequest, zip: string) {
  const folder = await makeWorkFolder()
  const zipping = subscribe(({ progress }) => onProgress((1 + progress) / 2))
  try {
    for (const [index, entry] of entries.entries()) {
      const file = inside(folder, entry.name)
      await ('text' in entry
        ? FileSystem.writeFile(file, entry.text)
        : FileSystem.copyFile(privatePath(entry.photoPath), file))
      onProgress((index + 1) / entries.length / 2)
    }
    await zipWithPassword(folder, zip, passphrase, EncryptionMethods.AES_256)
  } finally {
    zipping.remove()
    await discard(folder)
  }
}

async function openCopy(uri: string, maxBytes: number) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked.zip' }], destination: 'cachesDirectory' })
  if (copy.status === 'error') {
    throw new ExplainedError('That file is empty, or could not be copied to this phone.')
  }
  // Some Android file providers do not tell a file's size beforehand.
  const { size } = await FileSystem.stat(pathOf(copy.localUri))
  if (size > maxBytes) {
    return 'too-large'
  }
  const folder = await makeWorkFolder()
  const zip = `${folder}/picked.zip`
  await FileSystem.moveFile(pathOf(copy.localUri), zip)
  return openArchive({ folder, zip, bytes: size })
}

export const archive: ArchivePort = {
  async save(request) {
    const { fileName } = request
    const folder = await makeWorkFolder()
    try {
      const zip = inside(folder, fileName)
      await writeZip(request, zip)
      const options = { sourceUris: [addressOf(zip)], fileName, mimeType: 'application/zip', copy: true }
      const [saved] = (await saveDocuments(options).catch(unlessCancelled)) ?? []
      // Android resolves even when it wrote nothing.
      if (saved?.error) {
        throw new ExplainedError('The backup could not be saved there. Please try another place.')
      }
      return saved ? 'saved' : 'cancelled'
    } finally {
      await discard(folder)
    }
  },

  async pick(maxBytes) {
    try {
      // In the other mode, keeping a copy on iOS would move the user's own file away.
      const [file] = (await pick({ mode: 'import' }).catch(unlessCancelled)) ?? []
      if (!file) {
        return 'cancelled'
      }
      return (file.size ?? 0) > maxBytes ? 'too-large' : await openCopy(file.uri, maxBytes)
    } finally {
      await discardTemporary(PICKER_LEFTOVERS)
    }
  },
}
