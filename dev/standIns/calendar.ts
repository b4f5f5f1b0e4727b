import type { CalendarPort, EventDraft, PhoneCalendar } from '@/shared/device'
import { DAY, isoOf } from '@/shared/lib'
import { occurrencesOf } from './occurrences'
import type { Shelf } from './shelf'
import type { Switches } from './switches'

const CALENDARS: PhoneCalendar[] = [
  { id: 'personal', title: 'Personal', account: 'On this phone' },
  { id: 'family', title: 'Family', account: 'family@example.org' },
]

const LAST_ID_KEY = 'lastId'

export interface StandInEvent extends EventDraft {
  id: string
  calendarId: string
}

/** No series of the app's waits longer than this between two occurrences. */
const LONGEST_STEP = 366 * DAY

function occursBetween(event: EventDraft, from: number, to: number): boolean {
  const start = Date.parse(event.startsAt)
  return start >= from
    ? start <= to
    : occurrencesOf(event, Math.min(to, from + LONGEST_STEP)).some(instant => instant >= from)
}

export function createCalendar(shelf: Shelf<string>, switches: Switches) {
  const position = () => switches.getState().calendar
  const allowed = () => position() !== 'denied'
  const calendars = () => (position() === 'none' ? [] : CALENDARS)
  let writesWhileFailing = 0

  async function events(): Promise<StandInEvent[]> {
    const ids = (await shelf.keys()).filter(key => key !== LAST_ID_KEY).sort((a, b) => Number(a) - Number(b))
    const texts = await Promise.all(ids.map(id => shelf.get(id)))
    return texts.flatMap(text => (text ? [JSON.parse(text) as StandInEvent] : []))
  }

  async function store(event: Omit<StandInEvent, 'id'>): Promise<string> {
    // Small whole numbers, as on Android, where another phone's id can name someone else's event.
    const id = String(Number((await shelf.get(LAST_ID_KEY)) ?? 0) + 1)
    await shelf.set(LAST_ID_KEY, id)
    await shelf.set(id, JSON.stringify({ ...event, id }))
    return id
  }

  function withAccess<T>(action: () => T | Promise<T>): Promise<T> {
    return allowed() ? Promise.resolve(action()) : Promise.reject(new Error('No calendar permission'))
  }

  const port: CalendarPort = {
    hasAccess: () => Promise.resolve(allowed()),
    requestAccess: () => Promise.resolve(allowed() ? 'granted' : 'denied'),
    listCalendars: () => withAccess(calendars),
    create: (calendarId, draft) =>
      withAccess(async () => {
        if (!calendars().some(({ id }) => id === calendarId) || (draft.repeat?.count ?? 1) < 1) {
          throw new Error('No such calendar, or a series with no occurrences')
        }
        // Every second write fails, so that a set of events breaks off half-way.
        if (position() === 'failing' && ++writesWhileFailing % 2 === 0) {
          throw new Error('The calendar refused the event')
        }
        return await store({ ...draft, calendarId })
      }),
    async find(id) {
      const text = await shelf.get(id)
      const found = text ? { id, notes: (JSON.parse(text) as StandInEvent).notes } : 'missing'
      return allowed() ? found : 'denied'
    },
    search: (from, to) =>
      withAccess(async () =>
        (await events())
          .filter(event => occursBetween(event, Date.parse(from), Date.parse(to)))
          .map(({ id, notes }) => ({ id, notes })),
      ),
    remove: id =>
      withAccess(async () => {
        await shelf.delete(id)
      }),
  }

  return {
    ...port,
    /** Gives every event a new id, as a full sync or a move to another phone does. */
    async renumber() {
      for (const event of await events()) {
        await store(event)
        await shelf.delete(event.id)
      }
    },
    /** What a calendar app would show, up to an instant. */
    agenda: async (until: number) =>
      (await events()).map(event => ({ ...event, occurrences: occurrencesOf(event, until).map(isoOf) })),
  }
}
