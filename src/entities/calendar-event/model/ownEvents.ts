import type { CalendarPort, Device } from '@/shared/device'
import { DAY, isoOf } from '@/shared/lib'
import type { CalendarLink } from './calendarLink'

/** iOS searches at most four years at once. */
const SEARCH_REACH = 700 * DAY

export function markOf(recordId: string): string {
  return `[fernway:${recordId}]`
}

/** The link's ids that still name its events. An id alone is never trusted: it may now be someone else's event. */
export async function stillThere(calendar: CalendarPort, link: CalendarLink): Promise<string[]> {
  const ids = []
  for (const id of link.eventIds) {
    const found = await calendar.find(id)
    if (found === 'denied') {
      throw new Error('No calendar permission')
    }
    if (found !== 'missing' && found.notes.includes(markOf(link.id))) {
      ids.push(id)
    }
  }
  return ids
}

/** Each link's events, by record id. Where the stored ids may be incomplete, events are also found by their mark. */
export async function findOwnEvents({ calendar, clock }: Device, links: readonly CalendarLink[]) {
  const now = clock.now()
  const unsure = links.some(({ basis }) => !basis)
  const nearby = unsure ? await calendar.search(isoOf(now - SEARCH_REACH), isoOf(now + SEARCH_REACH)) : []
  const found = new Map<string, string[]>()
  for (const link of links) {
    const marked = nearby.filter(({ notes }) => notes.includes(markOf(link.id))).map(({ id }) => id)
    found.set(link.id, [...new Set([...(await stillThere(calendar, link)), ...marked])])
  }
  return found
}

/** Gives the ids that could not be removed. */
export async function removeEach(calendar: CalendarPort, eventIds: readonly string[]): Promise<string[]> {
  const stuck: string[] = []
  for (const id of eventIds) {
    await calendar.remove(id).catch(() => stuck.push(id))
  }
  return stuck
}

/** Never rejects. Gives a bare link for each record whose events may remain. */
export async function removeEventsOf(device: Device, links: readonly CalendarLink[]): Promise<CalendarLink[]> {
  const found = await findOwnEvents(device, links).catch(() => undefined)
  const leftovers = []
  for (const { id, eventIds } of links) {
    const stuck = found && (await removeEach(device.calendar, found.get(id) ?? []))
    if (stuck?.length !== 0) {
      leftovers.push({ id, eventIds: stuck ?? eventIds })
    }
  }
  return leftovers
}
