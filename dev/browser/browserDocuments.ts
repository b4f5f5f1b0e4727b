import type { DocumentPort, Printout, TextFile } from '@/shared/device'
import { download } from './files'

const FRAME_ID = 'printout'

function clearTemporary() {
  document.getElementById(FRAME_ID)?.remove()
  return Promise.resolve()
}

async function print({ html, fileName }: Printout) {
  await clearTemporary()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: fileName, srcdoc: html })
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden'
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  frame.contentWindow?.print()
}

function shareFiles(files: TextFile[]) {
  files.forEach(({ fileName, text }) => download(new Blob([text], { type: 'text/csv' }), fileName))
  return Promise.resolve()
}

/** The browser's print dialog both prints and saves a PDF. */
export const browserDocuments: DocumentPort = { print, sharePdf: print, shareFiles, clearTemporary }
