import type { Repeat } from '@/shared/device'
import { dayOfNumber, instantAt, isoOf, sortBy, timeOf } from '@/shared/lib'
import { weekdayOfNumber } from './recurrence'
import { daysOf, firstDayOf, within, type Run } from './runs'

/** Days that one calendar rule can give. */
interface Chain {
  first: number
  /** May be Infinity. */
  count: number
  rule: Omit<Repeat, 'count'>
}

export interface Series {
  startsAt: string
  repeat: Repeat | undefined
}

const weekly = (days: number[]): Chain['rule'] => ({
  unit: 'week',
  every: 1,
  weekdays: days.map(weekdayOfNumber).sort(),
})

function stepFrom(day: number, { every, weekdays }: Chain['rule'], direction = 1): number {
  let next = day + direction * every
  while (weekdays && !weekdays.includes(weekdayOfNumber(next))) {
    next += direction
  }
  return next
}

/** The days of the set that follow one another by the rule. */
function follow(days: ReadonlySet<number>, { first, rule }: Omit<Chain, 'count'>, direction = 1): number[] {
  const found = []
  for (let day = first; days.has(day); day = stepFrom(day, rule, direction)) {
    found.push(day)
  }
  return found
}

function chainsOf(runs: readonly Run[]): Chain[] {
  const open = runs.filter(({ last }) => last === Infinity)
  // From here on, only the runs with no end are left.
  const evenFrom = runs.reduce(
    (latest, { first, last }) => Math.max(latest, last === Infinity ? first : last + 1),
    -Infinity,
  )
  const left = new Set(daysOf(within(runs, { from: -Infinity, until: evenFrom })))
  const tails = within(open, { from: evenFrom, until: Infinity })
  const endless =
    tails.length > 0 && tails.every(({ step }) => step === 7)
      ? [{ first: firstDayOf(tails), rule: weekly(tails.map(({ first }) => first)) }]
      : tails.map(({ first, step }) => ({ first, rule: { unit: 'day' as const, every: step } }))

  const chains = endless.map(({ first, rule }): Chain => {
    const earlier = follow(left, { first: stepFrom(first, rule, -1), rule }, -1)
    earlier.forEach(day => left.delete(day))
    return { first: earlier.at(-1) ?? first, count: Infinity, rule }
  })

  const steps = [...new Set(runs.map(({ step }) => step))]
  for (const first of left) {
    const [, second = first + 1] = left
    const everyFew = (every: number) => ({ unit: 'day' as const, every })
    const week = [0, 1, 2, 3, 4, 5, 6].map(offset => first + offset).filter(day => left.has(day))
    const { rule, days } = [everyFew(1), weekly(week), ...[second - first, ...steps].map(everyFew)]
      .map(each => ({ rule: each, days: follow(left, { first, rule: each }) }))
      .reduce((best, other) => (other.days.length > best.days.length ? other : best))
    days.forEach(day => left.delete(day))
    chains.push({ first, count: days.length, rule })
  }
  return chains
}

function atTime({ first, count, rule }: Chain, time: string): Series[] {
  const startsAt = isoOf(instantAt(dayOfNumber(first), time))
  if (count === 1) {
    return [{ startsAt, repeat: undefined }]
  }
  // A series keeps its first time of day, so it must not start on a time that a clock change skips.
  return timeOf(startsAt) === time
    ? [{ startsAt, repeat: count === Infinity ? rule : { ...rule, count } }]
    : [{ startsAt, repeat: undefined }, ...atTime({ first: stepFrom(first, rule), count: count - 1, rule }, time)]
}

/** Exactly these days, at a local time, as few series as a calendar can hold them in. */
export function seriesAt(runs: readonly Run[], time: string): Series[] {
  return sortBy(
    chainsOf(runs).flatMap(chain => atTime(chain, time)),
    ({ startsAt }) => startsAt,
  )
}
