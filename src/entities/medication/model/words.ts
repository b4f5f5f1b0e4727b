import { appointmentName } from '@/entities/appointment/@x/medication'
import { t } from '@/shared/i18n'
import {
  dayOfNumber,
  formatDay,
  formatInstant,
  formatTime,
  formatWeekday,
  HOUR,
  instantAt,
  joinParts,
  listInWords,
} from '@/shared/lib'
import { writeNumbers, type CycleRecurrence } from '@/shared/recurrence'
import { formatAmount } from './amount'
import type { Plan, PlannedLine } from './plan'
import type { Line } from './prescription'
import { dosesBetween, lastDoseDay, linesOn, nextDoseDay, prescriptionOn } from './schedule'

/** The doses of one day: "1500 mg twice a day", or "1500 mg at 08:00 and 2000 mg at 20:00". */
function describeDoses({ doses, days }: Line, withTimes: boolean): string {
  const amounts = doses.map(dose => formatAmount(dose.amount))
  const [amount = ''] = amounts
  const daily = days.kind === 'interval' && days.every === 1
  if (new Set(amounts).size > 1) {
    const each = doses.map(({ time }, index) => {
      const words = { amount: amounts[index] ?? '', number: index + 1, time: time ? formatTime(time) : '' }
      return time ? t('schedule.amountAt', words) : t('schedule.amountAsDose', words)
    })
    return daily ? t('schedule.everyDay', { doses: listInWords(each) }) : listInWords(each)
  }
  const times = withTimes ? listInWords(doses.flatMap(({ time }) => (time ? formatTime(time) : []))) : ''
  if (doses.length === 1 && !daily) {
    return times ? t('schedule.amountAt', { amount, time: times }) : amount
  }
  const often = (['once', 'twice'] as const)[doses.length - 1] ?? 'more'
  const words = { amount, times, number: doses.length }
  return times ? t(`schedule.timed.${often}`, words) : t(`schedule.untimed.${often}`, words)
}

function inCycles(schedule: string, { cycles, thenEvery }: CycleRecurrence): string {
  const words = { schedule, cycles: listInWords(writeNumbers(cycles ?? [])), count: cycles?.length ?? 0 }
  if (!thenEvery) {
    return t('schedule.inCycles', words)
  }
  return thenEvery === 1
    ? t('schedule.inCyclesOnward', words)
    : t('schedule.inCyclesThenEvery', { ...words, every: thenEvery })
}

function describeLine(line: Line, { timeline, context }: Plan, withTimes: boolean): string {
  const { days, end } = line
  const doses = describeDoses(line, withTimes && days.kind !== 'hours')
  if (days.kind === 'interval' && end?.kind === 'times' && end.count === 1 && line.doses.length === 1) {
    return t('schedule.oneTime', { doses: describeDoses({ ...line, days: { kind: 'asNeeded' } }, withTimes) })
  }
  switch (days.kind) {
    case 'asNeeded':
      return t('schedule.asNeeded', { doses })
    case 'perWeek':
      return days.count === 2
        ? t('schedule.twiceAWeek', { doses })
        : t('schedule.perWeek', { doses, count: days.count })
    case 'hours':
      return t('schedule.everyHours', { doses, count: days.every })
    case 'months':
      return t('schedule.everyMonths', { doses, count: days.every })
    case 'interval':
      if (days.every === 1) {
        return doses
      }
      return days.every % 7 === 0
        ? t('schedule.everyWeeks', { doses, count: days.every / 7 })
        : t('schedule.everyDays', { doses, days: days.every })
    case 'weekdays': {
      const words = { doses, weekdays: listInWords(days.weekdays.map(weekday => formatWeekday(weekday))) }
      return t(days.weekdays.length * line.doses.length === 1 ? 'schedule.onceAWeekOn' : 'schedule.onWeekdays', words)
    }
    case 'sessions': {
      const appointment = context.appointments.find(({ id }) => id === days.appointmentId)
      return t('schedule.onSessions', { doses, name: appointmentName(appointment ?? { kind: 'other' }) })
    }
    case 'cycle': {
      const words = { doses, days: listInWords(writeNumbers(days.cycleDays)), count: days.cycleDays.length }
      if (days.cycles) {
        return inCycles(t('schedule.onCycleDays', words), days)
      }
      return timeline
        ? t('schedule.onDaysOfEachCycle', { ...words, length: timeline.course.cycleLength })
        : t('schedule.onCycleDays', words)
    }
  }
}

/** What applies on a day, in one line: "1500 mg twice a day". For a taper it is that day's step. */
export function describeDosing(plan: Plan, day: string, withTimes = false): string {
  const current = linesOn(plan, day).map(({ line }) => line)
  const lines = current.length > 0 ? current : prescriptionOn(plan, day).lines
  return joinParts(
    lines.map(line => describeLine(line, plan, withTimes)),
    '; ',
  )
}

function sentenceOf({ line, from, until, slots }: PlannedLine, plan: Plan, dated: boolean): string {
  const { days, runsHours } = line
  const schedule = describeLine(line, plan, true)
  const [first, last] = [from, until - 1].map(day => (Number.isFinite(day) ? formatDay(dayOfNumber(day)) : ''))
  const span = last
    ? t('schedule.lineFromTo', { schedule, from: first ?? '', to: last })
    : t('schedule.lineFrom', { schedule, from: first ?? '' })
  const times = listInWords(slots.flatMap(({ time }) => (time ? formatTime(time) : [])))
  return joinParts(
    [
      dated && days.kind !== 'cycle'
        ? (first === last && t('schedule.lineOn', { schedule, day: first ?? '' })) || span
        : t('schedule.line', { schedule }),
      days.kind === 'hours' && (24 % days.every === 0 || days.every % 24 === 0) && t('schedule.atTimes', { times }),
      'fromLast' in days && days.fromLast && t('schedule.countedFromLast'),
      runsHours !== undefined && t('schedule.runsHours', { count: runsHours }),
    ],
    ' ',
  )
}

/** A sentence for each line of the prescription that applies on a day. */
export function describeLines(plan: Plan, day: string): string[] {
  const prescription = prescriptionOn(plan, day)
  const lines = plan.lines.filter(dated => dated.prescription === prescription)
  const differ = new Set(lines.map(({ from, until }) => `${from}/${until}`)).size > 1
  return lines.length > 0
    ? lines.map(dated => sentenceOf(dated, plan, differ))
    : [t('schedule.line', { schedule: describeDosing(plan, day, true) })]
}

/** When the medication begins and ends, in sentences. */
export function describeSpan(plan: Plan): string {
  const { startDay, stopDay, medication, timeline, breaks } = plan
  // A tablet with no start date and no end may have been taken for years before it was added.
  const startsHere = timeline ?? medication.startDate ?? stopDay !== medication.stopDate
  const first = startsHere && startDay && nextDoseDay(plan, startDay)
  const openBreak = medication.stopDate ? undefined : breaks.find(({ until }) => until === Infinity)
  const last = !openBreak && lastDoseDay(plan)
  const running =
    last && dosesBetween(plan, { from: last, to: last }).findLast(({ line, time }) => line.runsHours && time)
  const ending = stopDay ? t('schedule.stopsOn', { day: formatDay(stopDay) }) : t('schedule.noEnd')
  const undecided =
    openBreak &&
    (startDay && openBreak.from > -Infinity
      ? t('schedule.noneUntilResumed', { day: formatDay(dayOfNumber(openBreak.from)) })
      : t('schedule.datesUndecided'))
  const withoutLast = undecided ?? ending
  return joinParts(
    [
      first
        ? t('schedule.firstDose', { day: formatDay(first) })
        : medication.startDate && t('schedule.startsOn', { day: formatDay(medication.startDate) }),
      last ? t('schedule.lastDose', { day: formatDay(last) }) : withoutLast,
      running &&
        t('schedule.lastEnds', {
          time: formatInstant(instantAt(running.day, running.time) + (running.line.runsHours ?? 0) * HOUR),
        }),
    ],
    ' ',
  )
}

/** The whole schedule, as it stands on a day. */
export function describeSchedule(plan: Plan, day: string): string {
  return joinParts([...describeLines(plan, day), describeSpan(plan)], ' ')
}
