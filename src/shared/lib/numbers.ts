import { formatNumber } from './region'

const DECIMAL = /^(\d+([.,]\d{0,6})?|[.,]\d{1,6})$/
const THOUSAND_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,6}))?$/

/** Mends full-width digits and odd spaces. Normalising all of it would turn 5² into 52. */
export function plainDigits(typed: string): string {
  return typed.replace(/[\s\uff0c-\uff19]/g, character => character.normalize('NFKC')).trim()
}

/** A number as text that `readNumber` takes back without a question. */
export function numberToText(value: number): string {
  const text = formatNumber(value)
  return THOUSAND_OR_FRACTION.test(text) ? `${text}0` : text
}

/** Reads an unsigned number the same way in every region, and asks rather than guess. */
export function readNumber(typed: string): { value: number } | { problem: string } {
  const text = plainDigits(typed)
  const asFraction = Number(text.replace(',', '.'))
  if (THOUSAND_OR_FRACTION.test(text)) {
    const whole = text.replace(/\D/, '')
    return {
      problem: `Do you mean ${whole} or ${formatNumber(asFraction)}? Type ${whole} or ${numberToText(asFraction)}.`,
    }
  }
  if (DECIMAL.test(text)) {
    return { value: asFraction }
  }
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? []
  return whole
    ? { value: Number(`${whole.replace(/\D/g, '')}.${fraction}`) }
    : { problem: `Enter just a number above 0, such as 2 or ${formatNumber(0.5)}.` }
}
