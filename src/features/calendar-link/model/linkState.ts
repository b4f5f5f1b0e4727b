import {
  calendarLinks,
  hashOf,
  isLeftover,
  mayHaveEvents,
  outlineOf,
  type CalendarLink,
} from '@/entities/calendar-event'
import { untimedLines } from '@/entities/medication'
import { doseZoneOf, isUnreadable, reminderSettings } from '@/entities/reminder'
import { symptomEntries } from '@/entities/symptom'
import { DAY, dayOf } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'
import { offsetIn } from '@/shared/zones'
import { ITEM_SOURCES, itemOf, type CalendarItem } from './items'
import { nextStart, ringAlike } from './rings'
import { startOf, wantedEvents, writtenNow } from './wantedEvents'

/** Every kind that the state of a link depends on. */
export const CALENDAR_SOURCES = [...ITEM_SOURCES, calendarLinks, reminderSettings]

/** Monthly doses are written for only a few years, so what is wanted must move on before they run out. */
const FURTHEST_BACK = 365 * DAY

export type LinkState =
  | 'none'
  | 'current'
  | 'outdated'
  /** It was in the calendar when the backup was made, and is not in this one yet. */
  | 'waiting'
  /** Its record is gone, and the user has not yet agreed to remove its events. */
  | 'deleted'
  /** Its events should have gone, and go as soon as the calendar allows it. */
  | 'leftover'

function writtenFor(services: Services, item: CalendarItem, { written }: CalendarLink) {
  const startsAt = startOf(services, item)
  return written ? { ...written, startsAt } : writtenNow(services, item, { calendarId: '', details: false, startsAt })
}

/** A record that is damaged, or in a part of a log that has not been read, is not known to be gone. */
function isGone(records: Records, { kindKey = '' }: CalendarLink): boolean {
  const damaged = records.status.getState().damage.some(({ key }) => key.startsWith(kindKey))
  return !damaged && (kindKey !== symptomEntries.key || records.peekLog(symptomEntries, {}) !== undefined)
}

function compare(services: Services, item: CalendarItem, link: CalendarLink): LinkState {
  const now = services.device.clock.now()
  const written = writtenFor(services, item, link)
  const { timeZone } = written
  // From where the calendar's series begin: one cut on a night that skips its hour would look like another time.
  const first = Math.min(now, ...(link.events ?? []).map(({ startsAt }) => Date.parse(startsAt)))
  const wanted = wantedEvents(item, written, Math.max(first, now - FURTHEST_BACK)).map(outlineOf)
  const wantsMore = nextStart(wanted, timeZone, now) !== undefined
  const lacksTimes = item.plan !== undefined && untimedLines(item.plan, dayOf(now)).length > 0
  if (link.events?.length !== link.eventIds.length) {
    return 'outdated'
  }
  if (link.events.length === 0) {
    const missing = link.written ? 'outdated' : 'waiting'
    return lacksTimes || wantsMore ? missing : 'none'
  }
  // An entry's event is a note of the past. Every other event matters only until it has rung.
  const since = item.kindKey === symptomEntries.key ? 0 : now
  const byOtherClock = item.plan && wantsMore && offsetIn(timeZone, now) !== offsetIn(doseZoneOf(services), now)
  return !lacksTimes && !byOtherClock && ringAlike([link.events, wanted], timeZone, since) ? 'current' : 'outdated'
}

/** Compares what the calendar holds for a record with what it should. */
export function linkState(services: Services, id: string): LinkState {
  const { records } = services
  const link = records.get(calendarLinks, id)
  if (link && isLeftover(link)) {
    return mayHaveEvents(link) ? 'leftover' : 'none'
  }
  if (!link || isUnreadable(records, CALENDAR_SOURCES)) {
    return 'none'
  }
  const item = itemOf(services, id)
  if (item) {
    return compare(services, item, link)
  }
  return mayHaveEvents(link) && isGone(records, link) ? 'deleted' : 'none'
}

export function linksInState(services: Services, ...states: LinkState[]): CalendarLink[] {
  return services.records.all(calendarLinks).filter(({ id }) => states.includes(linkState(services, id)))
}

export function stillRings({ events, written }: CalendarLink, now: number): boolean {
  return events && written ? nextStart(events, written.timeZone, now) !== undefined : !events
}

/** Names an offer. It stays the same as days pass, and changes with the record's events. */
export function offerHash(services: Services, link: CalendarLink): number {
  const item = itemOf(services, link.id)
  const events = item && wantedEvents(item, writtenFor(services, item, link), 0).map(outlineOf)
  return hashOf(JSON.stringify([events]))
}
