import { t } from '@/shared/i18n'
import { fold, numbersFrom, plainDigits, sortBy } from '@/shared/lib'
import { RECURRENCE_LIMITS, type CycleRecurrence } from './recurrence'

type Read<T> = { value: T } | { problem: string }

/** "1-14", "days 2 and 3", "D1, D8", "-1 to 2": the first and last number of each part. */
function readSpans(typed: string): [number, number][] | undefined {
  const parts = fold(plainDigits(typed))
    .replace(/\b(days?|dias?|cycles?|ciclos?|del?|d|c)(?![a-z])/g, ' ')
    .replace(/[‐-―−]/g, '-')
    // "1 -3" could be a span, or day 1 and day -3. It is left to fail.
    .replace(/(\d) -(?=\d)/g, '$1?')
    .replace(/(\d)\s*(-|to|through|thru|hasta|al?(?![a-z]))\s*/g, '$1~')
    .split(/[\s,;&+]+|and|\by\b/)
    .filter(Boolean)
  const spans = parts.map((part): [number, number] => {
    const [, first, last = first] = /^(-?\d{1,4})(?:~(-?\d{1,4}))?$/.exec(part) ?? []
    return [Number(first), Number(last)]
  })
  return spans.length > 0 && spans.every(([first, last]) => first <= last) ? spans : undefined
}

const listOf = (spans: [number, number][]) =>
  sortBy([...new Set(spans.flatMap(([first, last]) => numbersFrom(first, last)))], Number).filter(Boolean)

export function readCycleDays(typed: string, length: number): Read<number[]> {
  const spans = readSpans(typed)
  const beyond = spans?.flat().find(day => day > length || day < -RECURRENCE_LIMITS.days)
  if (!spans) {
    return { problem: t('schedule.cycleDaysExample') }
  }
  if (spans.flat().includes(0)) {
    return { problem: t('schedule.noDayZero') }
  }
  return beyond ? { problem: t('schedule.noSuchDay', { length, day: beyond }) } : { value: listOf(spans) }
}

const ONWARD = /(\+|-|\b(and |y )?(on|onwards?|after|later|en adelante|siguientes))$/
const AND_SO_ON = /\.{2,}$/

/** Empty text is every cycle. "7+" is 7 and each one after it, and "4, 7, …" goes on at the same step. */
export function readCycles(typed: string, count: number): Read<Pick<CycleRecurrence, 'cycles' | 'thenEvery'>> {
  const text = fold(typed)
  const spans = readSpans(text.replace(ONWARD, '').replace(AND_SO_ON, ''))
  if (!text) {
    return { value: {} }
  }
  const cycles = listOf(spans ?? [])
  const [before, last = 0] = [cycles.at(-2), cycles.at(-1)]
  if (!spans || spans.flat().some(cycle => cycle < 1) || (AND_SO_ON.test(text) && !before)) {
    return { problem: t('schedule.cyclesExample') }
  }
  if (last > Math.min(count, RECURRENCE_LIMITS.cycles)) {
    return { problem: t('schedule.noSuchCycle', { cycle: last }) }
  }
  const step = AND_SO_ON.test(text) ? last - (before ?? 0) : undefined
  return { value: { cycles, thenEvery: ONWARD.test(text) ? 1 : step } }
}

/** Numbers in a row become one span: ["1–14"], or ["-1", "1–2", "8"]. */
export function writeNumbers(numbers: readonly number[]): string[] {
  const joins = (number: number) => number > 0 && numbers.includes(number) && numbers.includes(number + 1)
  const lasts = numbers.filter(number => !joins(number))
  return numbers
    .filter(number => !joins(number - 1))
    .map((first, index) => (lasts[index] === first ? String(first) : `${first}–${lasts[index]}`))
}

/** Text that `readCycles` takes back. */
export function writeCycles({ cycles = [], thenEvery }: Partial<CycleRecurrence>): string {
  return thenEvery && thenEvery > 1
    ? [...cycles, '…'].join(', ')
    : writeNumbers(cycles).join(', ') + (thenEvery ? '+' : '')
}
