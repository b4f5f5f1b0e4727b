import * as z from 'zod'
import {
  amountToText,
  DOSE_UNITS,
  formatAmount,
  MEDICATION_LIMITS,
  sameUnit,
  unitName,
  type Line,
} from '@/entities/medication'
import { numbersFrom, typed } from '@/shared/lib'
import { writeCycles, writeNumbers } from '@/shared/recurrence'

const FEW_A_DAY = ['onceADay', 'twiceADay', 'threeADay', 'fourADay'] as const

/** The answers to "How often?", in the order that they are offered. */
export const FREQUENCIES = [
  ...FEW_A_DAY,
  'asNeeded',
  'onceAWeek',
  'cycle',
  'hours',
  'weekdays',
  'days',
  'weeks',
  'months',
  'sessions',
  'moreADay',
  'perWeek',
  'oneTime',
] as const

export const LINE_STARTS = ['withPrevious', 'afterPrevious', 'date', 'cycleDay'] as const
export const LINE_ENDS = ['days', 'times', 'date', 'afterLastCycle'] as const

/** A line as typed. It has a schema because a draft of the form is stored. */
export const lineValuesSchema = z.object({
  amount: z.string(),
  unit: z.enum(DOSE_UNITS),
  otherUnit: z.string(),
  often: z.enum(FREQUENCIES),
  /** Doses in a day, or in a week with no set days. */
  count: z.string(),
  every: z.string(),
  fromLast: z.boolean(),
  weekdays: z.array(z.number()),
  cycleDays: z.string(),
  cycles: z.string(),
  appointmentId: z.string().optional(),
  /** An unset time is empty text. */
  times: z.array(z.string()),
  /** Of the second and later doses of a day, when they differ from the first. */
  laterAmounts: z.array(z.string()).optional(),
  start: z.enum(LINE_STARTS),
  startDay: z.string().optional(),
  startCycle: z.string(),
  startCycleDay: z.string(),
  end: z.enum(LINE_ENDS),
  length: z.string(),
  lastDay: z.string().optional(),
  runsHours: z.string(),
})

export type LineValues = z.infer<typeof lineValuesSchema>
export type Frequency = LineValues['often']

export const BLANK_LINE: LineValues = {
  amount: '',
  unit: 'mg',
  otherUnit: '',
  often: 'onceADay',
  count: '1',
  every: '',
  fromLast: false,
  weekdays: [],
  cycleDays: '',
  cycles: '',
  times: [],
  start: 'withPrevious',
  startCycle: '1',
  startCycleDay: '',
  end: 'days',
  length: '',
  runsHours: '',
}

const among = (often: Frequency, ...others: Frequency[]) => others.includes(often)

/** Which fields a frequency has. The form shows, and checks, only these. */
export function fieldsOf(often: Frequency) {
  return {
    every: among(often, 'hours', 'days', 'weeks', 'months'),
    spacedOut: among(often, 'days', 'weeks', 'months'),
    countADay: among(often, 'weekdays', 'days', 'weeks', 'months', 'cycle', 'sessions'),
    times: !among(often, 'asNeeded'),
    span: !among(often, 'cycle', 'sessions'),
  }
}

function dosesADay({ often, count }: LineValues): number {
  const typedCount = often === 'moreADay' || fieldsOf(often).countADay
  const few = FEW_A_DAY.findIndex(each => each === often) + 1
  return few || (typedCount && typed.wholeNumber(1, MEDICATION_LIMITS.doses).safeParse(count).data) || 1
}

/** One time, set or not, for each dose of a day. */
export function timesOf(values: LineValues): string[] {
  return numbersFrom(0, dosesADay(values) - 1).map(index => values.times[index] ?? '')
}

/** Offered to save picking each. They are never set unless the user taps them. */
export const ROUND_TIMES = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '16:00', '20:00'],
]

export function withFrequency(values: LineValues, often: Frequency): LineValues {
  // A weekly count must never turn into a daily one, nor hours into days.
  const count = among(often, 'perWeek', 'moreADay') ? '' : String(fieldsOf(often).spacedOut ? 1 : dosesADay(values))
  const end = values.length || values.lastDay ? values.end : (fieldsOf(often).spacedOut && 'times') || 'days'
  return often === values.often ? values : { ...values, often, count, every: '', weekdays: [], end }
}

function daysValues({ days, doses, end }: Line): Partial<LineValues> {
  switch (days.kind) {
    case 'interval': {
      const { every, fromLast = false } = days
      if (every > 1) {
        return every % 7 === 0
          ? { often: 'weeks', every: String(every / 7), fromLast }
          : { often: 'days', every: String(every), fromLast }
      }
      const once = end?.kind === 'times' && end.count === 1 && doses.length === 1
      return once ? { often: 'oneTime', end: 'days', length: '' } : { often: FEW_A_DAY[doses.length - 1] ?? 'moreADay' }
    }
    case 'months':
      return { often: 'months', every: String(days.every), fromLast: days.fromLast ?? false }
    case 'hours':
      return { often: 'hours', every: String(days.every) }
    case 'weekdays':
      return { often: days.weekdays.length * doses.length === 1 ? 'onceAWeek' : 'weekdays', weekdays: days.weekdays }
    case 'perWeek':
      return { often: days.count === 1 ? 'onceAWeek' : 'perWeek', count: String(days.count) }
    case 'cycle':
      return { often: 'cycle', cycleDays: writeNumbers(days.cycleDays).join(', '), cycles: writeCycles(days) }
    case 'sessions':
      return { often: 'sessions', appointmentId: days.appointmentId }
    case 'asNeeded':
      return { often: 'asNeeded' }
  }
}

export function lineValues(line: Line): LineValues {
  const { doses, start, end, runsHours } = line
  const [{ amount }, ...later] = doses as [Line['doses'][number], ...Line['doses']]
  const differ = later.some(dose => formatAmount(dose.amount) !== formatAmount(amount))
  const withUnit = ({ amount: other }: (typeof later)[number]) =>
    sameUnit(other, amount) ? amountToText(other) : [amountToText(other), unitName(other)].join(' ')
  return {
    ...BLANK_LINE,
    amount: amountToText(amount),
    unit: amount.unit,
    otherUnit: amount.otherUnit ?? '',
    count: String(doses.length),
    times: doses.flatMap(({ time }) => time ?? []),
    laterAmounts: differ ? later.map(withUnit) : undefined,
    start: start?.kind ?? 'withPrevious',
    ...(start?.kind === 'date' && { startDay: start.day }),
    ...(start?.kind === 'cycleDay' && { startCycle: String(start.cycle), startCycleDay: String(start.cycleDay) }),
    end: end?.kind ?? ('fromLast' in daysValues(line) ? 'times' : 'days'),
    ...(end && (end.kind === 'date' ? { lastDay: end.lastDay } : { length: String(end.count) })),
    runsHours: String(runsHours ?? ''),
    ...daysValues(line),
  }
}

/** A new line starts as a copy of the last, since a step of a taper differs in only one thing or two. */
export function nextLine(last: LineValues, start: 'afterPrevious' | 'withPrevious'): LineValues {
  return start === 'afterPrevious'
    ? { ...last, start, lastDay: undefined, often: last.often === 'oneTime' ? 'onceADay' : last.often }
    : { ...last, start, weekdays: [], cycleDays: '', cycles: '' }
}
