import {
  calendarLinks,
  findOwnEvents,
  inCalendarTurn,
  outlineOf,
  removeEach,
  removeEventsOf,
  withUnreadSpelledOut,
  type CalendarLink,
} from '@/entities/calendar-event'
import { t } from '@/shared/i18n'
import { explained, ExplainedError } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { itemOf } from './items'
import { storeLink } from './storeLink'
import { wantedEvents, writtenNow, type Placement } from './wantedEvents'

const MOST_EVENTS = 200

/** Makes the calendar hold exactly the record's events. The new ones go in before the old ones come out. */
export function writeEvents(services: Services, id: string, placement: Placement): Promise<void> {
  return inCalendarTurn(async () => {
    const { records, device } = services
    const { calendar, clock } = device
    const item = itemOf(services, id)
    if (!item) {
      return
    }
    const written = writtenNow(services, item, placement)
    const drafts = wantedEvents(item, written, clock.now())
    if (drafts.length > MOST_EVENTS) {
      throw new ExplainedError(t('calendar.tooMany', { needed: drafts.length, most: MOST_EVENTS }))
    }

    const before = records.get(calendarLinks, id)
    const unsure = { id, kindKey: item.kindKey, written, eventIds: before?.eventIds ?? [] }
    const store = (link: CalendarLink | undefined) => records.change(change => storeLink(change, id, link))
    const made: string[] = []
    let old: string[]

    // Saved first, so that events are looked for by their mark if the app is killed before their ids are.
    await store(unsure)
    try {
      const starts = drafts.map(({ startsAt }) => Date.parse(startsAt))
      old = (await findOwnEvents(device, [before ?? { id, eventIds: [], events: [] }], starts)).get(id) ?? []
      for (const draft of drafts) {
        made.push(await calendar.create(placement.calendarId, draft))
      }
    } catch (cause) {
      const stuck = await removeEach(calendar, made)
      await store(stuck.length > 0 ? { ...unsure, eventIds: [...unsure.eventIds, ...stuck] } : before)
      throw explained(cause, t('calendar.notChanged'))
    }

    const stuck = await removeEach(calendar, old)
    if (stuck.length > 0) {
      await store({ ...unsure, eventIds: [...made, ...stuck] })
      throw new ExplainedError(t('calendar.oldOnesRemain'))
    }
    // Kept even with no events, so that reminders are offered again when a pause ends.
    await store({ ...unsure, eventIds: made, events: drafts.map(outlineOf) })
  })
}

/** For a caller that has the calendar's turn. */
export async function removeLinked({ records, device }: Services, links: readonly CalendarLink[]): Promise<boolean> {
  const leftovers = await removeEventsOf(device, await withUnreadSpelledOut(device, links, records.all(calendarLinks)))
  await records.change(change => {
    links.forEach(({ id }) => storeLink(change, id, undefined))
    leftovers.forEach(link => storeLink(change, link.id, link))
  })
  return leftovers.length === 0
}

/** Removes the records' events. False when some remain; those go once the calendar allows it. */
export function removeEvents(services: Services, ids: readonly string[]): Promise<boolean> {
  const linked = () => ids.flatMap(id => services.records.get(calendarLinks, id) ?? [])
  return inCalendarTurn(() => removeLinked(services, linked()))
}
