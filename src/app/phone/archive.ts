import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import FileSystem from 'react-native-fs'
import { EncryptionMethods, subscribe, unzipWithPassword, zipWithPassword } from 'react-native-zip-archive'
import { StorageError, type ArchivePort, type ArchiveRequest } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError, newId } from '@/shared/lib'
import { addressOf, discard, discardTemporary, inside, pathOf } from './files'
import { expecting, failedWrite, isOutOfRoom, namingFullDisk } from './nativeErrors'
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

async function sizesIn(folder: string): Promise<string> {
  return (await FileSystem.readDir(folder))
    .map(({ name, size }) => `${name}:${size}`)
    .sort()
    .join()
}

/** iOS ignores write errors while it zips, and such a file can still be listed. Unpacking checks every byte. */
async function checkZip(zip: string, folder: string, passphrase: string) {
  const sizes = await sizesIn(folder)
  await discard(folder)
  await unzipWithPassword(zip, folder, passphrase)
  if ((await sizesIn(folder)) !== sizes) {
    throw new Error('The zip does not hold all that was put in')
  }
}

/** The library zips only files, so the entries are first written out. They are gone before any dialog opens. */
async function writeZip({ entries, passphrase, onProgress }: ArchiveRequest, zip: string) {
  const folder = await makeWorkFolder()
  let thirdsDone = 1
  const zipping = subscribe(({ progress }) => onProgress((thirdsDone + progress) / 3))
  try {
    for (const [index, entry] of entries.entries()) {
      const file = inside(folder, entry.name)
      await (
        'text' in entry
          ? FileSystem.writeFile(file, entry.text)
          : FileSystem.copyFile(privatePath(entry.photoPath), file)
      ).catch(namingFullDisk)
      onProgress((index + 1) / entries.length / 3)
    }
    await zipWithPassword(folder, zip, passphrase, EncryptionMethods.AES_256).catch(failedWrite)
    thirdsDone = 2
    const reason = (await isOutOfRoom()) ? 'full' : 'failing'
    await checkZip(zip, folder, passphrase).catch((cause: unknown) => Promise.reject(new StorageError(reason, cause)))
    onProgress(1)
  } finally {
    zipping.remove()
    await discard(folder)
  }
}

async function openCopy(uri: string, maxBytes: number) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked.zip' }], destination: 'cachesDirectory' })
  if (copy.status === 'error') {
    return namingFullDisk(new ExplainedError(t('backup.fileNotCopied')))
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
        throw new ExplainedError(t('backup.notSavedThere'))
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
