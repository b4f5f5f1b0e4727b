import { Platform } from 'react-native'
import CalendarEvents, { type CalendarEventReadable } from 'react-native-calendar-events'
import type { CalendarPort, FoundEvent } from '@/shared/device'
import { t } from '@/shared/i18n'
import { DAY, ExplainedError, isoOf, sortBy } from '@/shared/lib'
import { eventDetails } from './eventDetails'

// iOS silently cuts a search off at four years, and both systems answer with every occurrence at once.
const SEARCH_SPAN = 365 * DAY

const foundEvent = ({ id, notes, description }: CalendarEventReadable) => ({ id, notes: notes ?? description ?? '' })

/** Android parses an id on a thread of its own, where anything but a small number ends the app. */
const couldExist = (eventId: string) => Platform.OS === 'ios' || /^\d{1,9}$/.test(eventId)

async function lookUp(eventId: string) {
  const event = couldExist(eventId) ? await CalendarEvents.findEventById(eventId) : null
  return event ? foundEvent(event) : 'missing'
}

export const calendar: CalendarPort = {
  hasAccess: async () => (await CalendarEvents.checkPermissions()) === 'authorized',

  requestAccess: async () => ((await CalendarEvents.requestPermissions()) === 'authorized' ? 'granted' : 'denied'),

  listCalendars: async () =>
    // The first is the one that the app suggests.
    sortBy(await CalendarEvents.findCalendars(), ({ isPrimary }) => (isPrimary ? 0 : 1))
      .filter(({ allowsModifications }) => allowsModifications)
      .map(({ id, title, source }) => ({ id, title: title || source, account: source })),

  async create(calendarId, draft) {
    // Given a calendar that has gone, the library writes to another one, whoever that is shared with.
    if (!(await calendar.listCalendars()).some(({ id }) => id === calendarId)) {
      throw new ExplainedError(t('storage.calendarGone'))
    }
    return CalendarEvents.saveEvent(draft.title, eventDetails(calendarId, draft))
  },

  find: async eventId => ((await calendar.hasAccess()) ? lookUp(eventId) : 'denied'),

  async search(from, to) {
    const calendarIds = (await calendar.listCalendars()).map(({ id }) => id)
    // To the library, no calendars means all of them.
    if (calendarIds.length === 0) {
      return []
    }
    const found = new Map<string, FoundEvent>()
    for (let start = Date.parse(from); start < Date.parse(to); start += SEARCH_SPAN) {
      const end = Math.min(start + SEARCH_SPAN, Date.parse(to))
      for (const event of await CalendarEvents.fetchAllEvents(isoOf(start), isoOf(end), calendarIds)) {
        found.set(event.id, foundEvent(event))
      }
    }
    return [...found.values()]
  },

  async remove(eventId) {
    // The library answers `false` both for an event that is gone and for one that it failed to remove.
    const gone =
      (await lookUp(eventId)) === 'missing' || (await CalendarEvents.removeEvent(eventId, { futureEvents: true }))
    if (!gone) {
      throw new Error('The calendar kept the event')
    }
  },
}
