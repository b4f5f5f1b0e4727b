import { calendarLinks, calendarWishes, markOf, type ChosenTime, type Written } from '@/entities/calendar-event'
import { doseZoneOf } from '@/entities/reminder'
import type { EventDraft } from '@/shared/device'
import { currentLanguage, inLanguage, t } from '@/shared/i18n'
import { dayOf, isoOf, timeOf } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { instantIn, wallClockIn } from '@/shared/zones'
import type { CalendarItem } from './items'

const EVENT_MINUTES = 15

/** What the user decides about a record's events. */
export type Placement = Pick<Written, 'calendarId' | 'details' | 'startsAt'>

/** The instant at which another zone's clock shows what the phone's does at this one. */
const byClockOf = (zone: string, instant: string) =>
  isoOf(instantIn(zone, { day: dayOf(instant), time: timeOf(instant) }))

function isSameOwnTime(ownTime: string, chosen: ChosenTime): boolean {
  return ownTime === chosen.ownTime || byClockOf(chosen.timeZone, ownTime) === chosen.ownTime
}

/** A time that the user chose holds until the record's own date changes. Nothing when they have to choose again. */
export function startOf({ records, device }: Services, { id, ownTime, settled }: CalendarItem): string | undefined {
  const chosen = records.get(calendarLinks, id)?.written ?? records.get(calendarWishes, id)?.chosen
  if (ownTime) {
    return chosen?.startsAt && isSameOwnTime(ownTime, chosen) ? chosen.startsAt : ownTime
  }
  const lostItsDate = !settled && chosen?.ownTime !== undefined && chosen.ownTime > isoOf(device.clock.now())
  return lostItsDate ? undefined : chosen?.startsAt
}

/** How a record's events would be written at this moment. */
export function writtenNow(services: Services, item: CalendarItem, placement: Placement): Written {
  return {
    ...placement,
    startsAt: item.single ? placement.startsAt : undefined,
    ownTime: item.ownTime,
    timeZone: item.plan ? doseZoneOf(services) : services.device.clock.timeZone(),
    language: currentLanguage(),
  }
}

/** The events that a record should have, from the day of an instant. */
export function wantedEvents(item: CalendarItem, written: Written, from: number): EventDraft[] {
  const { details, startsAt, timeZone, language } = written
  if (item.single && !startsAt) {
    return []
  }
  return inLanguage(language, () =>
    item.events({ details, startsAt: startsAt ?? '', from: wallClockIn(timeZone, from).day }).map(event => ({
      minutes: EVENT_MINUTES,
      ...event,
      ...(!item.single && { startsAt: byClockOf(timeZone, event.startsAt), timeZone }),
      notes: t('calendar.eventNotes', { mark: markOf(item.id) }),
    })),
  )
}
