import { calendarLinks, calendarWishes, isLeftover, type CalendarLink } from '@/entities/calendar-event'
import type { Change } from '@/shared/records'
import { ITEM_KINDS } from './items'

function keepWishInStep(change: Change, id: string, link: CalendarLink | undefined) {
  const before = change.get(calendarWishes, id)
  const wish =
    link && calendarWishes.schema.parse({ id, chosen: link.written?.startsAt ? link.written : before?.chosen })
  if (wish && JSON.stringify(wish) !== JSON.stringify(before)) {
    change.put(calendarWishes, wish)
  } else if (before && !wish) {
    change.remove(calendarWishes, before)
  }
}

/** Stores or forgets a link. The record's own `calendarEventId`, and what a backup knows of the link, follow. */
export function storeLink(change: Change, id: string, link: CalendarLink | undefined) {
  const inUse = link && !isLeftover(link) ? link : undefined
  const calendarEventId = inUse?.eventIds[0]
  const kind = ITEM_KINDS.find(each => change.get(each, id))
  if (kind && change.get(kind, id)?.calendarEventId !== calendarEventId) {
    change.patch(kind, id, { calendarEventId })
  }
  keepWishInStep(change, id, kind && inUse)
  if (link) {
    change.put(calendarLinks, link)
  } else {
    change.remove(calendarLinks, { id, eventIds: [] })
  }
}
