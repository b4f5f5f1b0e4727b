import * as z from 'zod'
import type { Course } from '@/entities/course'
import {
  AMOUNT_LIMITS,
  MEDICATION_LIMITS as LIMITS,
  readAmount,
  timesProblem,
  typedUnitOf,
  weekdaysProblem,
  type DoseUnit,
  type Line,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { sortBy, tidy, typed } from '@/shared/lib'
import { readCycleDays, readCycles } from '@/shared/recurrence'
import { fieldsOf, timesOf, type Frequency, type LineValues } from './lineValues'

const MOST_EVERY: Partial<Record<Frequency, number>> = {
  hours: LIMITS.hours,
  weeks: Math.floor(LIMITS.days / 7),
  months: LIMITS.months,
}

/** A unit typed with the dose stands above the picked one. */
export function unitOf({ amount, unit, otherUnit }: LineValues): DoseUnit {
  return typedUnitOf(amount) ?? { unit, otherUnit: (unit === 'other' && tidy(otherUnit)) || undefined }
}

export const amountRule = (unit: DoseUnit) =>
  typed.read<Line['doses'][number]['amount']>(text =>
    text.trim() ? readAmount(text, unit) : { problem: t('medications.enterDose') },
  )

const checked = <T>(value: T, problem: string | undefined | false) =>
  typed.read(() => ({ value, problem: problem || undefined }))

function lineFields(values: LineValues, course: Course | undefined) {
  const { often, weekdays, laterAmounts, start, end } = values
  const has = fieldsOf(often)
  const slots = timesOf(values)
  const times = has.times && (often === 'hours' || slots.some(Boolean)) ? slots : []
  const amount = amountRule(unitOf(values))
  const later = slots.slice(1).map((_, index) => laterAmounts?.[index] ?? '')
  const cycleLength = course?.cycleLength ?? LIMITS.days
  const startsBy = (kind: typeof start) => has.span && start === kind
  const ends = has.span && often !== 'oneTime'

  return z.object({
    amount,
    otherUnit: typed.when(values.unit === 'other', typed.optionalText(AMOUNT_LIMITS.otherUnit)),
    count: typed.when(has.countADay || often === 'moreADay' || often === 'perWeek', typed.wholeNumber(1, LIMITS.doses)),
    every: typed.when(has.every, typed.wholeNumber(1, MOST_EVERY[often] ?? LIMITS.days)),
    weekdays: typed.when(
      often === 'weekdays' || (often === 'onceAWeek' && weekdays.length > 0),
      checked(weekdays, weekdaysProblem(often === 'weekdays' ? weekdays.length : 1, weekdays)),
    ),
    cycleDays: typed.when(
      often === 'cycle',
      typed.read(text => readCycleDays(text, cycleLength)),
    ),
    cycles: typed.when(
      often === 'cycle',
      typed.read(text => readCycles(text, course?.cycleCount ?? Infinity)),
    ),
    often: checked(often, often === 'sessions' && !values.appointmentId && t('schedule.chooseAppointment')),
    times: checked(times, timesProblem(times)),
    laterAmounts: z
      .unknown()
      .optional()
      .transform(() => (laterAmounts ? later : []))
      .pipe(z.array(amount as z.ZodType<z.output<typeof amount>, string>)),
    start: checked(start, startsBy('date') && !values.startDay && t('schedule.chooseFirstDay')),
    startCycle: typed.when(startsBy('cycleDay'), typed.wholeNumber(1, course?.cycleCount ?? LIMITS.cycles)),
    startCycleDay: typed.when(
      startsBy('cycleDay'),
      typed
        .read(text => readCycleDays(text, cycleLength))
        .pipe(z.array(z.number()).length(1, t('schedule.oneCycleDay'))),
    ),
    length: typed.when(
      ends && end !== 'date' && (end === 'afterLastCycle' || values.length.trim() !== ''),
      typed.wholeNumber(1, LIMITS.length),
    ),
    runsHours: typed.when(values.runsHours.trim() !== '', typed.wholeNumber(1, LIMITS.hours)),
  })
}

type LineFields = z.infer<ReturnType<typeof lineFields>>

function daysOf(
  { often, count = 1, every = 1, weekdays, cycleDays = [], cycles }: LineFields,
  values: LineValues,
): Line['days'] {
  const counted = values.fromLast && { fromLast: true }
  switch (often) {
    case 'asNeeded':
      return { kind: often }
    case 'hours':
      return { kind: often, every }
    case 'months':
      return { kind: often, every, ...counted }
    case 'days':
    case 'weeks':
      return { kind: 'interval', every: often === 'weeks' ? every * 7 : every, ...counted }
    case 'cycle':
      return { kind: often, cycleDays, ...cycles }
    case 'sessions':
      return { kind: often, appointmentId: values.appointmentId ?? '' }
    case 'onceAWeek':
    case 'perWeek':
    case 'weekdays':
      return weekdays ? { kind: 'weekdays', weekdays } : { kind: 'perWeek', count }
    default:
      return { kind: 'interval', every: 1 }
  }
}

function startOf(
  { start, startCycle: cycle = 1, startCycleDay }: LineFields,
  { startDay = '' }: LineValues,
): Line['start'] {
  switch (start) {
    case 'withPrevious':
      return undefined
    case 'afterPrevious':
      return { kind: start }
    case 'date':
      return { kind: start, day: startDay }
    case 'cycleDay':
      return { kind: start, cycle, cycleDay: startCycleDay?.[0] ?? 1 }
  }
}

function endOf({ often, length }: LineFields, { end, lastDay }: LineValues): Line['end'] {
  if (often === 'oneTime') {
    return { kind: 'times', count: 1 }
  }
  if (end === 'date') {
    return lastDay ? { kind: end, lastDay } : undefined
  }
  return length ? { kind: end, count: length } : undefined
}

export function lineRules(
  values: LineValues,
  course: Course | undefined,
  next: LineValues | undefined,
): z.ZodType<Line> {
  const { span } = fieldsOf(values.often)
  const followed = span && next?.start === 'afterPrevious' && fieldsOf(next.often).span
  return lineFields(values, course)
    .transform((fields): Line => {
      const { amount, laterAmounts, times, runsHours } = fields
      const doses = timesOf(values).map((_, index) => ({
        time: times[index],
        amount: laterAmounts[index - 1] ?? amount,
      }))
      return {
        days: daysOf(fields, values),
        doses: sortBy(doses, ({ time = '' }) => time),
        ...(span && { start: startOf(fields, values), end: endOf(fields, values) }),
        runsHours,
      }
    })
    .refine(({ end }) => end ?? !followed, { path: ['length'], error: t('schedule.stepNeedsEnd') })
    .refine(({ days, end }) => end?.kind !== 'times' || !['asNeeded', 'perWeek'].includes(days.kind), {
      path: ['length'],
      error: t('schedule.timesNeedDays'),
    })
}
