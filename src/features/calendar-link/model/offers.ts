import { calendarLinks, outlineOf, type CalendarLink } from '@/entities/calendar-event'
import { untimedLines } from '@/entities/medication'
import { dayOf, isoOf } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { itemOf } from './items'
import { linksInState, offerHash, type LinkState } from './linkState'
import { ringAlike } from './rings'
import { storeLink } from './storeLink'
import { startOf, wantedEvents, type Placement } from './wantedEvents'

/** How a record's events can be written again without a question. Nothing when the user has something to choose. */
export function placementToKeep(services: Services, id: string): Placement | undefined {
  const now = services.device.clock.now()
  const item = itemOf(services, id)
  const written = services.records.get(calendarLinks, id)?.written
  if (!item || !written || (item.plan && untimedLines(item.plan, dayOf(now)).length > 0)) {
    return undefined
  }
  const startsAt = startOf(services, item)
  const needsTime = item.single && !item.settled && !item.ownTime && (startsAt ?? '') < isoOf(now)
  return needsTime ? undefined : { calendarId: written.calendarId, details: written.details, startsAt }
}

/** Knows which calendar changes are still to be offered. */
export function createOffers(services: Services) {
  const { records, device } = services
  /** Also kept here, since full storage must not bring an offer straight back. */
  const unstored = new WeakMap<CalendarLink, number>()
  const removed = new Set<CalendarLink>()

  function isAsItWas({ id, written, events }: CalendarLink): boolean {
    const item = itemOf(services, id)
    if (!item || !written || !events || item.ownTime !== written.ownTime || records.get(calendarLinks, id)) {
      return false
    }
    const now = device.clock.now()
    return ringAlike([events, wantedEvents(item, written, now).map(outlineOf)], written.timeZone, now)
  }

  return {
    due: (state: LinkState) =>
      linksInState(services, state).filter(link => {
        const declined = unstored.get(link) ?? link.declined
        return declined === undefined || declined !== offerHash(services, link)
      }),

    /** What an offer left unsettled stays on show, and is not asked about again until its record changes. */
    async putOff(state: LinkState, ids: readonly string[]) {
      const unsettled = linksInState(services, state).filter(({ id }) => ids.includes(id))
      unsettled.forEach(link => unstored.set(link, offerHash(services, link)))
      if (unsettled.length > 0) {
        await records
          .change(change =>
            unsettled.map(link => change.patch(calendarLinks, link.id, { declined: unstored.get(link) })),
          )
          .catch(() => undefined)
      }
    },

    /** For events that were removed because their record had changed. */
    noteRemoved(links: readonly CalendarLink[]) {
      links.filter(link => !isAsItWas(link)).forEach(link => removed.add(link))
    },

    /** When that change is undone, the reminder is wanted again. */
    async reviveUndone() {
      for (const link of [...removed].filter(isAsItWas)) {
        removed.delete(link)
        const emptied = { ...link, eventIds: [], events: [], declined: undefined }
        await records.change(change => storeLink(change, link.id, emptied))
      }
    },
  }
}
