import { t } from '@/shared/i18n'
import { dayNumberOf, dayOfNumber, formatBriefDay, formatDay, sortBy } from '@/shared/lib'
import { covers, dayOfCycle } from '@/shared/recurrence'
import type { Course } from './course'
import { courseDays, courseStatus, placeOn } from './progress'
import type { Timeline } from './timeline'

/** "8 cycles of 21 days" */
export function describeCycles({ cycleCount, cycleLength: length }: Course): string {
  return cycleCount ? t('courses.cyclesOf', { count: cycleCount, length }) : t('courses.cyclesNoEnd', { length })
}

/** "Cycle 3 of 8, day 9", or why the course is not running. */
export function describePlace(timeline: Timeline, today: string): string {
  const { course, cycles, follows } = timeline
  const place = placeOn(timeline, today)
  const { from, to } = courseDays(timeline)
  if (place) {
    return course.cycleCount ? t('courses.placeOf', { ...place, total: course.cycleCount }) : t('courses.place', place)
  }
  const status = courseStatus(timeline, today)
  if (status === 'finished') {
    return to ? t('courses.ended', { day: formatDay(to) }) : t('courses.neverStarted')
  }
  if (status === 'planned' && from) {
    return t('schedule.starts', { day: formatBriefDay(from, today, 'long') })
  }
  if (status === 'waiting' && follows) {
    return t('courses.waitsFor', { name: follows.course.name })
  }
  const until = cycles.holds.find(hold => covers(hold, dayNumberOf(today)))?.until ?? Infinity
  return until < Infinity
    ? t('courses.heldUntil', { day: formatBriefDay(dayOfNumber(until), today, 'long') })
    : t('courses.held')
}

export interface CourseEvent {
  day: string
  text: string
  reason?: string
  /** The course as it would be without this. */
  without: Course
}

/** Delays, holds and an early finish, oldest first, on the dates that they have now. */
export function courseEvents({ course, cycles }: Timeline): CourseEvent[] {
  const { delays, holds, finished } = course
  const delayed = delays.map((delay, index) => {
    const { cycle, cycleDay, days: count, reason } = delay
    // A second delay of the same place starts where the first one ended.
    const soFar = delays.filter((other, at) => at <= index || other.cycle !== cycle || other.cycleDay !== cycleDay)
    const movedTo = dayOfCycle({ ...cycles, delays: soFar }, cycle, cycleDay)
    const words = { cycle, count, day: formatDay(dayOfNumber(movedTo)) }
    return {
      day: dayOfNumber(movedTo - count),
      text: t(cycleDay === 1 ? 'courses.cycleDelayed' : 'courses.restDelayed', words),
      reason,
      without: { ...course, delays: delays.filter(other => other !== delay) },
    }
  })
  const held = holds.map(hold => ({
    day: hold.from,
    text: hold.until ? t('courses.putOnHoldUntil', { day: formatDay(hold.until) }) : t('courses.putOnHold'),
    reason: hold.reason,
    without: { ...course, holds: holds.filter(other => other !== hold) },
  }))
  const cutShort = finished
    ? [
        {
          day: finished.on,
          text: t('courses.finishedEarly'),
          reason: finished.reason,
          without: { ...course, finished: undefined },
        },
      ]
    : []
  return sortBy<CourseEvent>([...held, ...delayed, ...cutShort], ({ day }) => day)
}
