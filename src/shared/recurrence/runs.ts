// Days are day numbers in here.

/** Days at a fixed step. `last` may be Infinity. */
export interface Run {
  first: number
  step: number
  last: number
}

/** From `from` up to but not including `until`. Either may be infinite. */
export interface Span {
  from: number
  until: number
}

export const singleDay = (day: number): Run => ({ first: day, step: 1, last: day })

export const covers = ({ from, until }: Span, day: number) => from <= day && day < until

export function within(runs: readonly Run[], { from, until }: Span): Run[] {
  return runs.flatMap(({ first, step, last }) => {
    const start = first + Math.ceil(Math.max(0, from - first) / step) * step
    const end = start + Math.floor((Math.min(last, until - 1) - start) / step) * step
    return start <= end ? { first: start, step, last: end } : []
  })
}

export function without(runs: readonly Run[], spans: readonly Span[]): Run[] {
  return spans.reduce<Run[]>(
    (left, { from, until }) => [
      ...within(left, { from: -Infinity, until: from }),
      ...within(left, { from: until, until: Infinity }),
    ],
    [...runs],
  )
}

/** In order, each once. The runs must end. */
export function daysOf(runs: readonly Run[]): number[] {
  const days = new Set<number>()
  for (const { first, step, last } of runs) {
    for (let day = first; day <= last; day += step) {
      days.add(day)
    }
  }
  return [...days].sort((a, b) => a - b)
}

/** Infinity when there is no day. */
export function firstDayOf(runs: readonly Run[]): number {
  return runs.reduce((least, { first }) => Math.min(least, first), Infinity)
}

/** Infinity when there is no end, and minus Infinity when there is no day. */
export function lastDayOf(runs: readonly Run[]): number {
  return runs.reduce((most, { last }) => Math.max(most, last), -Infinity)
}

export function firstDays(runs: readonly Run[], count: number): number[] {
  return daysOf(runs.map(run => ({ ...run, last: Math.min(run.last, run.first + (count - 1) * run.step) }))).slice(
    0,
    count,
  )
}
