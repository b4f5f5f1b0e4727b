import { useMemo } from 'react'
import { dayNumberOf, sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { covers, cycleOn, dayOfCycle, endOfCycle, spanOfDays, type Cycles } from '@/shared/recurrence'
import { courses, type Course } from './course'

/** A course with its dates worked out. */
export interface Timeline {
  course: Course
  cycles: Cycles
  /** The course that it starts after. */
  follows?: Timeline
}

/** The first day on which a following course could start. A course cut short still rests out its last cycle. */
function freeFrom({ course, cycles }: Timeline): number {
  return Math.max(endOfCycle(cycles), course.finished ? dayNumberOf(course.finished.on) : -Infinity)
}

export function timelineOf(course: Course, all: readonly Course[]): Timeline {
  const others = all.filter(({ id }) => id !== course.id)
  const earlier = others.find(({ id }) => id === course.afterCourseId)
  const follows = earlier && timelineOf(earlier, others)
  const finishedOn = course.finished ? dayNumberOf(course.finished.on) : Infinity
  const ownHolds = course.holds.map(spanOfDays).map(({ from, until }) => ({ from, until: Math.min(until, finishedOn) }))
  const holds = [...(follows?.cycles.holds ?? []), ...ownHolds].filter(({ from, until }) => from < until)
  // A course that was finished while on hold had no treatment since the hold began.
  const finish = holds.find(hold => covers(hold, finishedOn - 1))?.from ?? finishedOn

  const planned: Cycles = {
    start: follows ? freeFrom(follows) + (course.gapDays ?? 0) : dayNumberOf(course.startDate),
    length: course.cycleLength,
    count: course.cycleCount ?? Infinity,
    delays: course.delays,
    holds,
    finish,
  }
  if (planned.start === Infinity) {
    // The course before it has no end yet, so this one waits as if on hold.
    const start = dayNumberOf(course.startDate)
    return { course, follows, cycles: { ...planned, start, holds: [{ from: -Infinity, until: Infinity }] } }
  }
  return { course, follows, cycles: finish < Infinity ? { ...planned, count: cycleOn(planned, finish - 1) } : planned }
}

/** The earliest first. */
export function timelinesOf(all: readonly Course[]): Timeline[] {
  return sortBy(
    all.map(course => timelineOf(course, all)),
    ({ cycles }) => dayOfCycle(cycles, 1),
  )
}

/** True when a course starts after the given one, directly or through others. */
export function comesAfter({ follows }: Timeline, courseId: string): boolean {
  return follows !== undefined && (follows.course.id === courseId || comesAfter(follows, courseId))
}

export function useTimelines(): Timeline[] {
  const all = useAll(courses)
  return useMemo(() => timelinesOf(all), [all])
}

export function useTimeline(courseId: string | undefined): Timeline | undefined {
  return useTimelines().find(({ course }) => course.id === courseId)
}
