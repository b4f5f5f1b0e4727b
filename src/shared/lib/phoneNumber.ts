import { plainDigits } from './digits'

/** "Ward 5:" or "Nurse line" before the number. */
const LABEL = /^\p{L}[^:]{0,30}:(?!\d)|^\p{L}[\p{L}\s.]*/u

const EXTENSION = /^[\s,;(]*(?:(?:extensi[oó]n|extn|ext|anexo|x|#)[\s.:=]*(\d+)|[,;]\s*(\d+)$)/i

const HOUR = '(?:[01]?\\d|2[0-4])(?:[:.][0-5]\\d)?'
const UNTIL = '\\s*(?:-|to|a)\\s*'

/** Opening hours, whose digits must never be dialled: 9-5, 9am, 08:30, 24 hours, 24/7. */
const HOURS = [
  `${HOUR}(?:${UNTIL}${HOUR})?\\s*(?:[ap]\\.?m|h|hrs?|hours?|horas?)\\b`,
  `${HOUR}\\s+(?:to|a)\\s+\\d`,
  `(?:\\d(?:\\.\\d\\d)?${UNTIL}${HOUR}|${HOUR}${UNTIL}\\d)(?![\\d-])`,
  `\\d\\d\\.\\d\\d${UNTIL}\\d`,
  '\\d\\d?:\\d\\d',
  '24[/x-](?:7|h)',
].join('|')

/** A letter, a comma, a spaced dash, hours, or brackets that are not an area code with more digits to come. */
const REMARK = new RegExp(`[\\p{L},;#[]|\\((?!\\+?\\d+\\)[\\s.-]*\\(?\\d)|\\s(?:${HOURS})`, 'iu')

/** "… 09-17" and "… 0900-1700" after a whole number may be hours or more of the number. */
const UNCLEAR_ENDING = /(?:\d\D*){10}\s(?:(?:[01]\d|2[0-4])(?:[03]0)?\s*-\s*(?:[01]\d|2[0-4])(?:[03]0)?)\s*$/

/** The `tel:` address for a number as people write it, or nothing when it is not clearly one number. */
export function dialUrlOf(written: string): string | undefined {
  const text = plainDigits(written).replace(/[‐-―]/g, '-').replace(LABEL, '').trim()
  const end = text.search(REMARK)
  const [main, rest] = end < 0 ? [text, ''] : [text.slice(0, end), text.slice(end)]
  const [, named, bare] = EXTENSION.exec(rest) ?? EXTENSION.exec(rest.replace(/^\s*\([^)]*\)/, '')) ?? []
  const extension = named ?? bare
  // In "+44 (0)20" the zero is dialled only without the country code.
  const parts = (main.includes('+') ? main.replace('(0)', '') : main).replace(/[\s().-]/g, '')
  const number = parts.replaceAll('/', '')

  // A slash may follow an area code. After a whole number it starts a second one.
  const second = /\d{7}\/\d/.test(parts) || /\d{7}/.test(rest.replace(/\([^)]*\)|\d+[:.]\d\d\b|[\s-]/g, ''))
  // As in 1-800-4-CANCER, where the letters are part of the number.
  const spelled =
    !extension && /^\p{L}/u.test(rest) && (/\S$/.test(main) || (number.length < 7 && /\d\D+\d/.test(main)))
  if (!/^\+?\d{3,17}$/.test(number) || second || spelled || UNCLEAR_ENDING.test(main)) {
    return undefined
  }
  return extension ? `tel:${number},${extension}` : `tel:${number}`
}
