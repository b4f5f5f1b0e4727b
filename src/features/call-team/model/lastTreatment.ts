import { appointmentName, keptSessions, type Appointment } from '@/entities/appointment'
import type { CarePlan } from '@/entities/care-plan'
import type { Timeline } from '@/entities/course'
import type { Treatment } from '@/entities/treatment'
import { doseRows, isStopped, lastDoseDay, type LoggedDose, type Plan } from '@/entities/medication'
import { t } from '@/shared/i18n'
import {
  addDays,
  dayOf,
  formatDay,
  groupBy,
  isoOf,
  joinParts,
  listInWords,
  sortBy,
  stampDay,
  timeOf,
} from '@/shared/lib'

/** How far back a drug or a treatment still counts as recent. */
export const RECENT_DAYS = 90

export interface TreatmentSources {
  now: number
  carePlan: CarePlan
  timelines: readonly Timeline[]
  plans: readonly Plan[]
  /** The newest of each medication, oldest first. */
  logs: readonly LoggedDose[]
  appointments: readonly Appointment[]
  treatments: readonly Treatment[]
}

export interface TreatmentDate {
  name: string
  /** The date, and how it is known: logged, only scheduled, or only booked. */
  words: string
  day: string
  /** It spans today, so `day` only places it among the rest. */
  ongoing?: boolean
}

/** When a medication was last taken. A dose dated in the future does not count. */
export function lastTaken(plan: Plan, { logs, now }: Pick<TreatmentSources, 'logs' | 'now'>) {
  const limit = isoOf(now)
  const stamps = logs.flatMap(({ medicationId, taken }) =>
    medicationId === plan.id && taken && taken.at <= limit ? taken : [],
  )
  return sortBy(stamps, ({ at }) => at).at(-1)
}

/** Something with no time may have happened at any hour of its day. */
const hasCome = (day: string, time: string | undefined, now: number) =>
  `${day} ${time ?? ''}` <= `${dayOf(now)} ${timeOf(now)}`

/** The last dose taken, and any later one that was due and never answered. */
function medicationDates(plan: Plan, sources: TreatmentSources): TreatmentDate[] {
  const { name, atClinic } = plan.medication
  const today = dayOf(sources.now)
  const stamp = lastTaken(plan, sources)
  const taken = stamp && stampDay(stamp)
  const earliest = addDays(lastDoseDay(plan, addDays(today, -1)) ?? today, -RECENT_DAYS)
  const from = taken && taken >= earliest ? addDays(taken, 1) : earliest
  const unmarked = doseRows(plan, sources.logs, { from, to: today }).findLast(
    ({ logged, day, slot }) => !logged && hasCome(day, slot?.time, sources.now),
  )?.day
  const dated = (day: string | undefined, how: 'taken' | 'given' | 'unmarked') =>
    day ? [{ name, day, words: t(`team.last.${how}`, { day: formatDay(day) }) }] : []
  return [...dated(taken, atClinic ? 'given' : 'taken'), ...dated(unmarked, 'unmarked')]
}

function appointmentDates(appointment: Appointment, now: number): TreatmentDate[] {
  const sessions = keptSessions(appointment)
  const number = sessions.findLastIndex(({ day, time }) => hasCome(day, time, now)) + 1
  const day = sessions[number - 1]?.day
  if (!day) {
    return []
  }
  const values = { day: formatDay(day), number, total: sessions.length }
  const isSeries = appointment.kind === 'radiation' && sessions.length > 1
  const words = isSeries ? t('team.lastSession', values) : t('team.last.booked', values)
  return [{ name: appointmentName(appointment), day, words }]
}

function typedDates({ name, type, status, startDate, endDate }: Treatment, today: string): TreatmentDate[] {
  const [first, day] = [startDate ?? endDate, endDate ?? startDate]
  if (!first || !day || first > today) {
    return []
  }
  if (day > today) {
    const span = { from: formatDay(first), to: formatDay(day) }
    return [
      { name, day: today, ongoing: true, words: t(status === 'planned' ? 'team.plannedSpan' : 'team.underWay', span) },
    ]
  }
  const single = type === 'surgery' || endDate ? 'had' : 'started'
  const how = first === day ? single : 'ended'
  return [{ name, day, words: t(`team.last.${status === 'planned' ? status : how}`, { day: formatDay(day) }) }]
}

/** Newest first, with names that share their words on one line. */
function merged(dates: readonly TreatmentDate[]): TreatmentDate[] {
  const lines = [...groupBy(dates, ({ words }) => words).values()].flatMap(same =>
    same.slice(0, 1).map(first => ({ ...first, name: listInWords([...new Set(same.map(({ name }) => name))]) })),
  )
  return sortBy(lines, ({ day }) => -Date.parse(day))
}

const onOneLine = (dates: TreatmentDate[]) =>
  dates.slice(-1).map(last => ({
    ...last,
    words: joinParts(
      dates.map(({ words }) => words),
      '\n',
    ),
  }))

function enteredDates({ lastTreatmentDay: day }: CarePlan, today: string): TreatmentDate[] {
  return day && day <= today ? [{ name: formatDay(day), day, words: t('team.enteredByHand') }] : []
}

/**
 * `treatments` come from what the user marked as cancer treatment, from appointments and from the care plan. The app
 * cannot tell which drug treats the cancer, so while no recent drug is marked, `doses` holds the last dose of each.
 */
export function lastTreatments(sources: TreatmentSources): { treatments: TreatmentDate[]; doses: TreatmentDate[] } {
  const { now, plans, appointments, treatments, carePlan } = sources
  const today = dayOf(now)
  const recentPlans = plans.filter(plan => !isStopped(plan, addDays(today, -RECENT_DAYS)))
  const marked = plans
    .filter(({ medication }) => medication.cancerTreatment)
    .flatMap(plan => medicationDates(plan, sources).map(date => ({ ...date, plan })))
  const recentMarked: TreatmentDate[] = marked.filter(({ plan }) => recentPlans.includes(plan))
  const bookedAs = (kind: Appointment['kind']) =>
    appointments.flatMap(appointment => (appointment.kind === kind ? appointmentDates(appointment, now) : []))

  const all = [
    ...marked,
    // The drug that was due at an infusion says more than its booking.
    ...bookedAs('infusion').filter(
      ({ day }) => !marked.some(date => date.day === day && date.plan.medication.atClinic),
    ),
    ...bookedAs('radiation'),
    ...treatments.flatMap(treatment => typedDates(treatment, today)),
    ...enteredDates(carePlan, today),
  ]
  const since = addDays(merged(all)[0]?.day ?? today, -RECENT_DAYS)
  return {
    treatments: merged(all.filter(date => date.day >= since || recentMarked.includes(date))),
    doses:
      recentMarked.length > 0 ? [] : merged(recentPlans.flatMap(plan => onOneLine(medicationDates(plan, sources)))),
  }
}
