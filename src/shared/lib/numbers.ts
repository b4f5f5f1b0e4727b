import { t } from '@/shared/i18n'
import { plainDigits } from './digits'
import { formatNumber } from './formats'

/** Follows a number such as 3.125 once it is known to be a decimal. A field never shows it, and any typing drops it. */
const KNOWN_DECIMAL = '\u2060'

const DECIMAL = /^(\d+([.,]\d{0,6})?|[.,]\d{1,6})$/
const THOUSAND_OR_DECIMAL = /(?<![\d.,]|\d[ '’])[1-9]\d{0,2}[.,]\d{3}(?![\d\u2060]|[.,]\d)/
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,6}))?$/

/** The parts that a tablet or a spoon is split into. Any other pair, such as 5/325, is not a fraction. */
const FRACTION = /^(?:(\d+) +)?(1\/2|[12]\/3|[13]\/4|[1357]\/8)$/

/** Number text in one spelling: ½ as 1/2, and the Arabic marks, which leave no doubt, as ours. */
function plainNumber(typed: string): string {
  return plainDigits(typed)
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(/ ?[/⁄∕] ?/g, '/')
    .replace(/٬/g, ' ')
    .replace(/٫(\d*)/g, `.$1${KNOWN_DECIMAL}`)
    .trim()
}

/** A number as text that `readNumber` takes back without a question. */
export function numberToText(value: number): string {
  return formatNumber(value).replace(THOUSAND_OR_DECIMAL, `$&${KNOWN_DECIMAL}`)
}

/** What a field shows of its number text. */
export function visibleNumber(text: string): string {
  return text.replaceAll(KNOWN_DECIMAL, '')
}

/** For text with a number such as 1,500 in it: the question to ask, and the text that each answer gives. */
export function doubtIn(typed: string) {
  const text = plainNumber(typed)
  const [found] = THOUSAND_OR_DECIMAL.exec(text) ?? []
  if (!found) {
    return undefined
  }
  const reading = (value: number) => ({
    label: formatNumber(value),
    text: text.replace(THOUSAND_OR_DECIMAL, numberToText(value)),
  })
  const whole = reading(Number(found.replace(/\D/, '')))
  const decimal = reading(Number(found.replace(',', '.')))
  return {
    question: t('input.whichNumber', { whole: whole.label, decimal: decimal.label }),
    readings: [whole, decimal],
  }
}

function valueOf(text: string): number | undefined {
  if (DECIMAL.test(text)) {
    return Number(text.replace(',', '.'))
  }
  const [, units = '0', fraction] = FRACTION.exec(text) ?? []
  if (fraction) {
    return Number((Number(units) + Number(fraction[0]) / Number(fraction[2])).toFixed(3))
  }
  const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? []
  return whole ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : undefined
}

/** Reads an unsigned number the same way in every region, and asks rather than guess. */
export function readNumber(typed: string): { value: number } | { problem: string } {
  const doubt = doubtIn(typed)
  const value = doubt ? undefined : valueOf(visibleNumber(plainNumber(typed)))
  return value === undefined
    ? { problem: doubt?.question ?? t('input.notANumber', { half: formatNumber(0.5) }) }
    : { value }
}

/** Parts "500 mg" or "98.6F" at the first letter or sign. The caller must heed the unit, or refuse it. */
export function splitUnit(typed: string): { number: string; unit: string } {
  const text = plainNumber(typed)
  const start = text.search(/[\p{L}°˚℃℉%]/u)
  return start < 0 ? { number: text, unit: '' } : { number: text.slice(0, start).trim(), unit: text.slice(start) }
}
