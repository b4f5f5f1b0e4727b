import type { CalendarPort, Device } from '@/shared/device'
import { createQueue, DAY, groupBy, isoOf } from '@/shared/lib'
import { mayHaveEvents, type CalendarLink } from './calendarLink'

const SEARCH_BACK = 700 * DAY
/** A follow-up may be due in ten years. */
const SEARCH_AHEAD = 3700 * DAY

/** A leftover link with this id stands for records that could not be read when they were deleted. */
export const UNREAD_RECORDS = 'unread-records'

/** A check of the calendar must not run in the middle of a write. */
export const inCalendarTurn = createQueue()

export function markOf(recordId: string): string {
  return `[fernway:${recordId}]`
}

/** The ids of the marked events between two instants, by the id of their record. */
export async function searchMarks(calendar: CalendarPort, from: number, to: number): Promise<Map<string, string[]>> {
  const found = await calendar.search(isoOf(from), isoOf(to))
  const byRecord = groupBy(found, ({ notes }) => /\[fernway:([\w:.-]{1,100})\]/.exec(notes)?.[1])
  return new Map([...byRecord].flatMap(([id, events]) => (id ? [[id, events.map(event => event.id)]] : [])))
}

export function searchEverywhere({ calendar, clock }: Device) {
  return searchMarks(calendar, clock.now() - SEARCH_BACK, clock.now() + SEARCH_AHEAD)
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

/** Each link's events, by record id. The long search by mark is made only when the stored ids leave a doubt. */
export async function findOwnEvents(device: Device, links: readonly CalendarLink[]) {
  let marked: Map<string, string[]> | undefined
  const found = new Map<string, string[]>()
  for (const link of links) {
    const known = await stillThere(device.calendar, link)
    if (!link.written || known.length !== link.events?.length || known.length < link.eventIds.length) {
      marked ??= await searchEverywhere(device)
    }
    found.set(link.id, [...new Set([...known, ...(marked?.get(link.id) ?? [])])])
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
