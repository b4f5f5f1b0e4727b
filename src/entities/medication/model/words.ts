import { countOf, formatDay, formatNumber, formatTime, joinParts, listInWords } from '@/shared/lib'
import { writeCycleDays } from './cycleDays'
import { cycleOf, type Amount, type MedicationChange, type Regimen, type Schedule } from './medication'
import { amountOn, lastDoseDay } from './schedule'
import { dosesPerDay } from './timing'

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']

const COUNTED_UNITS = ['tablet', 'capsule', 'drop']

export function formatAmount({ doseAmount, doseUnit, otherUnit }: Amount): string {
  const plural = COUNTED_UNITS.includes(doseUnit) && doseAmount > 1 ? 's' : ''
  return joinParts([formatNumber(doseAmount), doseUnit === 'other' ? otherUnit : doseUnit + plural], ' ')
}

const howOften = (count: number) => ['once', 'twice'][count - 1] ?? `${count} times`

function describeDays(days: NonNullable<Schedule['days']>): string {
  switch (days.kind) {
    case 'weekdays':
      return `on ${listInWords(WEEKDAY_NAMES.filter((_, index) => days.weekdays.includes(index + 1)))}`
    case 'interval':
      return `every ${countOf(days.every, 'day')}`
    case 'cycle':
      return `on ${days.doseDays.length > 1 ? 'days' : 'day'} ${listInWords(writeCycleDays(days.doseDays))} of each ${days.length}-day cycle`
  }
}

function describeFrequency({ frequency, schedule }: Regimen, times: readonly string[] = []): string {
  if (frequency.period === 'as_needed') {
    return 'as needed'
  }
  const atTimes = times.length > 0 && `at ${listInWords(times.map(formatTime))}`
  if (!schedule?.days) {
    return joinParts([`${howOften(frequency.timesPerPeriod)} a ${frequency.period}`, atTimes], ' ')
  }
  const count = dosesPerDay(frequency, schedule.days)
  return joinParts([count > 1 && `${howOften(count)} a day`, atTimes, describeDays(schedule.days)], ' ')
}

/** The dose that applies on a day, and how often: "1500 mg twice a day". */
export function describeDosing(regimen: Regimen, day: string): string {
  return `${formatAmount(amountOn(regimen, day))} ${describeFrequency(regimen)}`
}

/** The whole schedule in one sentence. */
export function describeSchedule(regimen: Regimen, today: string): string {
  const { schedule, startDate, stopDate } = regimen
  const cycles = cycleOf(regimen)?.cycles
  const last = cycles || stopDate ? lastDoseDay(regimen) : undefined
  const withoutLast = stopDate ? `stopping on ${formatDay(stopDate)}` : 'with no end date'
  const clauses = [
    `${formatAmount(amountOn(regimen, today))} ${describeFrequency(regimen, schedule?.times)}`,
    joinParts([cycles ? `for ${countOf(cycles, 'cycle')}` : '', startDate && `from ${formatDay(startDate)}`], ' '),
    last ? `with the last dose on ${formatDay(last)}` : withoutLast,
  ]
  const latest = regimen.changes.at(-1)
  const changed = latest ? ` (from ${formatDay(latest.from)}: ${describeChange(latest, regimen)})` : ''
  return `${joinParts(clauses, ', ')}${changed}.`
}

/** What happened on the change's date, in lower case. */
export function describeChange(change: MedicationChange, regimen: Regimen): string {
  switch (change.kind) {
    case 'pause':
      return change.until ? `paused, resuming ${formatDay(change.until)}` : 'paused'
    case 'delay':
      return `${cycleOf(regimen) ? `cycle ${change.cycle}` : 'dose'} delayed by ${countOf(change.days, 'day')}`
    case 'dose':
      return `dose changed to ${formatAmount(change)}`
  }
}
