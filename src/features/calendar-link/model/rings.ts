import type { EventOutline } from '@/entities/calendar-event'
import { dayNumberOf, dayOfNumber } from '@/shared/lib'
import { daysOf, firstDayOf, firstDays, runsFrom, singleDay, within, type Run } from '@/shared/recurrence'
import { instantIn, wallClockIn } from '@/shared/zones'

function runsOf(first: number, repeat: EventOutline['repeat']): Run[] {
  if (!repeat) {
    return [singleDay(first)]
  }
  const { unit, every, weekdays, count } = repeat
  const endless = runsFrom(
    first,
    weekdays ? { kind: 'weekdays', weekdays } : { kind: 'interval', every: unit === 'week' ? 7 * every : every },
  )
  const last = count ? firstDays(endless, count).at(-1) : undefined
  return within(endless, { from: first, until: (last ?? Infinity) + 1 })
}

/** Each event's days that are still to come. */
function stillToCome(events: readonly EventOutline[], zone: string, now: number) {
  const present = wallClockIn(zone, now)
  return events.map(({ startsAt, repeat, titleHash }) => {
    const { day, time } = wallClockIn(zone, Date.parse(startsAt))
    const from = dayNumberOf(present.day) + Number(time <= present.time)
    return { time, titleHash, runs: within(runsOf(dayNumberOf(day), repeat), { from, until: Infinity }) }
  })
}

/** Nothing when every event is past. */
export function nextStart(events: readonly EventOutline[], zone: string, now: number): number | undefined {
  const starts = stillToCome(events, zone, now)
    .filter(({ runs }) => runs.length > 0)
    .map(({ time, runs }) => instantIn(zone, { day: dayOfNumber(firstDayOf(runs)), time }))
  return starts.length > 0 ? Math.min(...starts) : undefined
}

/** True when two sets of events ring at the same times from now on, however they are cut into series. */
export function ringAlike(sets: [EventOutline[], EventOutline[]], zone: string, now: number): boolean {
  const coming = sets.map(events => stillToCome(events, zone, now))
  // Past the last end, and two steps into every endless series, nothing new can happen.
  const until = coming
    .flatMap(events => events.flatMap(({ runs }) => runs))
    .reduce((latest, { first, step, last }) => Math.max(latest, (last === Infinity ? first : last) + 2 * step + 1), 0)
  const [one, other] = coming.map(events =>
    events
      .flatMap(({ time, titleHash, runs }) =>
        daysOf(within(runs, { from: -Infinity, until })).map(day => `${day} ${time} ${titleHash}`),
      )
      .sort()
      .join(),
  )
  return one === other
}
