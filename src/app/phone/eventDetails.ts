import { Platform } from 'react-native'
import type { CalendarEventWritable } from 'react-native-calendar-events'
import type { EventDraft, Repeat } from '@/shared/device'
import { isoOf, MINUTE } from '@/shared/lib'

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']

// The library's own type demands an end date and leaves out fields that its native code reads.
type LibraryRule = NonNullable<CalendarEventWritable['recurrenceRule']>
type Rule = Partial<LibraryRule> & { daysOfWeek?: string[]; duration: string }

function ruleOf({ unit, every, weekdays = [], count }: Repeat, minutes: number) {
  if (count !== undefined && count < 1) {
    throw new Error('iOS would take a series with no occurrences for one with no end')
  }
  const days = WEEKDAY_CODES.filter((_, index) => weekdays.includes(index + 1))
  const rule: Rule = {
    frequency: unit === 'day' ? 'daily' : 'weekly',
    interval: every,
    // By count, because Android writes an end date's local time as UTC, which adds or drops a dose.
    occurrence: count,
    daysOfWeek: unit === 'week' && days.length > 0 ? days : undefined,
    duration: `PT${minutes}M`,
  }
  return rule as LibraryRule
}

/** An event in the shape that this platform's half of the calendar library takes. */
export function eventDetails(calendarId: string, draft: EventDraft): CalendarEventWritable {
  const { notes, startsAt, minutes, alarmMinutesBefore, repeat, timeZone } = draft
  const details = {
    calendarId,
    timeZone,
    startDate: isoOf(startsAt),
    recurrenceRule: repeat && ruleOf(repeat, minutes),
  }
  const endDate = isoOf(Date.parse(startsAt) + minutes * MINUTE)
  const alarms = (sign: number) =>
    alarmMinutesBefore === undefined ? undefined : [{ date: sign * alarmMinutesBefore }]

  if (Platform.OS === 'ios') {
    return { ...details, notes, endDate, alarms: alarms(-1) }
  }
  // Android takes a series' length from its rule, and refuses one that also has an end.
  return { ...details, description: notes, endDate: repeat ? undefined : endDate, alarms: alarms(1) }
}
