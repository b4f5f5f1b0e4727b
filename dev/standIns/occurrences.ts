import { RRule } from 'rrule'
import type { EventDraft } from '@/shared/device'
import { dayOf, instantAt, timeOf } from '@/shared/lib'

/** The instants at which an event occurs up to `until`, expanded by rrule and not by the app's own rules. */
export function occurrencesOf({ startsAt, repeat }: Pick<EventDraft, 'startsAt' | 'repeat'>, until: number): number[] {
  const days = repeat
    ? new RRule({
        dtstart: new Date(dayOf(startsAt)),
        freq: repeat.unit === 'day' ? RRule.DAILY : RRule.WEEKLY,
        interval: repeat.every,
        count: repeat.count ?? null,
        byweekday: repeat.weekdays?.length ? repeat.weekdays.map(weekday => weekday - 1) : null,
      })
        .all(date => date <= new Date(dayOf(until)))
        .map(date => date.toISOString().slice(0, 10))
    : []
  // A real calendar shows an event's own start even when its rule would not.
  const later = days.filter(day => day > dayOf(startsAt)).map(day => instantAt(day, timeOf(startsAt)))
  return [Date.parse(startsAt), ...later].filter(instant => instant <= until)
}
