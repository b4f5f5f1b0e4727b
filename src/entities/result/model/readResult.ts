import { t } from '@/shared/i18n'
import { doubtIn, numberToText, plainDigits, readNumber, tidy, visibleNumber } from '@/shared/lib'
import { RESULT_LIMITS } from './labTest'
import type { ResultValue } from './result'
import { FLAG, RANGE_JOINER, SIGN_WORDS } from './testVocabulary'
import { isKnownUnit, isSameUnit } from './units'
import { formatDigits } from './words'

type Read<T> = { value: T } | { problem: string }

/** A number, and whatever follows it. The 10 of 10^9/L starts the unit. */
const NUMBER_FIRST = /^((?:(?! 10[\^*eE³⁹])[\d.,٫٬ '’\u2060])+)(.*)$/

/** A grade such as 2+, or a titre such as 1:160. */
const GRADE = /^(\d\+|1:\d+)$/

/** Every digit that was typed, with a point. */
function readDigits(typed: string): Read<string> {
  const [, whole, decimals] = /^(\d*)[.,٫](\d+)$/.exec(visibleNumber(typed).trim()) ?? []
  const read = decimals && !doubtIn(typed) ? { value: `${Number(whole)}.${decimals}` } : readNumber(typed)
  if ('problem' in read) {
    return read
  }
  const value = String(read.value)
  return value.length > RESULT_LIMITS.digits || /[a-z]/i.test(value) ? { problem: t('results.tooLong') } : { value }
}

function splitSign(text: string) {
  const [sign, pattern] = SIGN_WORDS.find(([, each]) => each.test(text)) ?? []
  return { sign, rest: pattern ? text.replace(pattern, '').trim() : text }
}

/** Reads a result as reports print it. A unit typed after the number stands above the given one. */
export function readResult(typed: string, givenUnit: string | undefined): Read<ResultValue> {
  const text = tidy(plainDigits(typed))
  const { sign, rest } = splitSign(text)
  // A slip such as O.5 or -3 must not pass for words.
  const isWords = !/\d/.test(text) || (!sign && /^\p{L}/u.test(text) && !/^[OolI][.,]?\d/.test(text))
  if (isWords ? /[\p{L}+]/u.test(text) : GRADE.test(text)) {
    const words = tidy(typed)
    const limit = RESULT_LIMITS.words
    return words.length > limit
      ? { problem: t('input.tooLong', { limit, length: words.length }) }
      : { value: { words } }
  }

  const [, number, after = ''] = NUMBER_FIRST.exec(rest) ?? []
  const read = number ? readDigits(number) : { problem: t('results.example') }
  if ('problem' in read) {
    return read
  }
  const parts = after.trim().split(' ')
  const isUnit = (words: string) => isSameUnit(words, givenUnit) || isKnownUnit(words)
  const flag = isUnit(after) ? undefined : parts.find(part => FLAG.test(part))
  const typedUnit = parts.filter(part => part !== flag).join(' ')
  if (typedUnit && !isUnit(typedUnit)) {
    return { problem: t('results.unknownUnit', { typed: typedUnit.slice(0, RESULT_LIMITS.unit) }) }
  }
  const unit = typedUnit && !isSameUnit(typedUnit, givenUnit) ? typedUnit : givenUnit
  return { value: { sign, digits: read.value, unit, flag: flag?.replace(/[()]/g, '') } }
}

/** Reads `.26-1.65`, `<5` or `>60`. */
export function readRange(typed: string): Read<{ low?: string; high?: string }> {
  const { sign, rest } = splitSign(tidy(plainDigits(typed).replace(/[()[\]]/g, '')))
  const ends = rest.split(RANGE_JOINER).map(readDigits)
  const [first, second] = ends.flatMap(end => ('value' in end ? end.value : []))
  if (ends.length !== (sign ? 1 : 2) || ends.some(end => 'problem' in end)) {
    return { problem: doubtIn(typed)?.question ?? t('results.rangeExample') }
  }
  if (sign) {
    return { value: sign === '<' || sign === '≤' ? { high: first } : { low: first } }
  }
  return Number(first) < Number(second) ? { value: { low: first, high: second } } : { problem: t('results.rangeOrder') }
}

const digitsToText = (digits: string) => (doubtIn(digits) ? numberToText(Number(digits)) : formatDigits(digits))

/** Without its unit, as text that `readResult` takes back. */
export function resultToText({ sign, digits = '', words, flag }: ResultValue): string {
  return words ?? [sign, digitsToText(digits), flag].filter(Boolean).join(' ')
}

/** As text that `readRange` takes back. */
export function rangeToText({ low, high }: { low?: string; high?: string } = {}): string {
  if (low && high) {
    return `${digitsToText(low)}–${digitsToText(high)}`
  }
  return (high && `< ${digitsToText(high)}`) || (low && `> ${digitsToText(low)}`) || ''
}
