import {
  appointmentName,
  appointments,
  describeSeriesProgress,
  followsAppointment,
  keptSessions,
  type Appointment,
} from '@/entities/appointment'
import {
  courseDays,
  courseEvents,
  courseStatus,
  cyclesCompleted,
  describeCycles,
  describePlace,
  useTimelines,
  type Timeline,
} from '@/entities/course'
import { isOrWasInCourse, milestonesOf, usePlans, type Plan } from '@/entities/medication'
import { describeTreatment, treatments, type Treatment } from '@/entities/treatment'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, joinParts, listInWords, sortBy, type DayRange } from '@/shared/lib'
import { describeDated } from '@/shared/printing'
import { useAll } from '@/shared/records'

export interface HistorySources {
  today: string
  timelines: readonly Timeline[]
  plans: readonly Plan[]
  appointments: readonly Appointment[]
  treatments: readonly Treatment[]
}

interface HistoryEntry {
  /** Of the record that it comes from. */
  id: string
  source: 'course' | 'appointment' | 'treatment'
  title: string
  status: string
  /** A course's drugs, or the user's notes. */
  about?: string
  /** Delays, holds, dose changes and cancellations, each with its date. */
  changes: string[]
  firstDay: string | undefined
}

function describeDays({ from, to }: Partial<DayRange>, today: string): string | undefined {
  if (!from || !to || from === to) {
    return from && (to ? formatDay(from) : t('printouts.since', { day: formatDay(from) }))
  }
  return t(to > today ? 'printouts.plannedUntil' : 'dates.range', { from: formatDay(from), to: formatDay(to) })
}

/** The last day of a cycle that has treatment. Nothing when no drug is placed by cycle day. */
function treatedUntil(drugs: readonly Plan[]): number | undefined {
  const cycleDays = drugs.flatMap(({ lines }) =>
    lines.flatMap(({ line: { days } }) => (days.kind === 'cycle' ? days.cycleDays : [])),
  )
  return cycleDays.length > 0 ? Math.max(1, ...cycleDays) : undefined
}

function describeCourse(timeline: Timeline, drugs: readonly Plan[], today: string): string {
  const { course } = timeline
  const status = courseStatus(timeline, today)
  if (status === 'planned' || status === 'waiting') {
    return joinParts([describeCycles(course), describePlace(timeline, today)])
  }
  const [done, count] = [cyclesCompleted(timeline, today, treatedUntil(drugs)), course.cycleCount]
  return joinParts([
    count ? t('printouts.cyclesOfTotal', { done, count }) : t('printouts.cyclesDone', { count: done }),
    describeDays(courseDays(timeline), today),
    status !== 'finished' && describePlace(timeline, today),
  ])
}

/** The drugs of a course or a series, and their changes among its own. */
function withDrugs(drugs: readonly Plan[], events: readonly { day: string; text: string }[], today: string) {
  const ofDrugs = drugs.flatMap(plan =>
    milestonesOf(plan)
      .filter(({ kind, day }) => ['dose', 'pause', 'resume'].includes(kind) || day === plan.medication.stopDate)
      .map(milestone => ({ ...milestone, text: joinParts([plan.medication.name, milestone.text]) })),
  )
  return {
    about: listInWords(drugs.map(({ medication }) => medication.name)),
    changes: sortBy([...events, ...ofDrugs], ({ day }) => day).map(event => describeDated(event, today)),
  }
}

function courseEntry(timeline: Timeline, { plans, today }: HistorySources): HistoryEntry {
  const { id, name } = timeline.course
  const drugs = plans.filter(({ medication }) => isOrWasInCourse(medication, id))
  return {
    id,
    source: 'course',
    title: name,
    status: describeCourse(timeline, drugs, today),
    ...withDrugs(drugs, courseEvents(timeline), today),
    firstDay: courseDays(timeline).from,
  }
}

function seriesEvents(appointment: Appointment) {
  const cancelled = appointment.sessions.filter(session => session.cancelled)
  const moved = keptSessions(appointment).flatMap(({ day, movedFrom }) => (movedFrom ? { day, movedFrom } : []))
  return [
    ...cancelled
      .slice(0, 1)
      .map(({ day }) => ({ day, text: t('printouts.sessionsCancelled', { count: cancelled.length }) })),
    ...moved.slice(0, 1).map(({ day, movedFrom }) => ({
      day: movedFrom,
      text: t('printouts.sessionsMoved', { count: moved.length, day: formatDay(day) }),
    })),
  ]
}

function seriesEntry(appointment: Appointment, { plans, today }: HistorySources): HistoryEntry {
  const { id, name, location } = appointment
  const kept = keptSessions(appointment)
  const days = { from: kept[0]?.day, to: kept.at(-1)?.day }
  const drugs = plans.filter(({ medication }) => followsAppointment(medication, id))
  return {
    id,
    source: 'appointment',
    title: appointmentName(appointment),
    status: joinParts([
      name && t('appointments.kind.radiation'),
      describeSeriesProgress(appointment, today),
      describeDays(days, today),
      location,
    ]),
    ...withDrugs(drugs, seriesEvents(appointment), today),
    firstDay: days.from,
  }
}

/** Courses, radiation series and typed treatments, in date order. Those with no date come last. */
export function treatmentHistory(sources: HistorySources): HistoryEntry[] {
  const { today } = sources
  const series = sources.appointments.filter(each => each.kind === 'radiation' && keptSessions(each).length > 0)
  const typed = sources.treatments.map((treatment): HistoryEntry => ({
    id: treatment.id,
    source: 'treatment',
    title: treatment.name,
    status: describeTreatment(treatment, today),
    about: treatment.notes,
    changes: [],
    firstDay: treatment.startDate ?? treatment.endDate,
  }))
  return sortBy(
    [
      ...typed,
      ...sources.timelines.map(each => courseEntry(each, sources)),
      ...series.map(each => seriesEntry(each, sources)),
    ],
    ({ firstDay }) => firstDay ?? 'undated',
  )
}

export function useHistorySources(): HistorySources {
  return {
    today: useToday(),
    timelines: useTimelines(),
    plans: usePlans(),
    appointments: useAll(appointments),
    treatments: useAll(treatments),
  }
}

export function useTreatmentHistory(): HistoryEntry[] {
  return treatmentHistory(useHistorySources())
}
