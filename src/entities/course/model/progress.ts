import { dayNumberOf, dayOfNumber, numbersFrom, type DayRange } from '@/shared/lib'
import { covers, cycleOn, dayOfCycle, endOfCycle, placeFrom } from '@/shared/recurrence'
import type { Timeline } from './timeline'

/** `waiting` has not started and has no date, because the course before it is on hold or has no end. */
type CourseStatus = 'waiting' | 'planned' | 'running' | 'held' | 'finished'

export function courseStatus({ course, cycles }: Timeline, today: string): CourseStatus {
  const day = dayNumberOf(today)
  const start = dayOfCycle(cycles, 1)
  const ownHold = course.holds.some(({ from, until }) => from <= today && (!until || today < until))
  if (course.finished && course.finished.on <= today) {
    return 'finished'
  }
  if (!ownHold && cycles.holds.some(({ from, until }) => from <= start && until === Infinity)) {
    return 'waiting'
  }
  if (ownHold || (day >= start && cycles.holds.some(hold => covers(hold, day)))) {
    return 'held'
  }
  if (day < start) {
    return 'planned'
  }
  return day < endOfCycle(cycles) ? 'running' : 'finished'
}

export interface CycleRange extends DayRange {
  cycle: number
}

/** The cycles that start by a day. One that a hold swallows whole, or leaves with no date, is left out. */
export function cyclesUpTo({ cycles }: Timeline, day: string): CycleRange[] {
  return numbersFrom(1, cycleOn(cycles, dayNumberOf(day))).flatMap(cycle => {
    const [from, until] = [dayOfCycle(cycles, cycle), endOfCycle(cycles, cycle)]
    const lost = cycles.holds.some(hold => hold.from <= from && until <= hold.until)
    return lost ? [] : { cycle, from: dayOfNumber(from), to: dayOfNumber(until - 1) }
  })
}

/**
 * Cycles that began and whose days have all passed, by the schedule. Where treatment stopped, a cycle that had reached
 * its rest days counts too: `treatedUntil` is its last cycle day with treatment.
 */
export function cyclesCompleted(timeline: Timeline, today: string, treatedUntil = timeline.cycles.length): number {
  const { cycles } = timeline
  const stopped = cycles.holds.find(({ until }) => until === Infinity)?.from ?? cycles.finish
  const limit = Math.min(dayNumberOf(today), stopped)
  const lastDay = limit === stopped ? treatedUntil : cycles.length
  return cyclesUpTo(timeline, today)
    .filter(({ cycle }) => !cycles.holds.some(hold => covers(hold, dayOfCycle(cycles, cycle))))
    .filter(({ cycle }) => dayOfCycle(cycles, cycle, lastDay) < limit).length
}

/** Where a running course stands. `days` is this cycle's length, with any wait for a delayed one after it. */
export function placeOn(timeline: Timeline, today: string) {
  const { cycles } = timeline
  const day = dayNumberOf(today)
  const cycle = cycleOn(cycles, day)
  // The count stands still through a delay inside the cycle, so that its day 8 is still called day 8.
  const next = placeFrom(cycles, day + 1)
  const countOn = (later: number) => cycles.length + later - dayOfCycle(cycles, cycle, cycles.length)
  return courseStatus(timeline, today) === 'running'
    ? {
        cycle,
        day: next.cycle === cycle ? next.cycleDay - 1 : countOn(day),
        days: countOn(endOfCycle(cycles, cycle) - 1),
      }
    : undefined
}

/** Its first and last days. Either is missing while it is not known. */
export function courseDays({ cycles }: Timeline): Partial<DayRange> {
  const start = dayOfCycle(cycles, 1)
  const heldFrom = cycles.holds.find(({ until }) => until === Infinity)?.from ?? Infinity
  const end = Math.min(endOfCycle(cycles), cycles.finish)
  return start < Math.min(heldFrom, end)
    ? { from: dayOfNumber(start), to: end < Infinity && end <= heldFrom ? dayOfNumber(end - 1) : undefined }
    : {}
}
