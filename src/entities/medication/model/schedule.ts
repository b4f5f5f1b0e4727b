import { addDays, dayNumberOf, dayOfNumber, groupBy, sortBy, type DayRange } from '@/shared/lib'
import { covers, daysOf, firstDayOf, lastDayOf, seriesAt, within } from '@/shared/recurrence'
import type { Amount } from './amount'
import { runsOfLines, type Plan, type PlannedLine } from './plan'
import { hasSetDays, type Line, type Prescription } from './prescription'

/** A dose that the plan asks for. */
export interface PlannedDose {
  day: string
  time: string | undefined
  /** Its place among the day's doses: `number` of `of`. */
  number: number
  of: number
  amount: Amount
  instructions: string | undefined
  line: Line
}

/** The doses of a range of days, in order. */
export function dosesBetween({ lines }: Plan, { from, to }: DayRange): PlannedDose[] {
  const span = { from: dayNumberOf(from), until: dayNumberOf(to) + 1 }
  const found = lines.flatMap(({ line, slots, prescription: { instructions } }) =>
    slots.flatMap(({ time, amount, runs }) =>
      daysOf(within(runs, span)).map(dayNumber => ({ dayNumber, time, amount, instructions, line })),
    ),
  )
  return sortBy([...groupBy(found, ({ dayNumber }) => dayNumber)], ([dayNumber]) => dayNumber).flatMap(
    ([dayNumber, doses]) => {
      const day = dayOfNumber(dayNumber)
      return sortBy(doses, ({ time = '24:00' }) => time).map(({ time, amount, instructions, line }, index) => ({
        day,
        time,
        number: index + 1,
        of: doses.length,
        amount,
        instructions,
        line,
      }))
    },
  )
}

/** The first day with a dose, on or after a day. */
export function nextDoseDay({ lines }: Plan, day: string): string | undefined {
  const next = firstDayOf(within(runsOfLines(lines), { from: dayNumberOf(day), until: Infinity }))
  return next < Infinity ? dayOfNumber(next) : undefined
}

/** The last day with a dose, up to a day if one is given. Nothing when there is none, or no end. */
export function lastDoseDay({ lines, stopDay }: Plan, upTo = stopDay): string | undefined {
  const last = upTo
    ? lastDayOf(within(runsOfLines(lines), { from: -Infinity, until: dayNumberOf(upTo) + 1 }))
    : -Infinity
  return last > -Infinity ? dayOfNumber(last) : undefined
}

/** The status follows the clock, so it is never stored. */
export function isStopped({ stopDay }: Plan, today: string): boolean {
  return stopDay !== undefined && stopDay <= today
}

/** All but `stopped` are what the lists call Active. */
export function statusOn(plan: Plan, today: string): 'planned' | 'inUse' | 'paused' | 'stopped' {
  if (isStopped(plan, today)) {
    return 'stopped'
  }
  if (!plan.startDay || plan.startDay > today) {
    return 'planned'
  }
  const inBreak = plan.breaks.some(span => covers(span, dayNumberOf(today)))
  return inBreak && nextDoseDay(plan, today) !== today ? 'paused' : 'inUse'
}

/**
 * The prescription of a day, or the next if that one has run out. Once stopped it is the last that applied, never one
 * planned for after the stop.
 */
export function prescriptionOn(plan: Plan, day: string): Prescription {
  const { prescriptions } = plan.medication
  const asked = plan.startDay && plan.startDay > day ? plan.startDay : day
  const applied = plan.stopDay && isStopped(plan, asked) ? addDays(plan.stopDay, -1) : asked
  const wanted = dayNumberOf(applied)
  const running = plan.lines.find(({ until }) => until > wanted)?.prescription
  return running ?? prescriptions.findLast(({ from }) => from && from <= applied) ?? prescriptions[0]
}

/** The lines that hold on a day. Outside them all, those that come next, or else the last. */
export function linesOn(plan: Plan, day: string): PlannedLine[] {
  const prescription = prescriptionOn(plan, day)
  const lines = plan.lines.filter(dated => dated.prescription === prescription)
  const wanted = dayNumberOf(day)
  const next = Math.min(...lines.filter(({ until }) => until > wanted).map(({ from }) => Math.max(from, wanted)))
  const nearest = next < Infinity ? next : Math.max(...lines.map(({ until }) => until - 1))
  return lines.filter(dated => covers(dated, nearest))
}

/** The line with no set days that is in use on a day: as needed, or so many a week. */
export function unscheduledLineOn(plan: Plan, day: string): PlannedLine | undefined {
  const found = plan.lines.find(dated => !hasSetDays(dated.line) && covers(dated, dayNumberOf(day)))
  return found && statusOn(plan, day) === 'inUse' ? found : undefined
}

/** True when any of its lines, at any time, gives doses on set days. */
export function isScheduled({ medication }: Plan): boolean {
  return medication.prescriptions.some(({ lines }) => lines.some(hasSetDays))
}

/** No calendar rule gives "the 31st or the month's last day", so monthly doses go in one by one, for this long. */
const YEARS_OF_MONTHS = 3

/** The timed doses from a day onwards, as series that a calendar can hold. */
export function seriesOf({ lines }: Plan, fromDay: string) {
  const from = dayNumberOf(fromDay)
  const horizon = dayNumberOf(`${Number(fromDay.slice(0, 4)) + YEARS_OF_MONTHS + 1}-01-01`)
  const series = lines.flatMap(({ line, until, slots }) => {
    const span = { from, until: line.days.kind === 'months' && until === Infinity ? horizon : until }
    return slots.flatMap(({ time, amount, runs }) =>
      time ? seriesAt(within(runs, span), time).map(timing => ({ ...timing, amount })) : [],
    )
  })
  return sortBy(series, ({ startsAt }) => startsAt)
}
