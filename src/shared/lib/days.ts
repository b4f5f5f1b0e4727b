import moment from 'moment'

// A day is `YYYY-MM-DD`, a time of day is `HH:mm`, both local. An instant is an ISO string in UTC, or milliseconds.

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

const DAY_FORMAT = 'YYYY-MM-DD'

export type Instant = string | number | Date

const twoDigits = (value: number) => String(value).padStart(2, '0')

// Arithmetic on bare days has no zone, so no clock change can shift it.
const bareDay = (day: string) => moment.utc(day, DAY_FORMAT, true)

export function isoOf(instant: Instant): string {
  return new Date(instant).toISOString()
}

export function dayOf(instant: Instant): string {
  const date = new Date(instant)
  return `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
}

export function timeOf(instant: Instant): string {
  const date = new Date(instant)
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`
}

/** A time that a clock change skips moves on by the gap; one that it repeats is the first of the two. */
export function instantAt(day: string, time = '00:00'): number {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number)
  const [hour = NaN, minute = NaN] = time.split(':').map(Number)
  return new Date(year, month - 1, date, hour, minute).getTime()
}

export function addDays(day: string, days: number): string {
  return dayOfNumber(dayNumberOf(day) + days)
}

export function addMonths(day: string, months: number): string {
  return bareDay(day).add(months, 'months').format(DAY_FORMAT)
}

export function daysBetween(from: string, to: string): number {
  return dayNumberOf(to) - dayNumberOf(from)
}

/** Days since 1970, for loops that would be slow on moment. */
export function dayNumberOf(day: string): number {
  return Date.parse(day) / DAY
}

export function dayOfNumber(dayNumber: number): string {
  return isoOf(dayNumber * DAY).slice(0, 10)
}

/** The month that holds a day. */
export function monthAround(day: string): DayRange {
  return { from: `${day.slice(0, 7)}-01`, to: bareDay(day).endOf('month').format(DAY_FORMAT) }
}

/** Today and the days before it, `count` in all. */
export function lastDays(count: number, today: string): DayRange {
  return { from: addDays(today, 1 - count), to: today }
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7
}

/** Local days, both ends included. */
export interface DayRange {
  from: string
  to: string
}

/** The first and last instants of a range of days. */
export function instantsOf({ from, to }: DayRange) {
  return { from: isoOf(instantAt(from)), to: isoOf(instantAt(addDays(to, 1)) - 1) }
}
