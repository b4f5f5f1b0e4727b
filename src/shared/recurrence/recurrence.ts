import * as z from 'zod'
import { DAY, numbersFrom } from '@/shared/lib'
import { singleDay, type Run } from './runs'

export const RECURRENCE_LIMITS = { days: 365, months: 24, cycles: 99 } as const

/** Months have no fixed step, so their days are listed, this far ahead. */
const MONTHS_LISTED = 480

export const countUpTo = (most: number) => z.int().min(1).max(most)

const ascendingList = (item: z.ZodType<number>) =>
  z
    .array(item)
    .min(1)
    .refine(list => list.every((value, index) => value > (list[index - 1] ?? -Infinity)))

/** As protocols count: day -1 is the day before day 1, and there is no day 0. */
export const cycleDaySchema = z.int().min(-RECURRENCE_LIMITS.days).max(RECURRENCE_LIMITS.days).refine(Boolean)

/** The ways in which a dose or an appointment repeats. */
export const recurrences = {
  interval: z.object({ kind: z.literal('interval'), every: countUpTo(RECURRENCE_LIMITS.days) }),
  weekdays: z.object({ kind: z.literal('weekdays'), weekdays: ascendingList(countUpTo(7)) }),
  months: z.object({ kind: z.literal('months'), every: countUpTo(RECURRENCE_LIMITS.months) }),
  cycle: z.object({
    kind: z.literal('cycle'),
    cycleDays: ascendingList(cycleDaySchema),
    /** Without it, every cycle. */
    cycles: ascendingList(countUpTo(RECURRENCE_LIMITS.cycles)).optional(),
    /** After the last of `cycles`, it goes on at this step. */
    thenEvery: countUpTo(RECURRENCE_LIMITS.cycles).optional(),
  }),
}

export type CycleRecurrence = z.infer<typeof recurrences.cycle>
export type CalendarRecurrence = z.infer<(typeof recurrences)['interval' | 'weekdays' | 'months']>

/** Each is counted from the start, so a 31st comes back after a shorter month. */
function monthsAfter(start: number, months: number): number {
  const date = new Date(start * DAY)
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months]
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY
}

/** 1 is Monday. Day 0 was a Thursday. */
export const weekdayOfNumber = (day: number) => ((((day + 3) % 7) + 7) % 7) + 1

/** The days from a start, with no end. */
export function runsFrom(start: number, recurrence: CalendarRecurrence): Run[] {
  switch (recurrence.kind) {
    case 'interval':
      return [{ first: start, step: recurrence.every, last: Infinity }]
    case 'weekdays':
      return recurrence.weekdays.map(weekday => ({
        first: start + ((weekday - weekdayOfNumber(start) + 7) % 7),
        step: 7,
        last: Infinity,
      }))
    case 'months':
      return numbersFrom(0, Math.floor(MONTHS_LISTED / recurrence.every)).map(index =>
        singleDay(monthsAfter(start, index * recurrence.every)),
      )
  }
}
