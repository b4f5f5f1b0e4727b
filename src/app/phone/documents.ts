import { printAsync, printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'
import FileSystem from 'react-native-fs'
import Share from 'react-native-share'
import type { DocumentPort, Printout } from '@/shared/device'
import { ARCHIVE_LEFTOVERS } from './archive'
import { addressOf, discard, discardTemporary, pathOf } from './files'
import { expecting, namingFullDisk } from './nativeErrors'

const PAPER_POINTS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } }
const MARGIN_POINTS = 34

function printOptions({ html, paper }: Printout) {
  return {
    html,
    ...PAPER_POINTS[paper],
    // For iOS. Android takes its margins from the page's own style.
    margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    // For Android, which would otherwise print at the screen's text size.
    textZoom: 100,
  }
}

const sharedFolder = () => `${FileSystem.CachesDirectoryPath}/Print`
const sharedPath = (fileName: string) =>
  `${sharedFolder()}/${fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-')}`

/** `make` writes the files and gives their paths. */
async function share(type: string, make: () => Promise<string[]>) {
  let offered = false
  try {
    await Share.open({ urls: (await make().catch(namingFullDisk)).map(addressOf), type, failOnCancel: false })
    offered = true
  } finally {
    // Android answers before the chosen app has read the files, and can call a completed share cancelled.
    if (!offered || Platform.OS !== 'android') {
      await discard(sharedFolder())
    }
  }
}

export const documents: DocumentPort = {
  print: printout => printAsync(printOptions(printout)).catch(expecting('ERR_PRINT_INCOMPLETE')),

  sharePdf: printout =>
    share('application/pdf', async () => {
      const pdf = sharedPath(`${printout.fileName}.pdf`)
      const { uri } = await printToFileAsync(printOptions(printout))
      await discard(pdf)
      await FileSystem.moveFile(pathOf(uri), pdf)
      return [pdf]
    }),

  shareFiles: files =>
    share('text/csv', async () => {
      await FileSystem.mkdir(sharedFolder())
      for (const { fileName, text } of files) {
        await FileSystem.writeFile(sharedPath(fileName), text, 'utf8')
      }
      return files.map(({ fileName }) => sharedPath(fileName))
    }),

  clearTemporary: () => discardTemporary([/^Print$/, ...ARCHIVE_LEFTOVERS]),
}
