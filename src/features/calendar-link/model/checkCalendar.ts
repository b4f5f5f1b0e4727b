import {
  calendarLinks,
  calendarWishes,
  findOwnEvents,
  inCalendarTurn,
  isLeftover,
  mayHaveEvents,
  searchMarks,
  type CalendarLink,
} from '@/entities/calendar-event'
import { isUnreadable } from '@/entities/reminder'
import { symptomEntries } from '@/entities/symptom'
import type { Records, Services } from '@/shared/records'
import { itemOf } from './items'
import { CALENDAR_SOURCES } from './linkState'
import { storeLink } from './storeLink'
import { removeLinked } from './writeEvents'

/** Symptom entries are not read at start-up. One that is no longer at its old time may be anywhere in the log. */
async function readLinkedEntries(records: Records) {
  for (const { id, kindKey, written } of records.all(calendarLinks).filter(mayHaveEvents)) {
    for (const query of kindKey === symptomEntries.key ? [{ from: written?.ownTime, to: written?.ownTime }, {}] : []) {
      if (!records.get(symptomEntries, id)) {
        await records.readLog(symptomEntries, query)
      }
    }
  }
}

/** Reads what the links' states depend on, and sees that the next backup knows of every link. */
export async function prepareLinks(services: Services) {
  const { records } = services
  await readLinkedEntries(records)
  const lacksWish = (link: CalendarLink) =>
    !isLeftover(link) && !records.get(calendarWishes, link.id) && itemOf(services, link.id)
  if (records.all(calendarLinks).some(lacksWish)) {
    await records.change(change => {
      const links = change.all(calendarLinks).filter(lacksWish)
      links.forEach(link => storeLink(change, link.id, link))
    })
  }
}

/** The link once the calendar has said which events carry its mark. Nothing when the user has deleted them all. */
function asFound(link: CalendarLink, eventIds: string[]): CalendarLink | undefined {
  if (eventIds.join() === link.eventIds.join()) {
    return link
  }
  if (eventIds.length === link.events?.length || !link.events) {
    return { ...link, eventIds }
  }
  const events = mayHaveEvents(link) ? link.events : undefined
  return eventIds.length > 0 ? { ...link, eventIds, events, declined: undefined } : undefined
}

async function findAgain(services: Services) {
  const { records, device } = services
  const links = records.all(calendarLinks)
  const inUse = links.filter(link => !isLeftover(link))
  const nearby = await searchMarks(device.calendar, [device.clock.now()])
  const own = await findOwnEvents(device, inUse.filter(mayHaveEvents))

  const mended = new Map<string, CalendarLink | undefined>()
  for (const link of inUse) {
    const found = asFound(link, [...new Set([...(own.get(link.id) ?? []), ...(nearby.get(link.id) ?? [])])])
    if (found !== link) {
      mended.set(link.id, found)
    }
  }
  // A link can be lost, as when a sync empties the calendar for a while.
  for (const [id, eventIds] of nearby) {
    const kindKey = links.some(link => link.id === id) ? undefined : itemOf(services, id)?.kindKey
    if (kindKey) {
      mended.set(id, { id, kindKey, eventIds })
    }
  }
  if (mended.size > 0) {
    await records.change(change =>
      // A restore may have replaced a link while the calendar was answering.
      [...mended]
        .filter(([id]) => change.get(calendarLinks, id) === links.find(link => link.id === id))
        .forEach(([id, link]) => storeLink(change, id, link)),
    )
  }
}

/** Learns what the calendar really holds, and removes leftover events. Never prompts, and never rejects. */
export async function checkCalendar(services: Services) {
  const { records, device } = services
  if (isUnreadable(records, CALENDAR_SOURCES) || !(await device.calendar.hasAccess().catch(() => false))) {
    return
  }
  await readLinkedEntries(records)
  await inCalendarTurn(() => findAgain(services)).catch(() => undefined)
  await inCalendarTurn(() => {
    const leftovers = records.all(calendarLinks).filter(isLeftover)
    return leftovers.length > 0 && removeLinked(services, leftovers)
  }).catch(() => undefined)
}
