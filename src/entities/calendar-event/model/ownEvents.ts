import type { CalendarPort, Device } from '@/shared/device'
import { createQueue, DAY, groupBy, isoOf } from '@/shared/lib'
import { mayHaveEvents, type CalendarLink } from './calendarLink'

// A phone answers a search with every occurrence of everyone's events, so each search is as short as it can be.
const SEARCH_MARGIN = 45 * DAY
const BLIND_REACH = { back: 700 * DAY, ahead: 1450 * DAY }

/** A leftover link with this id stands for records that could not be read when they were deleted. */
export const UNREAD_RECORDS = 'unread-records'

/** A check of the calendar must not run in the middle of a write. */
export const inCalendarTurn = createQueue()

export function markOf(recordId: string): string {
  return `[fernway:${recordId}]`
}

/** The ids of the marked events around and between some instants, by the id of their record. */
export async function searchMarks(calendar: CalendarPort, around: readonly number[]): Promise<Map<string, string[]>> {
  const [from, to] = [Math.min(...around) - SEARCH_MARGIN, Math.max(...around) + SEARCH_MARGIN]
  const found = await calendar.search(isoOf(from), isoOf(to))
  const byRecord = groupBy(found, ({ notes }) => /\[fernway:([\w:.-]{1,100})\]/.exec(notes)?.[1])
  return new Map([...byRecord].flatMap(([id, events]) => (id ? [[id, events.map(event => event.id)]] : [])))
}

const blindSpan = (now: number) => [now - BLIND_REACH.back, now + BLIND_REACH.ahead]

export function searchEverywhere({ calendar, clock }: Device) {
  return searchMarks(calendar, blindSpan(clock.now()))
}

/** The instants around which a link's events lie. */
function whereabouts({ events, written }: CalendarLink, now: number): number[] {
  const starts = [...(events ?? []), written].flatMap(each => (each?.startsAt ? Date.parse(each.startsAt) : []))
  return [...starts, ...(events ? [now] : blindSpan(now))]
}

/** The link's ids that still name its events. An id alone is never trusted: it may now be someone else's event. */
async function stillThere(calendar: CalendarPort, link: CalendarLink): Promise<string[]> {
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

/**
 * Each link's events, by record id. Where the stored ids leave a doubt, they are also found by their mark. Copies that
 * another phone made are looked for around `expected`.
 */
export async function findOwnEvents(device: Device, links: readonly CalendarLink[], expected: readonly number[] = []) {
  const found = new Map<string, string[]>()
  const doubtful = []
  for (const link of links) {
    const known = await stillThere(device.calendar, link)
    found.set(link.id, known)
    if (!link.written || known.length !== link.events?.length || known.length < link.eventIds.length) {
      doubtful.push(link)
    }
  }
  if (doubtful.length > 0) {
    const around = doubtful.flatMap(link => whereabouts(link, device.clock.now()))
    const marked = await searchMarks(device.calendar, [...around, ...expected])
    found.forEach((known, id) => found.set(id, [...new Set([...known, ...(marked.get(id) ?? [])])]))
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
  for (const link of links) {
    const stuck = found && (await removeEach(device.calendar, found.get(link.id) ?? []))
    if (stuck ? stuck.length > 0 : mayHaveEvents(link)) {
      leftovers.push({ id: link.id, eventIds: stuck ?? link.eventIds })
    }
  }
  return leftovers
}

/** Puts, in place of the link for unread records, a bare one for each mark that is not `spared`. */
export async function withUnreadSpelledOut(
  device: Device,
  links: readonly CalendarLink[],
  spared: readonly CalendarLink[],
): Promise<readonly CalendarLink[]> {
  const others = links.filter(({ id }) => id !== UNREAD_RECORDS)
  const marked = others.length < links.length ? await searchEverywhere(device).catch(() => undefined) : undefined
  const unclaimed = [...(marked ?? [])].filter(([id]) => !spared.some(link => link.id === id))
  return marked ? [...others, ...unclaimed.map(([id, eventIds]) => ({ id, eventIds }))] : links
}
