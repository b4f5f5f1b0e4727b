import { randomUUID } from 'node:crypto'
import { readFileSync, rmSync } from 'node:fs'
import { basename } from 'node:path'
import { CACHES, fileAt, filesOnPhone, putFile, TEMPORARY } from './files'
import { bridged, IOS, phone, refuse } from './phone'

const cancelled = () => phone.dialogOutcome === 'cancelled'

export const printModule = bridged({
  print(options) {
    if (!cancelled()) {
      phone.printed.push(options)
    } else if (IOS) {
      refuse('ERR_PRINT_INCOMPLETE')
    }
  },
  printToFileAsync(options) {
    const uri = putFile(`${CACHES}/Print/${randomUUID()}.pdf`, options.html)
    return phone.diskFull ? refuse('ERR_PDF_SAVING') : { uri }
  },
})

export const shareModule = bridged({
  isBase64File: () => false,
  open({ urls, type }) {
    for (const path of cancelled() ? [] : urls.map(fileAt)) {
      const text = readFileSync(path, 'utf8')
      // On Android the chosen app reads the file only after this call has answered.
      phone.shared.push({ name: basename(path), type, read: () => (IOS ? text : readFileSync(path, 'utf8')) })
    }
    // Most Android apps set no result, which the library reports as cancelled.
    return { success: IOS && !cancelled() }
  },
})

function showSaveDialog(options) {
  phone.filesDuringDialog = filesOnPhone()
  return cancelled() ? refuse('OPERATION_CANCELED') : options
}

export const documentPickerModule = bridged({
  saveDocument: options => (options.mimeType ? showSaveDialog(options) : refuse('MIME type could not be determined')),
  writeDocuments(options) {
    const { sourceUris, fileName } = IOS ? showSaveDialog(options) : options
    if (phone.dialogOutcome === 'unwritable') {
      return [{ error: 'No data was copied to the destination file' }]
    }
    const path = fileAt(sourceUris[0])
    phone.savedFiles.push({ name: IOS ? basename(path) : fileName, bytes: readFileSync(path) })
    return [{ error: null }]
  },
  pick({ mode }) {
    const file = phone.chosenFile ?? refuse('OPERATION_CANCELED')
    const imported = IOS && mode === 'import'
    const uri = imported ? putFile(`${TEMPORARY}app.fernway-Inbox/My backup.zip`, file) : 'original:backup'
    return [{ uri, name: 'My backup.zip', type: null, size: phone.tellsFileSize ? file.length : null }]
  },
  keepLocalCopy({ files: [{ uri, fileName }] }) {
    if (phone.diskFull || (!IOS && phone.chosenFile.length === 0)) {
      return [{ status: 'error', copyError: 'No data was copied to the destination file' }]
    }
    const localUri = putFile(`${CACHES}/${randomUUID()}/${fileName}`, phone.chosenFile)
    // iOS moves what it is given, even the user's own file.
    if (IOS && uri.startsWith('original:')) {
      phone.chosenFile = undefined
    } else if (IOS) {
      rmSync(fileAt(uri))
    }
    return [{ status: 'success', localUri }]
  },
})
