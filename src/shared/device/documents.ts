export interface Printout {
  /** A whole page that loads nothing. */
  html: string
  /** Without an ending. */
  fileName: string
  paper: 'letter' | 'a4'
}

export interface DocumentPort {
  /** Resolves when the system's dialog is done with the page, printed or not. */
  print(printout: Printout): Promise<void>
  /** Offers the page as a PDF to save or send. */
  sharePdf(printout: Printout): Promise<void>
  /** Removes what printing, sharing, backing up and restoring left behind. Never call it while one is under way. */
  clearTemporary(): Promise<void>
}
