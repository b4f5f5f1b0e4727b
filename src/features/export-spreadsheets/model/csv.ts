import Papa from 'papaparse'
import { formatNumber } from '@/shared/lib'

export type Cell = string | number | undefined

/** Without it, Excel reads UTF-8 as the computer's old character set. */
const BYTE_ORDER_MARK = '\ufeff'

/** Papa's own pattern misses a cell with a line break in it. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/

/** Marks that keep directions apart on screen. A spreadsheet would draw them as boxes. */
const DIRECTION_MARKS = /[\u2068\u2069]/g

const textOf = (cell: Cell = '') => (typeof cell === 'number' ? formatNumber(cell) : cell.replace(DIRECTION_MARKS, ''))

/** As Excel expects it in the phone's region: where decimals take a comma, cells are parted by semicolons. */
export function toCsv(rows: readonly (readonly Cell[])[]): string {
  const delimiter = formatNumber(0.5).includes(',') ? ';' : ','
  const texts = rows.map(row => row.map(textOf))
  return BYTE_ORDER_MARK + Papa.unparse(texts, { delimiter, quotes: true, escapeFormulae: FORMULA })
}
