import type { CycleRecurrence } from './recurrence'
import { singleDay, within, type Run, type Span } from './runs'

export interface CyclePlace {
  cycle: number
  cycleDay: number
}

/** A course's cycles, in day numbers. */
export interface Cycles {
  /** Day 1 of cycle 1, before any delay. */
  start: number
  length: number
  /** Those that are to be given. May be Infinity. */
  count: number
  /** Each moves its place and all that comes after it. */
  delays: readonly (CyclePlace & { days: number })[]
  holds: readonly Span[]
  /** The first day without treatment when the course was cut short, and otherwise Infinity. */
  finish: number
}

/** A day before day 1 keeps its distance from the cycle that it prepares for. */
export function dayOfCycle(cycles: Cycles, cycle: number, cycleDay = 1): number {
  if (cycleDay < 0) {
    return dayOfCycle(cycles, cycle) + cycleDay
  }
  const delayed = cycles.delays.reduce(
    (sum, delay) =>
      delay.cycle < cycle || (delay.cycle === cycle && delay.cycleDay <= cycleDay) ? sum + delay.days : sum,
    0,
  )
  return cycles.start + (cycle - 1) * cycles.length + cycleDay - 1 + delayed
}

/** The latest cycle to have started by a day, or 0 before the first. */
export function cycleOn(cycles: Cycles, day: number): number {
  let cycle = Math.max(0, Math.min(cycles.count, Math.floor((day - cycles.start) / cycles.length) + 1))
  while (cycle > 0 && dayOfCycle(cycles, cycle) > day) {
    cycle--
  }
  return cycle
}

/** The first day after a cycle. One that waits for a delayed cycle is simply longer. */
export function endOfCycle(cycles: Cycles, cycle = cycles.count): number {
  return cycle < cycles.count ? dayOfCycle(cycles, cycle + 1) : dayOfCycle(cycles, cycles.count, cycles.length) + 1
}

/** The first place in the course that falls on or after a day. It may lie in the cycle after the last. */
export function placeFrom(cycles: Cycles, day: number): CyclePlace {
  const cycle = Math.max(1, cycleOn(cycles, day))
  for (let cycleDay = 1; cycleDay <= cycles.length; cycleDay++) {
    if (dayOfCycle(cycles, cycle, cycleDay) >= day) {
      return { cycle, cycleDay }
    }
  }
  return { cycle: cycle + 1, cycleDay: 1 }
}

/** The holds after which the course picked up where it had stopped. The others cost it their days. */
export function holdsMadeUp(cycles: Cycles): Span[] {
  return cycles.holds.filter(({ until }) =>
    cycles.delays.some(({ cycle, cycleDay, days }) => {
      const day = dayOfCycle(cycles, cycle, cycleDay)
      return day - days < until && until <= day
    }),
  )
}

/** The numbers of the cycles that a recurrence falls in. */
export function chosenCycles({ cycles: listed, thenEvery }: CycleRecurrence, count: number): Run[] {
  const step = listed ? thenEvery : 1
  const onward = step ? [{ first: (listed?.at(-1) ?? 0) + step, step, last: Infinity }] : []
  return within([...(listed ?? []).map(singleDay), ...onward], { from: 1, until: count + 1 })
}

/** The days of a recurrence in a course. Holds are not taken out. */
export function runsInCycles(cycles: Cycles, recurrence: CycleRecurrence): Run[] {
  // Between these cycles no delay falls, so the step is even.
  const edges = [...new Set([1, ...cycles.delays.flatMap(({ cycle }) => [cycle, cycle + 1])])].sort((a, b) => a - b)
  const chosen = chosenCycles(recurrence, cycles.count)
  const even = edges.flatMap((from, index) => within(chosen, { from, until: edges[index + 1] ?? Infinity }))
  const runs = even.flatMap(({ first, step, last }) =>
    recurrence.cycleDays.map(cycleDay => ({
      first: dayOfCycle(cycles, first, cycleDay),
      step: step * cycles.length,
      last: dayOfCycle(cycles, last, cycleDay),
    })),
  )
  return within(runs, { from: -Infinity, until: cycles.finish })
}
