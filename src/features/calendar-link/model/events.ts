import {
  calendarLinks,
  findOwnEvents,
  isLeftover,
  removeEach,
  removeEventsOf,
  stillThere,
  type CalendarLink,
  type Written,
} from '@/entities/calendar-event'
import { settings } from '@/entities/settings'
import { createQueue, dayOf, explained, ExplainedError } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'
import { OWNER_KINDS, type Subject } from './subjects'

const MOST_EVENTS = 200

export type Placement = Pick<Written, 'calendarId' | 'details' | 'startsAt'>

/** A check of the calendar must not run in the middle of a write. */
const inTurn = createQueue()

/** Stores or forgets a link, and keeps the record's own `calendarEventId` in step. */
async function setLink(change: Change, { id, kindKey }: CalendarLink, next: CalendarLink | undefined) {
  const kind = OWNER_KINDS.find(({ key }) => key === kindKey)
  const calendarEventId = next && !isLeftover(next) ? next.eventIds[0] : undefined
  if (kind?.lazy && !change.get(kind, id)) {
    await change.readAll(kind).catch(() => undefined)
  }
  if (kind && change.get(kind, id)?.calendarEventId !== calendarEventId) {
    change.patch(kind, id, { calendarEventId })
  }
  if (next) {
    change.put(calendarLinks, next)
  } else {
    change.remove(calendarLinks, { id, eventIds: [] })
  }
}

/** Makes the calendar hold exactly the record's events. The new ones go in before the old ones come out. */
export function writeEvents({ records, device }: Services, subject: Subject, placement: Placement): Promise<void> {
  return inTurn(async () => {
    const { calendar, clock } = device
    const { id, kindKey, anchor } = subject
    const written = { ...placement, anchor, from: dayOf(clock.now()), timeZone: clock.timeZone() }
    const drafts = subject.events(written)
    if (drafts.length > MOST_EVENTS) {
      throw new ExplainedError(
        `This schedule needs ${drafts.length} calendar events. Fernway adds at most ${MOST_EVENTS}.`,
      )
    }

    const before = records.get(calendarLinks, id)
    const unsure = { id, kindKey, written, eventIds: before?.eventIds ?? [] }
    const store = (link: CalendarLink | undefined) => records.change(change => setLink(change, unsure, link))
    const mayComeFromOldPhone = subject.scheduled && records.single(settings).restored
    const made: string[] = []
    let old: string[]

    // Saved first, so that events are looked for by their mark if the app is killed before their ids are.
    await store(unsure)
    try {
      old = before || mayComeFromOldPhone ? ((await findOwnEvents(device, [before ?? unsure])).get(id) ?? []) : []
      for (const draft of drafts) {
        made.push(await calendar.create(placement.calendarId, draft))
      }
    } catch (cause) {
      const stuck = await removeEach(calendar, made)
      await store(stuck.length > 0 ? { ...unsure, eventIds: [...unsure.eventIds, ...stuck] } : before)
      throw explained(cause, 'The calendar could not be changed. Please try again.')
    }

    const stuck = await removeEach(calendar, old)
    if (stuck.length > 0) {
      await store({ ...unsure, eventIds: [...made, ...stuck] })
      throw new ExplainedError('Some old reminders are still in the calendar. Please update it again.')
    }
    // Kept even with no events, so that reminders are offered again when a pause ends.
    await store({ ...unsure, eventIds: made, basis: JSON.stringify(drafts) })
  })
}

/** Removes the records' events. False when some remain; those go once the calendar allows it. */
export function unlink({ records, device }: Services, ids: readonly string[]): Promise<boolean> {
  return inTurn(async () => {
    const links = ids.flatMap(id => records.get(calendarLinks, id) ?? [])
    const leftovers = await removeEventsOf(device, links)
    await records.change(async change => {
      for (const link of links) {
        const leftover = leftovers.find(({ id }) => id === link.id)
        await setLink(change, link, leftover)
      }
    })
    return leftovers.length === 0
  })
}

async function forgetMissing({ records, device }: Services, id: string) {
  const link = records.get(calendarLinks, id)
  const eventIds = link ? await stillThere(device.calendar, link) : []
  if (link && eventIds.length < link.eventIds.length) {
    const rest = eventIds.length > 0 ? { ...link, eventIds, basis: undefined } : undefined
    // Delete all or a restore may have replaced the link while the calendar was answering.
    await records.change(change => (change.get(calendarLinks, id) === link ? setLink(change, link, rest) : undefined))
  }
}

/** Clears the ids of events that are gone, and removes leftover ones. Never prompts, and never rejects. */
export async function reconcileCalendar(services: Services) {
  const links = services.records.all(calendarLinks)
  if (links.length > 0 && (await services.device.calendar.hasAccess().catch(() => false))) {
    for (const { id } of links.filter(link => !isLeftover(link))) {
      await inTurn(() => forgetMissing(services, id)).catch(() => undefined)
    }
    const leftoverIds = links.filter(isLeftover).map(({ id }) => id)
    await unlink(services, leftoverIds).catch(() => undefined)
  }
}
