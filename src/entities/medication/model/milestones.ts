import { useMemo } from 'react'
import { courseEvents, cyclesUpTo, type Timeline } from '@/entities/course/@x/medication'
import { t } from '@/shared/i18n'
import { addDays, dayOfNumber, formatDay, joinParts, sortBy, type DayRange } from '@/shared/lib'
import { formatAmount } from './amount'
import type { Medication } from './medication'
import { usePlans, type Plan } from './plan'
import { isStopped, linesOn } from './schedule'
import { describeDosing } from './words'

export interface Milestone {
  day: string
  kind: 'start' | 'pause' | 'resume' | 'delay' | 'dose' | 'step' | 'course' | 'stop'
  text: string
  reason?: string
  /** The medication as it would be without this, where the user can take it back. */
  without?: Medication
}

/** Names only the amount when nothing else differs. */
function describeNewDose(plan: Plan, day: string): string {
  const days = [day, addDays(day, -1)]
  const [now = [], before = []] = days.map(each => linesOn(plan, each).map(({ line }) => line))
  const amountsOf = (lines: typeof now) => [
    ...new Set(lines.flatMap(({ doses }) => doses.map(({ amount }) => formatAmount(amount)))),
  ]
  const timingOf = (lines: typeof now) =>
    JSON.stringify(lines.map(line => [line.days, line.doses.map(({ time }) => time)]))
  const [amounts, earlier] = [amountsOf(now), amountsOf(before)]
  const onlyAmount = timingOf(now) === timingOf(before) && amounts.length === 1 && earlier.length === 1
  const [dose = '', was = ''] = onlyAmount
    ? [...amounts, ...earlier]
    : days.map(each => describeDosing(plan, each, true))
  return dose === was ? t('schedule.renewed', { dose }) : t('schedule.doseChanged', { dose, was })
}

function ownMilestones(plan: Plan): Milestone[] {
  const { medication, lines } = plan
  const { pauses, delays, prescriptions } = medication
  const [first, ...later] = prescriptions

  const paused = pauses.flatMap((pause): Milestone[] => [
    {
      day: pause.from,
      kind: 'pause',
      text: t('schedule.paused'),
      reason: pause.reason,
      without: { ...medication, pauses: pauses.filter(other => other !== pause) },
    },
    ...(pause.until ? [{ day: pause.until, kind: 'resume' as const, text: t('schedule.resumed') }] : []),
  ])
  const delayed = sortBy(delays, ({ due }) => due).map((delay, index, all): Milestone => {
    const day = addDays(
      delay.due,
      all.slice(0, index).reduce((sum, { days }) => sum + days, 0),
    )
    const text = t('schedule.doseDelayed', { count: delay.days, day: formatDay(addDays(day, delay.days)) })
    return {
      day,
      kind: 'delay',
      text,
      reason: delay.reason,
      without: { ...medication, delays: delays.filter(other => other !== delay) },
    }
  })
  const changed = later.map((prescription): Milestone => {
    const { from: day = '', reason } = prescription
    const without: Medication = {
      ...medication,
      prescriptions: [first, ...later.filter(other => other !== prescription)],
    }
    return { day, kind: 'dose', text: describeNewDose(plan, day), reason, without }
  })
  const stepDays = lines
    .filter(({ from, prescription }) => lines.some(other => other.prescription === prescription && other.until <= from))
    .map(({ from }) => dayOfNumber(from))
  const steps = [...new Set(stepDays)].map((day): Milestone => ({
    day,
    kind: 'step',
    text: t('schedule.nextStep', { dose: describeDosing(plan, day) }),
  }))
  return [...paused, ...delayed, ...changed, ...steps]
}

const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' }

const inRange = <T extends { day: string }>(items: T[], { from, to }: DayRange) =>
  sortBy(items, ({ day }) => day).filter(({ day }) => day >= from && day <= to)

/** Its start, its stop and all that changed between them, its course's delays included. Oldest first. */
export function milestonesOf(plan: Plan, range: DayRange = ALL_TIME): Milestone[] {
  const { medication, timeline, startDay, stopDay } = plan
  const started = (timeline ?? medication.startDate) && startDay
  const ofCourse = (timeline ? courseEvents(timeline) : []).map(({ day, text, reason }): Milestone => ({
    day,
    kind: 'course',
    text,
    reason,
  }))
  const between = [
    ...(started ? [{ day: started, kind: 'start' as const, text: t('schedule.started') }] : []),
    ...ownMilestones(plan),
    ...ofCourse,
  ]
  const stop: Milestone[] =
    stopDay && stopDay === medication.stopDate ? [{ day: stopDay, kind: 'stop', text: t('schedule.wasStopped') }] : []
  const end: Milestone[] =
    stopDay && startDay && stop.length === 0
      ? [{ day: addDays(stopDay, -1), kind: 'stop', text: t('schedule.lastDay') }]
      : []
  return inRange([...between.filter(({ day }) => !isStopped(plan, day)), ...stop, ...end], range)
}

function courseMilestones(timeline: Timeline, range: DayRange) {
  const starts = cyclesUpTo(timeline, range.to).map(({ cycle, from }) => ({
    day: from,
    text: t('courses.cycleBegan', { cycle }),
  }))
  return [...starts, ...courseEvents(timeline)].map(({ day, text }) => ({
    day,
    text: joinParts([timeline.course.name, text], ': '),
  }))
}

/** The medication layer of a chart. */
export function useMilestoneLayer() {
  const plans = usePlans()
  return useMemo(
    () => ({
      label: t('medications.chartLayer'),
      hint: t('medications.chartLayerHint'),
      available: plans.length > 0,
      within(range: DayRange) {
        const timelines = new Map(
          plans.flatMap(({ timeline }) => (timeline ? [[timeline.course.id, timeline] as const] : [])),
        )
        const ofMedications = plans.flatMap(plan =>
          milestonesOf(plan, range)
            .filter(({ kind }) => kind !== 'course')
            .map(({ day, text }) => ({ day, text: joinParts([plan.medication.name, text], ': ') })),
        )
        return inRange(
          [...[...timelines.values()].flatMap(timeline => courseMilestones(timeline, range)), ...ofMedications],
          range,
        )
      },
    }),
    [plans],
  )
}
