import type { Repeat } from '@/shared/device'
import { dayNumberOf, dayOfNumber, instantAt, isoOf, sortBy, timeOf } from '@/shared/lib'
import type { Amount, Regimen } from './medication'
import { doseDaysOf, stretchesOf, type Stretch } from './schedule'

/** Days that one calendar rule can give. */
interface Run {
  first: number
  /** May be Infinity. */
  count: number
  rule: Omit<Repeat, 'count'>
  after(day: number): number
}

interface DoseSeries {
  startsAt: string
  repeat: Repeat | undefined
  amount: Amount
}

const everyDays = (every: number, first: number, count: number): Run => ({
  first,
  count,
  rule: { unit: 'day', every },
  after: day => day + every,
})

/** One run for each dose day of the cycle. */
function byCycleDay(stretch: Stretch): Run[] {
  const { from, until, length } = stretch
  return doseDaysOf(stretch, from, from + length).map(day => everyDays(length, day, Math.ceil((until - day) / length)))
}

/** One run for each block of days in a row. */
function byBlock(stretch: Stretch): Run[] {
  const runs: Run[] = []
  for (const day of doseDaysOf(stretch, stretch.from, stretch.until)) {
    const run = runs.at(-1)
    if (run && run.first + run.count === day) {
      run.count++
    } else {
      runs.push(everyDays(1, day, 1))
    }
  }
  return runs
}

function byWeek(stretch: Stretch): Run[] {
  const runs = byCycleDay(stretch)
  return runs.slice(0, 1).map(({ first }) => ({
    first,
    count: runs.reduce((sum, { count }) => sum + count, 0),
    rule: { unit: 'week', every: 1, weekdays: [...stretch.doseDays] },
    after: day => doseDaysOf(stretch, day + 1, day + 8)[0] ?? day + 7,
  }))
}

function fewestRuns(stretch: Stretch): Run[] {
  const across = byCycleDay(stretch)
  const along = across.length > 1 && stretch.until < Infinity ? byBlock(stretch) : across
  return along.length < across.length ? along : across
}

function atTime(run: Run, time: string): Omit<DoseSeries, 'amount'>[] {
  const { first, count, rule, after } = run
  const startsAt = isoOf(instantAt(dayOfNumber(first), time))
  if (count === 1) {
    return [{ startsAt, repeat: undefined }]
  }
  // A series keeps its first time of day, so it must not start on a time that a clock change skips.
  return timeOf(startsAt) === time
    ? [{ startsAt, repeat: count === Infinity ? rule : { ...rule, count } }]
    : [{ startsAt, repeat: undefined }, ...atTime({ ...run, first: after(first), count: count - 1 }, time)]
}

/** The doses from a day onwards, as series that a calendar can hold. */
export function seriesOf(regimen: Regimen, fromDay: string): DoseSeries[] {
  const runsOf = regimen.schedule?.days?.kind === 'weekdays' ? byWeek : fewestRuns
  const series = stretchesOf(regimen).flatMap(stretch =>
    runsOf({ ...stretch, from: Math.max(stretch.from, dayNumberOf(fromDay)) })
      .flatMap(run => (regimen.schedule?.times ?? []).flatMap(time => atTime(run, time)))
      .map(timing => ({ ...timing, amount: stretch.amount })),
  )
  return sortBy(series, ({ startsAt }) => startsAt)
}
