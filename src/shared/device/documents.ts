export interface Printout {
  /** A whole page that loads nothing. */
  html: string
  /** Without an ending. */
  fileName: string
  paper: 'letter' | 'a4'
}

export interface TextFile {
  /** With its ending, as in `doses.csv`. */
  fileName: string
  /** Written as UTF-8. */
  text: string
}

export interface DocumentPort {
  /** Resolves when the system's dialog is done with the page, printed or not. */
  print(printout: Printout): Promise<void>
  /** Offers the page as a PDF to save or send. */
  sharePdf(printout: Printout): Promise<void>
  /** Offers CSV files, together, to save or send. */
  shareFiles(files: TextFile[]): Promise<void>
  /** Removes what printing, sharing, backing up and restoring left behind. Never call it while one is under way. */
  clearTemporary(): Promise<void>
}
