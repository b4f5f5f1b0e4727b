import { printAsync, printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'
import FileSystem from 'react-native-fs'
import Share from 'react-native-share'
import type { DocumentPort, Printout } from '@/shared/device'
import { ARCHIVE_LEFTOVERS } from './archive'
import { addressOf, discard, discardTemporary, pathOf } from './files'
import { expecting } from './nativeErrors'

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

export const documents: DocumentPort = {
  print: printout => printAsync(printOptions(printout)).catch(expecting('ERR_PRINT_INCOMPLETE')),

  async sharePdf(printout) {
    const folder = `${FileSystem.CachesDirectoryPath}/Print`
    const pdf = `${folder}/${printout.fileName.replace(/[^\w-]+/g, '-')}.pdf`
    let stillNeeded = false
    await discard(folder)
    try {
      const { uri } = await printToFileAsync(printOptions(printout))
      await FileSystem.moveFile(pathOf(uri), pdf)
      const { success } = await Share.open({ url: addressOf(pdf), type: 'application/pdf', failOnCancel: false })
      // Android answers once an app is chosen, before that app has read the file.
      stillNeeded = success && Platform.OS === 'android'
    } finally {
      if (!stillNeeded) {
        await discard(folder)
      }
    }
  },

  clearTemporary: () => discardTemporary([/^Print$/, ...ARCHIVE_LEFTOVERS]),
}
