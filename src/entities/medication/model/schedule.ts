import { dayNumberOf, dayOf, dayOfNumber, sortBy, type DayRange } from '@/shared/lib'
import type { Amount, Regimen } from './medication'
import { dosesPerDay } from './timing'

// Days are day numbers in here, and a span runs from `from` up to but not including `until`.

const A_MONDAY = dayNumberOf('1900-01-01')

/** Every schedule is a cycle: a daily one lasts a day, and a weekly one starts on a Monday. */
interface Rhythm {
  /** Day 1 of cycle 1. */
  origin: number
  length: number
  doseDays: readonly number[]
  cycles?: number
}

/** A span with no pause, delay or change of dose in it. Its origin has the delays so far added. */
export interface Stretch extends Rhythm {
  from: number
  until: number
  amount: Amount
}

export interface Dose {
  day: string
  /** Its time, or its number in the day when there are no times. */
  slot: string
  time: string | undefined
  amount: Amount
  cycle: number
  cycleDay: number
}

export function firstDayOf({ startDate, createdAt }: Regimen): string {
  return startDate ?? dayOf(createdAt)
}

/** Nothing for a medication with no set days: as needed, or so many times a week. */
export function rhythmOf(regimen: Regimen): Rhythm | undefined {
  const { period } = regimen.frequency
  const days = period === 'as_needed' ? undefined : regimen.schedule?.days
  const origin = dayNumberOf(firstDayOf(regimen))
  switch (days?.kind) {
    case 'cycle':
      return { ...days, origin }
    case 'interval':
      return { origin, length: days.every, doseDays: [1] }
    case 'weekdays':
      return { origin: A_MONDAY, length: 7, doseDays: days.weekdays }
    default:
      return period === 'day' ? { origin, length: 1, doseDays: [1] } : undefined
  }
}

export function canBeDelayed({ schedule }: Regimen): boolean {
  return schedule?.days?.kind === 'cycle' || schedule?.days?.kind === 'interval'
}

/** The waits that delays put before their cycles. */
function waitsOf(regimen: Regimen, { origin, length }: Rhythm) {
  const delays = canBeDelayed(regimen) ? regimen.changes.filter(change => change.kind === 'delay') : []
  let shift = 0
  return sortBy(delays, ({ cycle }) => cycle).map(({ cycle, days }) => {
    const from = origin + (cycle - 1) * length + shift
    shift += days
    return { cycle, from, until: from + days, shift }
  })
}

function cycleStartNumber(regimen: Regimen, rhythm: Rhythm, cycle: number): number {
  const shift = waitsOf(regimen, rhythm).findLast(wait => wait.cycle <= cycle)?.shift ?? 0
  return rhythm.origin + (cycle - 1) * rhythm.length + shift
}

/** Day 1 of a cycle, after any delays. */
export function cycleStart(regimen: Regimen, cycle: number): string {
  const rhythm = rhythmOf(regimen)
  return rhythm ? dayOfNumber(cycleStartNumber(regimen, rhythm, cycle)) : firstDayOf(regimen)
}

export function amountOn(regimen: Amount & Pick<Regimen, 'changes'>, day: string): Amount {
  const changes = regimen.changes.filter(change => change.kind === 'dose')
  const { doseAmount, doseUnit, otherUnit } = changes.findLast(({ from }) => from <= day) ?? regimen
  return { doseAmount, doseUnit, otherUnit }
}

export function stretchesOf(regimen: Regimen): Stretch[] {
  const rhythm = rhythmOf(regimen)
  if (!rhythm) {
    return []
  }
  const { changes, stopDate } = regimen
  const numberOr = (day: string | undefined) => (day ? dayNumberOf(day) : Infinity)
  const start = dayNumberOf(firstDayOf(regimen))
  const courseEnd = rhythm.cycles ? cycleStartNumber(regimen, rhythm, rhythm.cycles) + rhythm.length : Infinity
  const end = Math.min(numberOr(stopDate), courseEnd)
  const waits = waitsOf(regimen, rhythm)
  const pauses = changes.filter(change => change.kind === 'pause')
  const breaks = [...waits, ...pauses.map(({ from, until }) => ({ from: dayNumberOf(from), until: numberOr(until) }))]
  const edges = [
    ...breaks.flatMap(({ from, until }) => [from, until]),
    ...changes.filter(({ kind }) => kind === 'dose').map(({ from }) => dayNumberOf(from)),
  ]
  const starts = sortBy([...new Set([start, ...edges])], Number).filter(day => day >= start && day < end)

  return starts
    .map((from, index) => ({
      ...rhythm,
      origin: rhythm.origin + (waits.findLast(({ until }) => until <= from)?.shift ?? 0),
      from,
      until: starts[index + 1] ?? end,
      amount: amountOn(regimen, dayOfNumber(from)),
    }))
    .filter(({ from }) => !breaks.some(pause => pause.from <= from && from < pause.until))
}

/** The days of a stretch that have doses, within a span. */
export function doseDaysOf(stretch: Stretch, from: number, until: number): number[] {
  const days = []
  for (let day = Math.max(from, stretch.from); day < Math.min(until, stretch.until); day++) {
    if (stretch.doseDays.includes(((day - stretch.origin) % stretch.length) + 1)) {
      days.push(day)
    }
  }
  return days
}

/** The scheduled doses of a range of days, in order. Every view of a schedule agrees with this. */
export function dosesBetween(regimen: Regimen, { from, to }: DayRange): Dose[] {
  const times = Array.from(
    { length: dosesPerDay(regimen.frequency, regimen.schedule?.days) },
    (_, index) => regimen.schedule?.times[index],
  )
  return stretchesOf(regimen).flatMap(stretch =>
    doseDaysOf(stretch, dayNumberOf(from), dayNumberOf(to) + 1).flatMap(dayNumber => {
      const { origin, length, amount } = stretch
      const day = dayOfNumber(dayNumber)
      const cycle = Math.floor((dayNumber - origin) / length) + 1
      const cycleDay = ((dayNumber - origin) % length) + 1
      return times.map((time, index) => ({ day, slot: time ?? String(index + 1), time, amount, cycle, cycleDay }))
    }),
  )
}

/** The first day with a dose, on or after a day. */
export function nextDoseDay(regimen: Regimen, day: string): string | undefined {
  const [next] = stretchesOf(regimen).flatMap(stretch => {
    const from = Math.max(stretch.from, dayNumberOf(day))
    return doseDaysOf(stretch, from, from + stretch.length)
  })
  return next === undefined ? undefined : dayOfNumber(next)
}

/** The last day with a dose, up to a day if one is given. Nothing when there is none, or no end. */
export function lastDoseDay(regimen: Regimen, upTo?: string): string | undefined {
  const stretches = stretchesOf(regimen)
  const limit = upTo ? dayNumberOf(upTo) + 1 : (stretches.at(-1)?.until ?? Infinity)
  const days = (limit === Infinity ? [] : stretches).flatMap(stretch => {
    const until = Math.min(stretch.until, limit)
    return doseDaysOf(stretch, until - stretch.length, until)
  })
  const last = days.at(-1)
  return last === undefined ? undefined : dayOfNumber(last)
}
