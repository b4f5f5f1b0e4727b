import { keptSessions, type Appointment } from '@/entities/appointment/@x/medication'
import { dayNumberOf, groupBy, numbersFrom, sortBy } from '@/shared/lib'
import {
  chosenCycles,
  dayOfCycle,
  endOfCycle,
  firstDayOf,
  firstDays,
  holdsMadeUp,
  without,
  lastDayOf,
  runsFrom,
  runsInCycles,
  singleDay,
  within,
  type CalendarRecurrence,
  type CycleRecurrence,
  type Cycles,
  type Run,
  type Span,
} from '@/shared/recurrence'
import type { Amount } from './amount'
import type { Medication } from './medication'
import type { Line, Prescription } from './prescription'

/** One dose of a line's day, with all the days that it falls on. */
interface Slot {
  time: string | undefined
  amount: Amount
  runs: Run[]
  /** For doses before day 1, by how many days. They are held, or not, with the day 1 that they prepare for. */
  ahead?: number
}

/** A line with its days worked out. */
export interface DatedLine extends Span {
  line: Line
  slots: Slot[]
}

interface Setting {
  medication: Medication
  cycles: Cycles | undefined
  appointments: readonly Appointment[]
}

const shifted = (runs: Run[], by: number) =>
  runs.map(({ first, step, last }) => ({ first: first + by, step, last: last + by }))

function withDelays(runs: Run[], start: number, { delays }: Medication): Run[] {
  // The latest first, so that each is still found by the day that it was first planned for.
  return sortBy(delays, ({ due }) => due).reduceRight((moved, delay) => {
    const due = dayNumberOf(delay.due)
    const later = shifted(within(moved, { from: due, until: Infinity }), delay.days)
    return due < start ? moved : [...within(moved, { from: start, until: due }), ...later]
  }, runs)
}

function countedFromLast(start: number, recurrence: CalendarRecurrence, { restarts = [] }: Medication): Run[] {
  return restarts.reduce(
    (runs, restart) => {
      const [after, taken] = [dayNumberOf(restart.after), dayNumberOf(restart.taken)]
      const later = within(runsFrom(taken, recurrence), { from: Math.max(after, taken) + 1, until: Infinity })
      return after < start ? runs : [...within(runs, { from: start, until: after + 1 }), ...later]
    },
    runsFrom(start, recurrence),
  )
}

export const isTimed = ({ line }: DatedLine) => line.doses[0]?.time !== undefined

export const isSpacedOut = ({ days }: Line) => days.kind === 'months' || (days.kind === 'interval' && days.every > 1)

/** True for doses far enough apart that one can be put off, with the rest following. */
export function canBeDelayed(line: Line): boolean {
  return isSpacedOut(line) && !('fromLast' in line.days && line.days.fromLast)
}

function runsOf(line: Line, start: number, { medication, appointments }: Setting): Run[] {
  const { days } = line
  switch (days.kind) {
    case 'interval':
    case 'months':
      if (days.fromLast) {
        return countedFromLast(start, days, medication)
      }
      return canBeDelayed(line) ? withDelays(runsFrom(start, days), start, medication) : runsFrom(start, days)
    case 'weekdays':
      return runsFrom(start, days)
    case 'sessions':
      return appointments
        .filter(({ id }) => id === days.appointmentId)
        .flatMap(keptSessions)
        .map(({ day }) => singleDay(dayNumberOf(day)))
    default:
      return []
  }
}

type Previous = Span & { line?: Line }

/** After a counted number of doses the next step waits out the gap: that of those doses, or after one dose its own. */
function dayAfter({ line: earlier, from, until }: Previous, line: Line, setting: Setting): number {
  if (earlier?.end?.kind !== 'times' || until === Infinity) {
    return until
  }
  const spacing = earlier.end.count === 1 && !isSpacedOut(earlier) ? line : earlier
  const due = firstDayOf(within(runsOf(spacing, from, setting), { from: until, until: Infinity }))
  return due < Infinity ? due : until
}

function startOf(line: Line, previous: Previous, setting: Setting): number {
  const [{ start }, { cycles }] = [line, setting]
  switch (start?.kind) {
    case 'afterPrevious':
      return dayAfter(previous, line, setting)
    case 'date':
      return dayNumberOf(start.day)
    case 'cycleDay':
      return cycles && start.cycle <= cycles.count ? dayOfCycle(cycles, start.cycle, start.cycleDay) : Infinity
    default:
      return previous.from
  }
}

function endOf({ end }: Line, { from, runs }: { from: number; runs: Run[] }, { cycles }: Setting): number {
  const finish = cycles?.finish ?? Infinity
  // A ramp must not climb through a hold.
  const afterFirst = (count: number, days: Run[]) =>
    Math.min(finish, (firstDays(without(days, cycles ? holdsMadeUp(cycles) : []), count).at(-1) ?? from - 1) + 1)
  switch (end?.kind) {
    case 'days':
      return afterFirst(end.count, [{ first: from, step: 1, last: Infinity }])
    case 'times':
      return afterFirst(end.count, runs)
    case 'date':
      return Math.min(finish, dayNumberOf(end.lastDay) + 1)
    case 'afterLastCycle':
      return cycles?.count ? dayOfCycle(cycles, cycles.count) + end.count + 1 : from
    default:
      return cycles ? Math.min(finish, endOfCycle(cycles)) : Infinity
  }
}

/** A slot for each time of day that the hours come round to. */
function byTheHour(line: Line, every: number, { from, until }: Span): DatedLine {
  const { end } = line
  const [{ time = '00:00', amount }] = line.doses as [Line['doses'][number]]
  const perRound = numbersFrom(1, 24).find(count => (count * every) % 24 === 0) ?? 24
  // "Every 8 hours for 7 days" is 21 doses, whenever the first one is.
  const counted = end?.kind === 'days' ? Math.ceil((end.count * 24) / every) : end?.kind === 'times' && end.count
  const hourOf = (index: number) => Number(time.slice(0, 2)) + index * every
  const step = (perRound * every) / 24
  const slots = numbersFrom(0, perRound - 1).map(index => {
    const first = from + Math.floor(hourOf(index) / 24)
    const last = counted ? first + Math.floor((counted - 1 - index) / perRound) * step : Infinity
    const runs = within([{ first, step, last }], { from, until })
    return { time: String(hourOf(index) % 24).padStart(2, '0') + time.slice(2), amount, runs }
  })
  const last = lastDayOf(slots.flatMap(({ runs }) => runs))
  return { line, from, until: counted ? Math.max(from, last + 1) : until, slots: sortBy(slots, slot => slot.time) }
}

function inCycles(line: Line, days: CycleRecurrence, cycles: Cycles): DatedLine {
  const chosen = chosenCycles(days, cycles.count)
  const slots = [...groupBy(days.cycleDays, cycleDay => Math.max(0, -cycleDay))].flatMap(([ahead, cycleDays]) => {
    const runs = runsInCycles(cycles, { ...days, cycleDays })
    return line.doses.map(({ time, amount }) => ({ time, amount, runs, ahead }))
  })
  // It holds for the whole of its cycles, rest days included.
  const from = Math.min(firstDayOf(slots.flatMap(({ runs }) => runs)), dayOfCycle(cycles, firstDayOf(chosen)))
  return { line, from, until: endOfCycle(cycles, lastDayOf(chosen)), slots }
}

function datedLine(line: Line, previous: Previous, setting: Setting): DatedLine {
  const { days, doses, end } = line
  const { cycles } = setting
  const from = startOf(line, previous, setting)
  const placed = (span: Span, runs: Run[]) => ({
    line,
    ...span,
    slots: doses.map(({ time, amount }) => ({ time, amount, runs })),
  })

  if (days.kind === 'cycle' && cycles && chosenCycles(days, cycles.count).length > 0) {
    return inCycles(line, days, cycles)
  }
  if (days.kind === 'cycle' || days.kind === 'sessions') {
    const runs = runsOf(line, from, setting)
    return placed({ from: firstDayOf(runs), until: runs.length > 0 ? lastDayOf(runs) + 1 : Infinity }, runs)
  }
  if (from === Infinity) {
    return placed({ from, until: from }, [])
  }
  if (days.kind === 'hours') {
    const counted = end?.kind === 'days' || end?.kind === 'times'
    return byTheHour(line, days.every, {
      from,
      until: counted ? (cycles?.finish ?? Infinity) : endOf(line, { from, runs: [] }, setting),
    })
  }
  const runs = runsOf(line, from, setting)
  const span = { from, until: Math.max(from, endOf(line, { from, runs }, setting)) }
  return placed(span, within(runs, span))
}

/** The day that a prescription's lines count from. */
function originOf({ countsFrom }: Prescription, { medication, cycles }: Omit<Setting, 'appointments'>): number {
  const day = countsFrom ?? medication.startDate
  return cycles && !day ? dayOfCycle(cycles, 1) : dayNumberOf(day ?? medication.addedOn)
}

/** A prescription's lines, as they would run if nothing paused, replaced or stopped them. */
export function datedLines(prescription: Prescription, setting: Setting): DatedLine[] {
  const origin = originOf(prescription, setting)
  const dated: DatedLine[] = []
  for (const line of prescription.lines) {
    dated.push(datedLine(line, dated.at(-1) ?? { from: origin, until: origin }, setting))
  }
  return dated
}
