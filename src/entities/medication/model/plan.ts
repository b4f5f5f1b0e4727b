import { useMemo } from 'react'
import { appointments, type Appointment } from '@/entities/appointment/@x/medication'
import { courses, timelineOf, type Course, type Timeline } from '@/entities/course/@x/medication'
import { dayOfNumber, fold, sortBy } from '@/shared/lib'
import { useAll, useRecord, type Records } from '@/shared/records'
import {
  firstDayOf,
  lastDayOf,
  spanOfDays,
  within,
  without,
  type Cycles,
  type Run,
  type Span,
} from '@/shared/recurrence'
import { datedLines, type DatedLine } from './lines'
import { medications, type Medication } from './medication'
import { hasSetDays, type Prescription } from './prescription'

/** The records that a medication's days can depend on. */
export interface PlanContext {
  courses: readonly Course[]
  appointments: readonly Appointment[]
}

export interface PlannedLine extends DatedLine {
  prescription: Prescription
}

/** A medication with its days worked out. Every view of a schedule is drawn from this. */
export interface Plan {
  id: string
  medication: Medication
  timeline: Timeline | undefined
  context: PlanContext
  /** Each is cut to the time that its prescription applies. Its slots leave out pauses and holds. */
  lines: PlannedLine[]
  /** Pauses, and the holds of its course. */
  breaks: Span[]
  /** Missing while a course's hold leaves it unknown. */
  startDay: string | undefined
  /** The first day without it: its stop date, or the day after its last dose. */
  stopDay: string | undefined
}

export const runsOfLines = (lines: readonly DatedLine[]): Run[] =>
  lines.flatMap(({ slots }) => slots.flatMap(({ runs }) => runs))

const finiteDay = (day: number) => (Number.isFinite(day) ? dayOfNumber(day) : undefined)

const isOver = ({ until }: Span) => until < Infinity

function cut<T extends DatedLine>(dated: T, span: Span, breaks: Record<'pauses' | 'holds', readonly Span[]>): T {
  const slots = dated.slots.map(slot => {
    const { ahead = 0, runs } = slot
    const holds = breaks.holds.map(({ from, until }) => ({ from: from - ahead, until: until - ahead }))
    return { ...slot, runs: without(within(runs, span), [...breaks.pauses, ...holds]) }
  })
  return { ...dated, from: Math.max(dated.from, span.from), until: Math.min(dated.until, span.until), slots }
}

/** The day after the last that the lines give. */
function naturalEnd(lines: readonly DatedLine[]): number {
  const ends = lines.map(dated =>
    hasSetDays(dated.line) && dated.until < Infinity ? lastDayOf(runsOfLines([dated])) + 1 : dated.until,
  )
  return Math.max(...ends)
}

function timelineById(id: string | undefined, { courses: all }: PlanContext): Timeline | undefined {
  const course = all.find(each => each.id === id)
  return course && timelineOf(course, all)
}

/** A hold stops the treatment, and not what is taken as needed for its effects. */
function holdsOn({ prescriptions }: Medication, cycles: Cycles): readonly Span[] {
  const asNeeded = prescriptions.every(({ lines }) => lines.every(({ days }) => days.kind === 'asNeeded'))
  return asNeeded ? cycles.holds.filter(({ from }) => from <= cycles.start) : cycles.holds
}

function workOut(medication: Medication, context: PlanContext): Plan {
  const { id, prescriptions, startDate, stopDate, addedOn } = medication
  const timeline = timelineById(medication.courseId, context)
  const { course, cycles } = timeline ?? {}
  const [pauses, holds] = [medication.pauses.map(spanOfDays), cycles ? holdsOn(medication, cycles) : []]
  const life = spanOfDays({ from: startDate, until: stopDate })

  // A break with no end yet does not end the medication, so it is taken out only after the end is known.
  const unbroken = prescriptions
    .flatMap((prescription, index) => {
      const applies = spanOfDays({ from: prescription.from, until: prescriptions[index + 1]?.from })
      const span = { from: Math.max(applies.from, life.from), until: applies.until }
      const former = timelineById(prescription.formerCourseId, context)?.cycles
      const setting = { medication, cycles: former ?? cycles, appointments: context.appointments }
      const ended = { pauses: pauses.filter(isOver), holds: former?.holds ?? holds.filter(isOver) }
      return datedLines(prescription, setting).map(dated => cut({ ...dated, prescription }, span, ended))
    })
    .filter(({ from, until }) => from < until)
  const lines = unbroken.map(dated => cut(dated, life, { pauses, holds })).filter(({ from, until }) => from < until)

  const end = naturalEnd(unbroken)
  const waits = !course?.finished && cycles?.holds.some(({ from, until }) => from < end && until === Infinity)
  // With its course or appointment unreadable, nothing is known of its end.
  const lastKnown = course?.finished?.on ?? (unbroken.length > 0 ? (startDate ?? addedOn) : undefined)
  const ownEnd = end === -Infinity ? lastKnown : finiteDay(waits ? Infinity : end)
  const firstDose = Math.min(
    firstDayOf(runsOfLines(lines)),
    ...lines.filter(({ line }) => !hasSetDays(line)).map(({ from }) => from),
  )
  const placed = timeline ?? prescriptions[0].lines[0]?.days.kind === 'sessions'
  return {
    id,
    medication,
    timeline,
    context,
    lines,
    breaks: [...pauses, ...holds],
    startDay: placed ? finiteDay(firstDose) : (startDate ?? addedOn),
    stopDay: [stopDate, ownEnd].flatMap(day => day ?? []).sort()[0],
  }
}

const known = new WeakMap<Medication, Plan>()

export function planOf(medication: Medication, context: PlanContext): Plan {
  const before = known.get(medication)
  const usesCourse = () => medication.courseId ?? medication.prescriptions.some(({ formerCourseId }) => formerCourseId)
  const usesSessions = () =>
    medication.prescriptions.some(({ lines }) => lines.some(({ days }) => days.kind === 'sessions'))
  const stale =
    !before ||
    (before.context.courses !== context.courses && usesCourse()) ||
    (before.context.appointments !== context.appointments && usesSessions())
  const plan = stale ? workOut(medication, context) : before
  known.set(medication, plan)
  return plan
}

/** `Records`, or a change in progress. */
type Source = Pick<Records, 'all'>

export function planContextOf(source: Source): PlanContext {
  return { courses: source.all(courses), appointments: source.all(appointments) }
}

const inNameOrder = (all: readonly Medication[], context: PlanContext) =>
  sortBy(all, ({ name }) => fold(name)).map(medication => planOf(medication, context))

/** In alphabetical order. */
export function allPlans(source: Source): Plan[] {
  return inNameOrder(source.all(medications), planContextOf(source))
}

export function usePlanContext(): PlanContext {
  const [allCourses, allAppointments] = [useAll(courses), useAll(appointments)]
  return useMemo(() => ({ courses: allCourses, appointments: allAppointments }), [allCourses, allAppointments])
}

/** In alphabetical order. */
export function usePlans(): Plan[] {
  const [all, context] = [useAll(medications), usePlanContext()]
  return useMemo(() => inNameOrder(all, context), [all, context])
}

export function usePlan(id: string | undefined): Plan | undefined {
  const [medication, context] = [useRecord(medications, id), usePlanContext()]
  return useMemo(() => medication && planOf(medication, context), [medication, context])
}
