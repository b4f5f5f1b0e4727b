import { RRule } from 'rrule'
import { unpatched } from './patches'
import { bridged, crash, IOS, phone, refuse } from './phone'

const FOUR_YEARS = 1461 * 86_400_000
const MOST_CURSORS = 1000

const calendarOf = id => phone.calendars.find(calendar => calendar.id === id)
const eventOf = id => phone.events.find(event => event.id === id)
const instantOf = text => (/^[\d-]{10}T[\d:]{8}\.\d{3}Z$/.test(text) ? Date.parse(text) : refuse('Unparseable date'))

/** When a calendar app would show the event, in UTC. */
export function occurrencesOf({ start, rule }, from, to) {
  const series = new RRule({ ...RRule.parseString(rule ?? 'FREQ=DAILY;COUNT=1'), dtstart: new Date(start) })
  return series.between(new Date(from), new Date(to), true).map(date => date.toISOString())
}

function ruleText({ frequency, interval, daysOfWeek, occurrence }) {
  const parts = { FREQ: frequency.toUpperCase(), BYDAY: daysOfWeek?.join(), INTERVAL: interval, COUNT: occurrence }
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';')
}

function readAsIos({ calendarId, notes, startDate, endDate, alarms = [], recurrenceRule: rule }) {
  if (rule?.frequency === 'daily' && rule.daysOfWeek?.length) {
    refuse('Days of the week are not valid in a daily rule')
  }
  return {
    calendarId: calendarOf(calendarId)?.id ?? '3',
    notes,
    minutes: (instantOf(endDate) - instantOf(startDate)) / 60_000,
    alarmsBefore: alarms.map(({ date }) => 0 - date),
  }
}

function readAsAndroid({ calendarId, description, startDate, endDate, alarms = [], recurrenceRule: rule }) {
  if (rule && endDate) {
    crash('Cannot have both DTEND and DURATION in an event')
  }
  if (rule?.daysOfWeek?.length === 0) {
    crash('StringIndexOutOfBoundsException')
  }
  return {
    calendarId: calendarOf(calendarId)?.id ?? '1',
    notes: description,
    minutes: rule
      ? Number(/^PT(\d+)M$/.exec(rule.duration ?? 'PT60M')[1])
      : (instantOf(endDate) - instantOf(startDate)) / 60_000,
    alarmsBefore: alarms.map(({ date }) => date),
  }
}

const serialise = ({ id, notes }) => (IOS ? { id, notes: notes ?? '' } : { id, description: notes ?? null })

function findEvent(id) {
  if (!IOS && !(/^\d+$/.test(id) && Number(id) < 2 ** 31)) {
    crash('NumberFormatException')
  }
  return eventOf(id) ? serialise(eventOf(id)) : null
}

function findOccurrences(from, to, calendarIds) {
  const end = IOS ? Math.min(instantOf(to), instantOf(from) + FOUR_YEARS) : instantOf(to)
  const found = phone.events
    .filter(event => IOS || !calendarOf(event.calendarId).hidden)
    .filter(event => calendarIds.length === 0 || calendarIds.includes(event.calendarId))
    .flatMap(event => occurrencesOf(event, instantOf(from), end).map(() => serialise(event)))
  return !IOS && found.length > MOST_CURSORS && unpatched.leaksCursors()
    ? crash('CursorWindowAllocationException')
    : found
}

const onThread =
  method =>
  (...args) => {
    const fail = !IOS && phone.calendarThrows && unpatched.threadsCatchNothing() ? crash : refuse
    return phone.calendarThrows ? fail('The calendar provider threw') : method(...args)
  }

function saveEvent(title, details) {
  const id = IOS ? `EVENT-${++phone.lastEventId}` : String(++phone.lastEventId)
  const rule = details.recurrenceRule && ruleText(details.recurrenceRule)
  const fields = IOS ? readAsIos(details) : readAsAndroid(details)
  phone.events.push({ id, title, start: instantOf(details.startDate), timeZone: details.timeZone, rule, ...fields })
  return id
}

function removeEvent(id, { futureEvents }) {
  const event = eventOf(id)
  if (!event || !calendarOf(event.calendarId).allowsModifications) {
    return false
  }
  const onlyOneOccurrence = IOS && event.rule && !futureEvents
  phone.events = phone.events.filter(other => other !== event || onlyOneOccurrence)
  return true
}

const withAccess =
  method =>
  (...args) =>
    phone.calendarAccess === 'authorized' ? method(...args) : refuse('unauthorized to access calendar')

/** react-native-calendar-events. Its two halves name their methods differently. */
export const calendarModule = bridged({
  checkPermissions: () => phone.calendarAccess,
  requestPermissions() {
    if (phone.calendarAccess === 'undetermined') {
      const forgotten = IOS && phone.calendarAnswer === 'authorized' && unpatched.forgetsGrant()
      phone.calendarAccess = forgotten ? 'undetermined' : phone.calendarAnswer
      return phone.calendarAnswer
    }
    return phone.calendarAccess
  },
  findCalendars: withAccess(
    onThread(() => phone.calendars.filter(({ hidden }) => IOS || !hidden || unpatched.listsHiddenCalendars())),
  ),
  saveEvent: withAccess(saveEvent),
  removeEvent: withAccess(removeEvent),
  [IOS ? 'findEventById' : 'findById']: withAccess(onThread(findEvent)),
  [IOS ? 'fetchAllEvents' : 'findAllEvents']: withAccess(onThread(findOccurrences)),
})
