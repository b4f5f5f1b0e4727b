import { RRule } from 'rrule'
import { systemClock, type EventDraft } from '@/shared/device'
import { dayOf, instantAt } from '@/shared/lib'
import { instantIn, wallClockIn } from '@/shared/zones'

type Series = Pick<EventDraft, 'startsAt' | 'repeat' | 'timeZone'>

/** The instants at which an event occurs up to `until`, expanded by rrule and not by the app's own rules. */
export function occurrencesOf({ startsAt, repeat, timeZone }: Series, until: number): number[] {
  const here = systemClock.timeZone()
  const zone = timeZone ?? here
  const { day: firstDay, time } = wallClockIn(zone, Date.parse(startsAt))
  const lastDate = new Date(zone === here ? dayOf(until) : wallClockIn(zone, until).day)
  const days = repeat
    ? new RRule({
        dtstart: new Date(firstDay),
        freq: repeat.unit === 'day' ? RRule.DAILY : RRule.WEEKLY,
        interval: repeat.every,
        count: repeat.count ?? null,
        byweekday: repeat.weekdays?.length ? repeat.weekdays.map(weekday => weekday - 1) : null,
      })
        .all(date => date <= lastDate)
        .map(date => date.toISOString().slice(0, 10))
    : []
  // A real calendar shows an event's own start even when its rule would not.
  const later = days
    .filter(day => day > firstDay)
    .map(day => (zone === here ? instantAt(day, time) : instantIn(zone, { day, time })))
  return [Date.parse(startsAt), ...later].filter(instant => instant <= until)
}
